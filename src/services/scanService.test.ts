import { getProfile } from '../../dev/simulators/profiles';
import type { SimulatedHttpReply } from '../../dev/simulators/simulatorProfile';
import { TestWorld } from '../../test/testWorld';
import { matchDeviceToFleet } from './scanService';

const SUBNET = { networkAddress: 0xc0a80100, prefixLength: 24 };

function listFoundHosts(world: TestWorld): string[] {
  return world.services.scan.store.getState().devices.map(({ host }) => host);
}

async function runScan(world: TestWorld) {
  await world.clock.runUntilSettled(world.services.scan.startScan(SUBNET));
  return world.services.scan.store.getState().devices;
}

it('finds miners of all three families, and lists one with two protocols once', async () => {
  const world = await TestWorld.launch();
  for (const profileId of ['bitaxe', 'goldshell', 'apollo', 'antminer']) world.addDevice(profileId);

  const devices = await runScan(world);

  const driverIds = devices.map(({ driver }) => driver.id).sort();
  expect(driverIds).toEqual(['antminer', 'apollo', 'bitaxe', 'goldshell']);
});

it('covers a silent /24 in 8 rounds of 800 ms', async () => {
  const world = await TestWorld.launch();
  const startedAt = world.clock.getTimeMs();

  await runScan(world);

  expect(world.clock.getTimeMs() - startedAt).toBe(6400);
});

it('lists a miner near the phone before the scan ends', async () => {
  const world = await TestWorld.launch();
  world.addDevice('bitaxe', { address: '192.168.1.80' });

  void world.services.scan.startScan(SUBNET);
  await world.clock.advanceTime(800);

  expect(listFoundHosts(world)).toEqual(['192.168.1.80']);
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
  const world = await TestWorld.launch();
  const profile = { ...getProfile('bitaxe'), createServers: () => ({ http: { 80: () => reply } }) };
  world.lan.addMiner(profile, { address: '192.168.1.1' });

  expect(await runScan(world)).toEqual([]);
});

it('lists a locked miner without a reading', async () => {
  const world = await TestWorld.launch();
  world.addDevice('kbox');

  expect(await runScan(world)).toMatchObject([{ driver: { id: 'kbox' }, reading: null }]);
});

it('tries only ports 80 and 4028 on a silent host', async () => {
  const world = await TestWorld.launch();
  const spies = [jest.spyOn(world.platform.http, 'send'), jest.spyOn(world.platform.tcp, 'send')];

  await runScan(world);

  const ports = spies.flatMap((spy) => spy.mock.calls.map(([request]) => request.port));
  expect(new Set(ports)).toEqual(new Set([80, 4028]));
});

it('waits for a slow miner whose other port refused at once', async () => {
  const world = await TestWorld.launch();
  world.addDevice('bitaxe', { faults: { replyDelayMs: 1500 } });

  expect(await runScan(world)).toHaveLength(1);
});

it('adds to the results with the slower second scan', async () => {
  const world = await TestWorld.launch();
  const first = world.addDevice('bitaxe');
  const second = world.addDevice('bitaxe', { faults: { isOffline: true } });
  await runScan(world);
  second.faults.isOffline = false;

  await world.clock.runUntilSettled(world.services.scan.startSlowScan());

  expect(listFoundHosts(world)).toEqual([first.address, second.address]);
});

it('sends nothing more after it is stopped', async () => {
  const world = await TestWorld.launch();
  const device = world.addDevice('bitaxe', { address: '192.168.1.250' });
  void world.services.scan.startScan(SUBNET);
  await world.clock.advanceTime(1000);

  world.services.scan.stopScan();
  await world.clock.advanceTime(10_000);

  expect(device.requests).toEqual([]);
});

it('shows a known miner at a new address as moved, and saving it keeps its id', async () => {
  const world = await TestWorld.launch();
  const { id, miner, device } = await world.addMiner('bitaxe');
  world.lan.moveMiner(device, '192.168.1.60');
  const devices = await runScan(world);

  await world.services.scan.saveDevices(devices);

  expect(devices.map((found) => matchDeviceToFleet(found, [miner]).relation)).toEqual(['moved']);
  expect([...world.services.miners.store.getState().miners.values()]).toMatchObject([
    { id, host: '192.168.1.60' },
  ]);
});

it.each([
  ['bitaxe', 'pool.example', 'solo'],
  ['antminer', 'pool.example', 'pool'],
  ['antminer', 'solo.example', 'solo'],
])('gives a %s on %s the mode %s', async (profileId, poolHost, mode) => {
  const world = await TestWorld.launch();
  const pools = [{ url: `stratum+tcp://${poolHost}:3333`, worker: 'worker', password: 'x' }];
  world.addDevice(profileId, { settings: { pools } });

  expect(await world.services.scan.saveDevices(await runScan(world))).toMatchObject([{ mode }]);
});
