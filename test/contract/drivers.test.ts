import { SimulatedMiner } from '../../dev/simulators/simulatedMiner';
import { connectControl } from '../controlHarness';
import { TestApp } from '../testApp';

it.each([
  'antminer',
  'antminer-s9',
  'vnish',
  'braiins',
  'luxos',
  'cgminer',
  'avalon-q',
  'nmaxe',
  'goldshell',
  'elphapex',
  'apollo',
])('%s keeps the TLS scheme of a pool when only the worker changes', async (profileId) => {
  const url = 'stratum+ssl://pool.example:443';
  const pools = [{ url, worker: 'old.rig', password: 'x' }];
  const { miner, writeSettings } = connectControl(profileId, { settings: { pools } });

  await writeSettings({
    pool: { host: 'pool.example', port: 443, worker: 'new.rig', password: null },
  });
  if (profileId === 'avalon-q') miner.reboot();

  expect(miner.settings.pools[0]).toMatchObject({ url, worker: 'new.rig' });
});

it.each([
  'goldshell',
  'goldshell-locked',
  'goldshell-byte',
  'elphapex',
  'hammer',
  'fluminer',
  'vnish',
  'luxos',
  'whatsminer',
  'avalon-q',
])(
  'the first poll notices another %s at the address, despite the cached MAC',
  async (profileId) => {
    const app = await TestApp.launch();
    const { id, device } = await app.addMiner(profileId);
    await app.advancePolls(1);
    const otherDevice = new SimulatedMiner(device.profile, app.clock, {
      address: '192.168.1.42',
    });

    Object.assign(device.servers, otherDevice.servers);
    await app.advancePolls(1);

    expect(app.getStatus(id).failureReason).toBe('other_device');
    app.stop();
  },
);

it.each([
  'antminer',
  'vnish',
  'braiins',
  'luxos',
  'avalon-q',
  'goldshell',
  'goldshell-byte',
  'elphapex',
  'apollo',
])('the reading before a reboot shows a pause of %s that no poll has seen', async (profileId) => {
  const app = await TestApp.launch();
  const { id, device } = await app.addMiner(profileId);
  device.settings.isPaused = true;

  await app.clock.runUntilSettled(
    app.services.control.rebootMiner(id, { shouldReboot: ({ reading }) => !reading.isPaused }),
  );

  expect(device.rebootTimes).toEqual([]);
  app.stop();
});

it('resumes a paused Braiins OS, which reports no model', async () => {
  const app = await TestApp.launch();
  const { id, device } = await app.addMiner('braiins');
  await app.advancePolls(1);
  device.settings.isPaused = true;

  const result = await app.clock.runUntilSettled(app.services.control.setPaused(id, false));

  expect(result).toEqual({ outcome: 'applied' });
  app.stop();
});
