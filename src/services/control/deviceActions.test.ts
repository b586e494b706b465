import { readAlertKinds } from '../../../test/alertHarness';
import { launchControlApp } from '../../../test/controlApp';
import { TestApp } from '../../../test/testApp';

describe('rebootMiner', () => {
  it.each(['bitaxe', 'goldshell', 'avalon-q', 'antminer'])(
    'reboots %s once and records the time',
    async (profileId) => {
      const { app, id, device, runControl } = await launchControlApp([profileId]);

      const result = await runControl((control) => control.rebootMiner(id));

      expect(result.outcome).toBe('sent');
      expect(device.rebootTimes).toEqual([app.getStatus(id).rebootedAt]);
    },
  );

  it('counts a request without a reply as sent', async () => {
    const { app, id, device, runControl } = await launchControlApp(['bitaxe']);
    const shouldReboot = () => (device.faults.isOffline = true);

    const result = await runControl((control) => control.rebootMiner(id, { shouldReboot }));

    expect(result).toEqual({ outcome: 'sent', isAcknowledged: false });
    expect(app.getStatus(id).rebootedAt).not.toBeNull();
  });

  it('removes the record of a reboot that the device refuses', async () => {
    const { app, id, runControl } = await launchControlApp([
      'avalon-q',
      { faults: { refusesWrites: true } },
    ]);

    const result = await runControl((control) => control.rebootMiner(id));

    expect(result).toMatchObject({ outcome: 'failed', reason: 'rejected' });
    expect(app.getStatus(id).rebootedAt).toBeNull();
  });

  it('lets the guard veto from a fresh reading', async () => {
    const { id, device, runControl } = await launchControlApp(['bitaxe']);
    device.settings.isPaused = true;

    const result = await runControl((control) =>
      control.rebootMiner(id, { shouldReboot: ({ reading }) => !reading.isPaused }),
    );

    expect(result).toMatchObject({ reason: 'vetoed' });
    expect(device.rebootTimes).toEqual([]);
  });

  it('refuses a second reboot within the minimum restart interval', async () => {
    const { app, id, device, runControl } = await launchControlApp([
      'kbox',
      { faults: { ignoresReboot: true } },
    ]);
    await runControl((control) => control.rebootMiner(id));

    await app.clock.advanceTime(80_000);
    expect(await runControl((control) => control.rebootMiner(id))).toMatchObject({
      reason: 'too_soon',
    });
    await app.clock.advanceTime(10_000);
    await runControl((control) => control.rebootMiner(id));

    expect(device.rebootTimes).toHaveLength(2);
  });
});

describe('setPaused', () => {
  it.each([
    'bitaxe',
    'goldshell-byte',
    'avalon-q',
    'antminer',
    'luxos',
    'braiins',
    'vnish',
    'nerd-2',
  ])('pauses and resumes %s', async (profileId) => {
    const { id, device, runControl } = await launchControlApp([profileId]);

    for (const isPaused of [true, false]) {
      const result = await runControl((control) => control.setPaused(id, isPaused));

      expect(result).toEqual({ outcome: 'applied' });
      expect(device.settings.isPaused).toBe(isPaused);
    }
  });

  it('refuses a miner that cannot pause', async () => {
    const { id, runControl } = await launchControlApp(['bitaxe-2.4']);

    expect(await runControl((control) => control.setPaused(id, true))).toMatchObject({
      reason: 'unsupported',
    });
  });
});

describe('identifyMiner', () => {
  it.each(['goldshell', 'antminer'])('turns the signal of %s off after 30 s', async (profileId) => {
    const { app, id, device, runControl } = await launchControlApp([profileId]);

    await runControl((control) => control.identifyMiner(id));
    expect(device.isIdentifying).toBe(true);
    await app.clock.advanceTime(30_000);

    expect(device.isIdentifying).toBe(false);
  });

  it('extends a signal that is on', async () => {
    const { app, id, device, runControl } = await launchControlApp(['antminer']);
    await runControl((control) => control.identifyMiner(id));
    await app.clock.advanceTime(20_000);

    await runControl((control) => control.identifyMiner(id));
    await app.clock.advanceTime(20_000);
    expect(device.isIdentifying).toBe(true);
    await app.clock.advanceTime(10_000);

    expect(device.isIdentifying).toBe(false);
  });
});

it('raises no offline alert while an Avalon A series reboots to resume', async () => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner('avalon-a', { hardware: { bootDurationS: 120 } });
  await app.clock.runUntilSettled(app.services.control.setPaused(id, true));

  await app.clock.runUntilSettled(app.services.control.setPaused(id, false));
  await app.advancePolls(30);

  expect(await readAlertKinds(app)).toEqual([]);
});
