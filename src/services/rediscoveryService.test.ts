import { z } from 'zod';

import { TestApp } from '../../test/testApp';
import { parseIpv4 } from '../domain/ipv4';

/** Counts the scans of the subnet, by the requests to an address that no miner has. */
function spyOnScans(app: TestApp): () => number {
  const send = jest.spyOn(app.platform.tcp, 'send');
  return () => send.mock.calls.filter(([{ host }]) => host === '192.168.1.49').length;
}

function readMinerKeys(app: TestApp) {
  const sql = 'SELECT id, miner_key FROM miners';
  return app.services.database.readRows(z.object({ id: z.string(), miner_key: z.int() }), sql);
}

it('brings every miner back online when all but one get new addresses', async () => {
  const app = await TestApp.launch();
  const fleet = await app.addMiners([
    ['bitaxe'],
    ['nerd'],
    ['hammer'],
    ['goldshell'],
    ['avalon-q'],
  ]);
  const historyKeys = await readMinerKeys(app);

  fleet
    .slice(1)
    .forEach(({ device }, index) => app.lan.moveMiner(device, `192.168.1.${200 + index}`));
  await app.advancePolls(5);

  for (const { id, device } of fleet) {
    expect(app.services.miners.getMiner(id)?.host).toBe(device.address);
    expect(app.getStatus(id)).toMatchObject({ state: 'online', consecutiveFailures: 0 });
  }
  expect(await readMinerKeys(app)).toEqual(historyKeys);
});

it('follows two miners that swap addresses', async () => {
  const app = await TestApp.launch();
  await app.addMiner('bitaxe');
  const first = await app.addMiner('bitaxe');
  const second = await app.addMiner('bitaxe');

  app.lan.moveMiner(first.device, second.device.address);
  await app.advancePolls(4);

  const hosts = [first, second].map(({ id }) => app.services.miners.getMiner(id)?.host);
  expect(hosts).toEqual([second.miner.host, first.miner.host]);
});

describe('on a foreign network with the same subnet', () => {
  async function launchOnOtherNetwork() {
    const app = await TestApp.launch();
    const fleet = await app.addMiners([['bitaxe'], ['bitaxe']]);
    await app.services.settings.updateSettings({ isAutoRecoveryEnabled: true });
    const otherDevices = fleet.map(({ device }) => {
      const otherDevice = app.addDevice('bitaxe', { faults: { isStuck: true } });
      device.faults.isOffline = true;
      app.lan.moveMiner(otherDevice, device.address);
      return otherDevice;
    });
    const countScans = spyOnScans(app);
    await app.advancePolls(70);
    return { otherDevices, countScans };
  }

  it('starts no scan', async () => {
    const { countScans } = await launchOnOtherNetwork();

    expect(countScans()).toBe(0);
  });

  it('writes nothing to its devices', async () => {
    const { otherDevices } = await launchOnOtherNetwork();

    const requestLines = otherDevices.flatMap(({ requests }) => requests.map(({ line }) => line));
    expect(new Set(requestLines)).toEqual(new Set(['GET /api/system/info']));
  });
});

describe('for a miner that stays unresponsive', () => {
  async function launchWithUnresponsiveMiner() {
    const app = await TestApp.launch();
    await app.addMiner('bitaxe');
    const { id, device } = await app.addMiner('bitaxe');
    device.faults.isOffline = true;
    return { app, id, countScans: spyOnScans(app) };
  }

  it('scans once in 10 minutes, also across a restart', async () => {
    const { app, countScans } = await launchWithUnresponsiveMiner();

    await app.advancePolls(30);
    await app.restart();
    await app.advancePolls(30);

    expect(countScans()).toBe(1);
  });

  it('does not scan while its monitoring is suspended', async () => {
    const { app, id, countScans } = await launchWithUnresponsiveMiner();
    await app.services.miners.updateMiner(id, { isMonitoringSuspended: true });

    await app.advancePolls(10);

    expect(countScans()).toBe(0);
  });

  it('does not scan in a background run', async () => {
    const { app, countScans } = await launchWithUnresponsiveMiner();
    app.phone.setConditions({ isInForeground: false });

    await app.clock.runUntilSettled(app.services.background.runBackgroundCheck());

    expect(countScans()).toBe(0);
  });
});

it('finds the only miner on request', async () => {
  const app = await TestApp.launch();
  const { id, device } = await app.addMiner('bitaxe');
  app.lan.moveMiner(device, '192.168.1.222');
  await app.advancePolls(3);

  await app.clock.runUntilSettled(app.services.rediscovery.rediscoverMinerHost(id));

  expect(app.services.miners.getMiner(id)?.host).toBe('192.168.1.222');
});

it('joins a moved miner that hides its MAC address with its new entry', async () => {
  const app = await TestApp.launch();
  const { miners, scan, credentials } = app.services;
  const { id, device } = await app.addMiner('elphapex');
  app.lan.moveMiner(device, '192.168.1.222');
  await app.advancePolls(8);
  const networkAddress = parseIpv4(device.address) ?? 0;
  await app.clock.runUntilSettled(scan.startScan({ networkAddress, prefixLength: 32 }));
  const [added] = await scan.saveDevices(scan.store.getState().devices);

  await credentials.saveCredential(added?.id ?? '', {
    username: null,
    secret: device.secret ?? '',
  });
  await app.advancePolls(1);

  expect([...miners.store.getState().miners.keys()]).toEqual([id]);
  expect(app.getStatus(id).state).toBe('online');
});
