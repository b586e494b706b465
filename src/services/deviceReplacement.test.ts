import type { SimulatedMiner } from '../../dev/simulators/simulatedMiner';
import { readAlertKinds } from '../../test/alertHarness';
import { TestApp } from '../../test/testApp';
import { testConnection } from './connectionTest';
import { createMinerDraft } from './minerDraft';

/** Points the entry at `device`, as the Edit Miner form does after the user's confirmation. */
async function replaceDevice(app: TestApp, minerId: string, device: SimulatedMiner) {
  const result = await app.clock.runUntilSettled(
    testConnection(app.services, { host: device.address }, () => Promise.resolve(null)),
  );
  if (!('device' in result)) throw new Error(`No device at host=${device.address}`);
  await app.services.miners.updateMiner(minerId, createMinerDraft(result.device));
}

describe('when another device takes over an entry', () => {
  it.each([
    ['bitaxe', 'nerd'],
    ['bitaxe', 'antminer'],
    ['antminer-s9', 'antminer'],
  ])('compares no share or pool of a %s with those of a %s', async (oldProfileId, profileId) => {
    const app = await TestApp.launch();
    const { id } = await app.addMiner(oldProfileId);

    await replaceDevice(app, id, app.addDevice(profileId));
    await app.advancePolls(5);

    expect(await readAlertKinds(app)).toEqual([]);
  });

  it('takes its block counter as a baseline', async () => {
    const app = await TestApp.launch();
    const { id } = await app.addMiner('bitaxe');

    await replaceDevice(app, id, Object.assign(app.addDevice('bitaxe'), { blockCount: 3 }));
    await app.advancePolls(2);

    expect(await readAlertKinds(app)).toEqual([]);
  });

  it('shows no reading of the old device', async () => {
    const app = await TestApp.launch();
    const { id } = await app.addMiner('bitaxe');
    const device = app.addDevice('antminer-l7');
    app.stop();

    await replaceDevice(app, id, device);
    device.faults.isOffline = true;
    await app.restart();

    expect(app.getStatus(id).reading).toBeNull();
  });

  it('does not offer to restore the tuning of the old device', async () => {
    const app = await TestApp.launch();
    const { settings, rules, recovery } = app.services;
    const { id, device } = await app.addMiner('bitaxe');
    await settings.updateSettings({ isAutoRecoveryEnabled: true });
    await rules.updatePolicy('axeos', { rebootEnabled: true, undervoltEnabled: true });
    for (const tempC of [80, null, 80, null]) {
      device.faults.tempC = tempC;
      await app.advancePolls(tempC ? 4 : 15);
    }
    const getTuning = () => recovery.store.getState().states.get(id)?.tuning ?? null;
    expect(getTuning()).not.toBeNull();

    await replaceDevice(app, id, app.addDevice('bitaxe-2.12', { settings: { freqMHz: 425 } }));
    await app.advancePolls(1);

    expect(getTuning()).toBeNull();
  });

  it('drops the temperature limit that was prefilled for the old model', async () => {
    const app = await TestApp.launch();
    const { id } = await app.addMiner('avalon-nano3s');

    await replaceDevice(app, id, app.addDevice('bitaxe'));

    expect(app.services.rules.getThreshold({ id, type: 'axeos' }).maxTempC).toBe(70);
  });
});

it('keeps the accepted pool when only the address changes', async () => {
  const app = await TestApp.launch();
  const { id, device } = await app.addMiner('antminer');
  app.lan.moveMiner(device, '192.168.1.222');
  device.settings.pools.forEach((pool) => (pool.worker = 'other.1'));

  await app.services.miners.updateMiner(id, { host: device.address });
  await app.advancePolls(1);

  expect(await readAlertKinds(app)).toEqual(['pool_changed']);
});
