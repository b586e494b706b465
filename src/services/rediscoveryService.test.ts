import { z } from 'zod';

import { TestWorld } from '../../test/testWorld';
import { parseIpv4 } from '../domain/ipv4';

/** Counts the scans of the subnet, by the requests to an address that no miner has. */
function spyOnScans(world: TestWorld): () => number {
  const send = jest.spyOn(world.platform.tcp, 'send');
  return () => send.mock.calls.filter(([{ host }]) => host === '192.168.1.49').length;
}

function readMinerKeys(world: TestWorld) {
  const sql = 'SELECT id, miner_key FROM miners';
  return world.services.database.readRows(z.object({ id: z.string(), miner_key: z.int() }), sql);
}

it('brings every miner back online when all but one get new addresses', async () => {
  const world = await TestWorld.launch();
  const fleet = await world.addMiners([
    ['bitaxe'],
    ['nerd'],
    ['hammer'],
    ['goldshell'],
    ['avalon-q'],
  ]);
  const historyKeys = await readMinerKeys(world);

  fleet
    .slice(1)
    .forEach(({ device }, index) => world.lan.moveMiner(device, `192.168.1.${200 + index}`));
  await world.advancePolls(5);

  for (const { id, device } of fleet) {
    expect(world.services.miners.getMiner(id)?.host).toBe(device.address);
    expect(world.getStatus(id)).toMatchObject({ state: 'online', consecutiveFailures: 0 });
  }
  expect(await readMinerKeys(world)).toEqual(historyKeys);
});

it('follows two miners that swap addresses', async () => {
  const world = await TestWorld.launch();
  await world.addMiner('bitaxe');
  const first = await world.addMiner('bitaxe');
  const second = await world.addMiner('bitaxe');

  world.lan.moveMiner(first.device, second.device.address);
  await world.advancePolls(4);

  const hosts = [first, second].map(({ id }) => world.services.miners.getMiner(id)?.host);
  expect(hosts).toEqual([second.miner.host, first.miner.host]);
});

describe('on a foreign network with the same subnet', () => {
  async function launchOnForeignNetwork() {
    const world = await TestWorld.launch();
    const fleet = await world.addMiners([['bitaxe'], ['bitaxe']]);
    await world.services.settings.updateSettings({ isAutoRecoveryEnabled: true });
    const strangers = fleet.map(({ device }) => {
      const stranger = world.addDevice('bitaxe', { faults: { isStuck: true } });
      device.faults.isOffline = true;
      world.lan.moveMiner(stranger, device.address);
      return stranger;
    });
    const countScans = spyOnScans(world);
    await world.advancePolls(70);
    return { strangers, countScans };
  }

  it('starts no scan', async () => {
    const { countScans } = await launchOnForeignNetwork();

    expect(countScans()).toBe(0);
  });

  it('writes nothing to its devices', async () => {
    const { strangers } = await launchOnForeignNetwork();

    const requestLines = strangers.flatMap(({ requests }) => requests.map(({ line }) => line));
    expect(new Set(requestLines)).toEqual(new Set(['GET /api/system/info']));
  });
});

describe('for a miner that stays silent', () => {
  async function launchWithSilentMiner() {
    const world = await TestWorld.launch();
    await world.addMiner('bitaxe');
    const { id, device } = await world.addMiner('bitaxe');
    device.faults.isOffline = true;
    return { world, id, countScans: spyOnScans(world) };
  }

  it('scans once in 10 minutes, also across a restart', async () => {
    const { world, countScans } = await launchWithSilentMiner();

    await world.advancePolls(30);
    await world.restart();
    await world.advancePolls(30);

    expect(countScans()).toBe(1);
  });

  it('does not scan while its monitoring is suspended', async () => {
    const { world, id, countScans } = await launchWithSilentMiner();
    await world.services.miners.updateMiner(id, { isMonitoringSuspended: true });

    await world.advancePolls(10);

    expect(countScans()).toBe(0);
  });

  it('does not scan in a background run', async () => {
    const { world, countScans } = await launchWithSilentMiner();
    world.phone.setConditions({ isInForeground: false });

    await world.clock.runUntilSettled(world.services.background.runBackgroundCheck());

    expect(countScans()).toBe(0);
  });
});

it('finds the only miner on request', async () => {
  const world = await TestWorld.launch();
  const { id, device } = await world.addMiner('bitaxe');
  world.lan.moveMiner(device, '192.168.1.222');
  await world.advancePolls(3);

  await world.clock.runUntilSettled(world.services.rediscovery.rediscoverMinerHost(id));

  expect(world.services.miners.getMiner(id)?.host).toBe('192.168.1.222');
});

it('joins a moved miner that hides its MAC address with its new entry', async () => {
  const world = await TestWorld.launch();
  const { miners, scan, credentials } = world.services;
  const { id, device } = await world.addMiner('elphapex');
  world.lan.moveMiner(device, '192.168.1.222');
  await world.advancePolls(8);
  const networkAddress = parseIpv4(device.address) ?? 0;
  await world.clock.runUntilSettled(scan.startScan({ networkAddress, prefixLength: 32 }));
  const [added] = await scan.saveDevices(scan.store.getState().devices);

  await credentials.saveCredential(added?.id ?? '', {
    username: null,
    secret: device.secret ?? '',
  });
  await world.advancePolls(1);

  expect([...miners.store.getState().miners.keys()]).toEqual([id]);
  expect(world.getStatus(id).state).toBe('online');
});
