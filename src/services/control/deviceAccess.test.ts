import { launchControlApp, NEW_POOL } from '../../../test/controlApp';
import { listHttpWrites } from '../../../test/requestLog';

describe.each([
  ['bitaxe', true],
  ['goldshell', true],
  ['avalon-q', true],
  ['cgminer', false],
])('two %s devices that swap addresses (hasMacAddress=%s)', (profileId, hasMacAddress) => {
  it.each([0, 12])('receive no write after pollCount=%i', async (pollCount) => {
    const { app, first, second, runControl } = await launchControlApp([profileId], [profileId]);
    const devices = [first.device, second.device];
    const describeDevices = () =>
      JSON.stringify(
        devices.map((device) => [device.settings, device.rebootTimes, device.isIdentifying]),
      );
    const initialDescription = describeDevices();
    expect(first.miner.hardwareId !== null).toBe(hasMacAddress);
    // Rediscovery would correct the addresses.
    app.stop();
    app.services.polling.beginPeriod('foreground');

    app.lan.moveMiner(first.device, second.device.address);
    for (let index = 0; index < pollCount; index += 1) {
      await app.clock.advanceTime(10_000);
      await app.clock.runUntilSettled(app.services.polling.runPollCycle());
    }
    const results = await runControl((control) =>
      Promise.all(
        [first.id, second.id].flatMap((id) => [
          control.applySettings(id, { pool: NEW_POOL }),
          control.rebootMiner(id),
          control.setPaused(id, true),
          control.identifyMiner(id),
        ]),
      ),
    );

    const reason = hasMacAddress ? 'wrong_device' : 'other_worker';
    for (const result of results) expect(result).toMatchObject({ reason });
    expect(describeDevices()).toBe(initialDescription);
  });
});

it('writes to the right device after rediscovery has corrected a swap', async () => {
  const { app, first, second, runControl } = await launchControlApp(
    ['bitaxe'],
    ['bitaxe'],
    ['nerd'],
  );
  app.lan.moveMiner(first.device, second.device.address);
  await app.advancePolls(30);

  await runControl((control) => control.rebootMiner(first.id));

  expect(first.device.rebootTimes).toHaveLength(1);
  expect(second.device.rebootTimes).toEqual([]);
});

it('sends no write to a device of another family', async () => {
  const { app, first, second, runControl } = await launchControlApp(['bitaxe'], ['goldshell']);
  app.lan.moveMiner(first.device, second.device.address);

  const result = await runControl((control) => control.rebootMiner(first.id));

  expect(result).toMatchObject({ outcome: 'failed', reason: 'invalid_reply' });
  expect(listHttpWrites(second.device)).toEqual([]);
});

it('does not send the identify-off to a device that has taken the address', async () => {
  const { app, first, second, runControl } = await launchControlApp(['goldshell'], ['goldshell']);
  await runControl((control) => control.identifyMiner(first.id));

  app.lan.moveMiner(first.device, second.device.address);
  await app.clock.advanceTime(60_000);

  expect(listHttpWrites(second.device)).toEqual([]);
});

it('sends nothing when the miner is deleted after the identity check', async () => {
  const { app, id, device, runControl } = await launchControlApp(['bitaxe']);
  const shouldReboot = () => app.services.miners.deleteMiner(id).then(() => true);

  const result = await runControl((control) => control.rebootMiner(id, { shouldReboot }));

  expect(result).toMatchObject({ reason: 'miner_deleted' });
  expect(device.rebootTimes).toEqual([]);
});

it('sends nothing when the address is edited after the identity check', async () => {
  const { app, id, device, runControl } = await launchControlApp(['bitaxe']);

  const result = await runControl((control) =>
    control.applySettings(id, async () => {
      await app.services.miners.updateMiner(id, { host: '192.168.1.9' });
      return { pool: NEW_POOL };
    }),
  );

  expect(result).toMatchObject({ reason: 'miner_edited' });
  expect(listHttpWrites(device)).toEqual([]);
});
