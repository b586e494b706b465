import type { SimulatedMiner } from '../../dev/simulators/simulatedMiner';
import { readAlertKinds } from '../../test/alertHarness';
import { TestWorld } from '../../test/testWorld';
import { testConnection } from './connectionTest';
import { createMinerDraft } from './minerDraft';

/** Points the entry at `device`, as the Edit Miner form does after the user's confirmation. */
async function replaceDevice(world: TestWorld, minerId: string, device: SimulatedMiner) {
  const result = await world.clock.runUntilSettled(
    testConnection(world.services, { host: device.address }, () => Promise.resolve(null)),
  );
  if (!('device' in result)) throw new Error(`No device at host=${device.address}`);
  await world.services.miners.updateMiner(minerId, createMinerDraft(result.device));
}

describe('when another device takes over an entry', () => {
  it.each([
    ['bitaxe', 'nerd'],
    ['bitaxe', 'antminer'],
    ['antminer-s9', 'antminer'],
  ])('compares no share or pool of a %s with those of a %s', async (oldProfileId, profileId) => {
    const world = await TestWorld.launch();
    const { id } = await world.addMiner(oldProfileId);

    await replaceDevice(world, id, world.addDevice(profileId));
    await world.advancePolls(5);

    expect(await readAlertKinds(world)).toEqual([]);
  });

  it('takes its block counter as a baseline', async () => {
    const world = await TestWorld.launch();
    const { id } = await world.addMiner('bitaxe');

    await replaceDevice(world, id, Object.assign(world.addDevice('bitaxe'), { blockCount: 3 }));
    await world.advancePolls(2);

    expect(await readAlertKinds(world)).toEqual([]);
  });

  it('shows no reading of the old device', async () => {
    const world = await TestWorld.launch();
    const { id } = await world.addMiner('bitaxe');
    const device = world.addDevice('antminer-l7');
    world.stop();

    await replaceDevice(world, id, device);
    device.faults.isOffline = true;
    await world.restart();

    expect(world.getStatus(id).reading).toBeNull();
  });

  it('does not offer to restore the tuning of the old device', async () => {
    const world = await TestWorld.launch();
    const { settings, rules, recovery } = world.services;
    const { id, device } = await world.addMiner('bitaxe');
    await settings.updateSettings({ isAutoRecoveryEnabled: true });
    await rules.updatePolicy('axeos', { rebootEnabled: true, undervoltEnabled: true });
    for (const tempC of [80, null, 80, null]) {
      device.faults.tempC = tempC;
      await world.advancePolls(tempC ? 4 : 15);
    }
    const getTuning = () => recovery.store.getState().states.get(id)?.tuning ?? null;
    expect(getTuning()).not.toBeNull();

    await replaceDevice(world, id, world.addDevice('bitaxe-2.12', { settings: { freqMHz: 425 } }));
    await world.advancePolls(1);

    expect(getTuning()).toBeNull();
  });

  it('drops the temperature limit that was prefilled for the old model', async () => {
    const world = await TestWorld.launch();
    const { id } = await world.addMiner('avalon-nano3s');

    await replaceDevice(world, id, world.addDevice('bitaxe'));

    expect(world.services.rules.getThreshold({ id, type: 'axeos' }).maxTempC).toBe(70);
  });
});

it('keeps the accepted pool when only the address changes', async () => {
  const world = await TestWorld.launch();
  const { id, device } = await world.addMiner('antminer');
  world.lan.moveMiner(device, '192.168.1.222');
  device.settings.pools.forEach((pool) => (pool.worker = 'stranger.1'));

  await world.services.miners.updateMiner(id, { host: device.address });
  await world.advancePolls(1);

  expect(await readAlertKinds(world)).toEqual(['pool_changed']);
});
