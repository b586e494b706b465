import { getProfile } from '../../dev/simulators/profiles';
import type { SimulatedHttpReply } from '../../dev/simulators/simulatorProfile';
import { TestApp } from '../../test/testApp';
import { matchDeviceToFleet } from './scanService';

const SUBNET = { networkAddress: 0xc0a80100, prefixLength: 24 };

function listFoundHosts(app: TestApp): string[] {
  return app.services.scan.store.getState().devices.map(({ host }) => host);
}

async function runScan(app: TestApp) {
  await app.clock.runUntilSettled(app.services.scan.startScan(SUBNET));
  return app.services.scan.store.getState().devices;
}

it('finds miners of all three families, and lists one with two protocols once', async () => {
  const app = await TestApp.launch();
  for (const profileId of ['bitaxe', 'goldshell', 'apollo', 'antminer']) app.addDevice(profileId);

  const devices = await runScan(app);

  const driverIds = devices.map(({ driver }) => driver.id).sort();
  expect(driverIds).toEqual(['antminer', 'apollo', 'bitaxe', 'goldshell']);
});

it('covers an unresponsive /24 in 8 rounds of 800 ms', async () => {
  const app = await TestApp.launch();
  const startedAt = app.clock.getTimeMs();

  await runScan(app);

  expect(app.clock.getTimeMs() - startedAt).toBe(6400);
});

it('lists a miner near the phone before the scan ends', async () => {
  const app = await TestApp.launch();
  app.addDevice('bitaxe', { address: '192.168.1.80' });

  void app.services.scan.startScan(SUBNET);
  await app.clock.advanceTime(800);

  expect(listFoundHosts(app)).toEqual(['192.168.1.80']);
});

it.each<[string, SimulatedHttpReply]>([
  ['a web page', { status: 200, body: '<html>Router</html>' }],
  [
    'a login prompt',
    { status: 401, headers: { 'www-authenticate': 'Basic realm="Printer"' }, body: '' },
  ],
  ['another JSON API', { status: 200, body: '{"ok":true,"model":"NAS","firmware":"1.0"}' }],
  ['a redirect', { status: 302, headers: { location: '/login' }, body: '' }],
])('does not list a host that answers every request with %s', async (_name, reply) => {
  const app = await TestApp.launch();
  const profile = { ...getProfile('bitaxe'), createServers: () => ({ http: { 80: () => reply } }) };
  app.lan.addMiner(profile, { address: '192.168.1.1' });

  expect(await runScan(app)).toEqual([]);
});

it('lists a locked miner without a reading', async () => {
  const app = await TestApp.launch();
  app.addDevice('kbox');

  expect(await runScan(app)).toMatchObject([{ driver: { id: 'kbox' }, reading: null }]);
});

it('tries only ports 80 and 4028 on an unresponsive host', async () => {
  const app = await TestApp.launch();
  const spies = [jest.spyOn(app.platform.http, 'send'), jest.spyOn(app.platform.tcp, 'send')];

  await runScan(app);

  const ports = spies.flatMap((spy) => spy.mock.calls.map(([request]) => request.port));
  expect(new Set(ports)).toEqual(new Set([80, 4028]));
});

it('waits for a slow miner whose other port refused at once', async () => {
  const app = await TestApp.launch();
  app.addDevice('bitaxe', { faults: { replyDelayMs: 1500 } });

  expect(await runScan(app)).toHaveLength(1);
});

it('adds to the results with the slower second scan', async () => {
  const app = await TestApp.launch();
  const first = app.addDevice('bitaxe');
  const second = app.addDevice('bitaxe', { faults: { isOffline: true } });
  await runScan(app);
  second.faults.isOffline = false;

  await app.clock.runUntilSettled(app.services.scan.startSlowScan());

  expect(listFoundHosts(app)).toEqual([first.address, second.address]);
});

it('sends nothing more after it is stopped', async () => {
  const app = await TestApp.launch();
  const device = app.addDevice('bitaxe', { address: '192.168.1.250' });
  void app.services.scan.startScan(SUBNET);
  await app.clock.advanceTime(1000);

  app.services.scan.stopScan();
  await app.clock.advanceTime(10_000);

  expect(device.requests).toEqual([]);
});

it('matches a stored miner at a new address as moved', async () => {
  const app = await TestApp.launch();
  const { miner, device } = await app.addMiner('bitaxe');
  app.lan.moveMiner(device, '192.168.1.60');

  const devices = await runScan(app);

  expect(devices.map((found) => matchDeviceToFleet(found, [miner]).relation)).toEqual(['moved']);
});

it('keeps the id of a moved miner when it is saved', async () => {
  const app = await TestApp.launch();
  const { id, device } = await app.addMiner('bitaxe');
  app.lan.moveMiner(device, '192.168.1.60');
  const devices = await runScan(app);

  await app.services.scan.saveDevices(devices);

  expect([...app.services.miners.store.getState().miners.values()]).toMatchObject([
    { id, host: '192.168.1.60' },
  ]);
});

it.each([
  ['bitaxe', 'pool.example', 'solo'],
  ['antminer', 'pool.example', 'pool'],
  ['antminer', 'solo.example', 'solo'],
])('gives a %s on %s the mode %s', async (profileId, poolHost, mode) => {
  const app = await TestApp.launch();
  const pools = [{ url: `stratum+tcp://${poolHost}:3333`, worker: 'worker', password: 'x' }];
  app.addDevice(profileId, { settings: { pools } });

  expect(await app.services.scan.saveDevices(await runScan(app))).toMatchObject([{ mode }]);
});
