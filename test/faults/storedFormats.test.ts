import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Services } from '../../src/services/createServices';
import { ManualClock } from '../manualClock';
import { TestApp } from '../testApp';

// A fixture is never regenerated. Each released schema version adds one, with its own tests.

describe('a database of schema version 1', () => {
  const WRITTEN_AT = 1_799_573_170_000;
  let services: Services;

  const findMinerId = (name: string) =>
    [...services.miners.store.getState().miners.values()].find((miner) => miner.name === name).id;

  beforeAll(async () => {
    const databaseFile = readFileSync(path.join(__dirname, '../fixtures/database-v1.sqlite'));
    ({ services } = await TestApp.create({ databaseFile, clock: new ManualClock(WRITTEN_AT) }));
  });

  it('has its miners', () => {
    expect([...services.miners.store.getState().miners.values()]).toMatchObject([
      { name: 'Desk', host: '192.168.1.101', driverId: 'bitaxe', coin: 'BTC', mode: 'solo' },
      { name: 'Garage', driverId: 'goldshell', coin: 'LTC', estimatedPowerW: 400 },
      { name: 'Hall', driverId: 'avalon', port: 4028, hardwareId: '02:A0:C0:A8:01:67' },
    ]);
  });

  it('has their last statuses', () => {
    const states = ['Desk', 'Garage', 'Hall'].map(
      (name) => services.polling.getStatus(findMinerId(name)).state,
    );

    expect(states).toEqual(['stuck', 'online', 'online']);
  });

  it('has its settings', () => {
    expect(services.settings.store.getState()).toMatchObject({
      kwhRate: 0.2,
      currency: 'EUR',
      pollS: 60,
      temperatureUnit: 'F',
      viewMode: 'grid',
      isAutoRecoveryEnabled: true,
    });
  });

  it('has its thresholds, overrides and policies', () => {
    const { thresholds, overrides, policies } = services.rules.store.getState();

    expect(thresholds.cgminer.maxTempC).toBe(90);
    expect(overrides.get(findMinerId('Hall'))?.maxTempC).toBe(102);
    expect(policies.axeos).toMatchObject({ undervoltEnabled: true, freqStepMHz: 50 });
  });

  it('has its history', async () => {
    const { hashrates } = await services.history.readFleetHistory('1h');

    expect(hashrates.get('LTC')?.length).toBeGreaterThan(20);
  });

  it('has its alerts, with those of a deleted miner', async () => {
    const rowCounts = { axeos: 20, json_asic: 20, cgminer: 20 };

    const alerts = (await services.alerts.readSections(null, rowCounts)).flatMap(
      (section) => section.alerts,
    );

    expect(alerts).toHaveLength(9);
    expect(alerts.filter(({ minerId }) => minerId === null)).toMatchObject([{ minerName: 'Sold' }]);
  });

  it('has the state of the alert rules', () => {
    expect(services.alerts.stateStore.getState().states.size).toBe(3);
  });

  it('has its unacknowledged block', () => {
    const event = services.blocks.store.getState().events.get(findMinerId('Desk'));

    expect(event).toMatchObject({ height: 982_417, difficulty: 163e12 });
  });

  it('has the accepted workers', () => {
    expect(services.poolWatch.getAcceptedWorkers(findMinerId('Hall'))).toEqual([
      'bc1qexample.miner-103',
    ]);
  });

  it('has its recovery run', () => {
    const state = services.recovery.store.getState().states.get(findMinerId('Desk'));

    expect(state?.run).toMatchObject({ state: 'gave_up', attempts: 3 });
  });

  it('has its saved pool', () => {
    expect(services.savedPools.store.getState().pools).toMatchObject([
      { name: 'Solo', host: 'solo.example', port: 3333, hasPassword: true },
    ]);
  });

  it('has its network figures', () => {
    expect(services.earnings.store.getState().BTC).toMatchObject({
      networkHashHs: 7e20,
      blockReward: 3.125,
      priceUsd: 95_000,
    });
  });
});
