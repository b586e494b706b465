import type { SimulatedMiner } from '../../../dev/simulators/simulatedMiner';
import {
  getRecoveryState,
  launchRecoveryApp,
  listSettingsWrites,
  overheatUntilReboot,
  readRecoveryAlerts,
  readRecoveryEvents,
  type RecoveryApp,
} from '../../../test/recoveryHarness';
import { HOUR_MS } from '../../constants/time';

let app: RecoveryApp;
beforeEach(async () => {
  app = await launchRecoveryApp({ undervoltEnabled: true });
});
afterEach(() => app.stop());

async function runOverheatRuns(device: SimulatedMiner, runCount: number) {
  for (let index = 0; index < runCount; index += 1) {
    overheatUntilReboot(device);
    await app.advanceMinutes(4);
  }
}

const restoreTuning = (minerId: string) =>
  app.clock.runUntilSettled(app.services.recovery.restoreTuning(minerId));

describe('the downclock', () => {
  it('lowers frequency and voltage in the second overheat run', async () => {
    const { device } = await app.addMiner('bitaxe');

    await runOverheatRuns(device, 2);

    expect(listSettingsWrites(device)).toEqual([{ frequency: 500, coreVoltage: 1096 }]);
    expect(await readRecoveryEvents(app)).toEqual([
      ...['rebooting', 'recovered'],
      ...['downclocked', 'rebooting', 'recovered'],
    ]);
  });

  it.each(['bitaxe-2.4', 'nerd', 'nmaxe'])('takes effect on %s', async (profileId) => {
    const { device } = await app.addMiner(profileId);
    const { freqMHz } = device.settings;

    await runOverheatRuns(device, 2);

    expect(device.settings.freqMHz).toBe(freqMHz - 25);
  });

  it('does not follow runs that are over an hour apart', async () => {
    const { device } = await app.addMiner('bitaxe');
    await runOverheatRuns(device, 1);

    await app.restart(HOUR_MS);
    await runOverheatRuns(device, 1);

    expect(device.rebootTimes).toHaveLength(2);
    expect(listSettingsWrites(device)).toEqual([]);
  });

  it('does not happen with undervoltEnabled=false', async () => {
    await app.services.rules.updatePolicy('axeos', { undervoltEnabled: false });
    const { device } = await app.addMiner('bitaxe');

    await runOverheatRuns(device, 2);

    expect(listSettingsWrites(device)).toEqual([]);
  });

  it('is skipped at the floor, and the reboot still follows', async () => {
    const { device } = await app.addMiner('bitaxe', { settings: { freqMHz: 400 } });

    await runOverheatRuns(device, 2);

    expect(listSettingsWrites(device)).toEqual([]);
    expect(device.rebootTimes).toHaveLength(2);
  });

  it.each([
    ['is ignored', 'bitaxe', { faults: { ignoresWrites: true } }, 'rejected'],
    ['needs a one-time code', 'nerd-otp', {}, 'unauthorized'],
  ])('is reported once when it %s', async (_, profileId, options, cause) => {
    const { id, device } = await app.addMiner(profileId, options);

    await runOverheatRuns(device, 2);

    const alerts = await readRecoveryAlerts(app);
    expect(alerts.filter(({ event }) => event === 'action_failed')).toMatchObject([
      { action: 'downclock', cause },
    ]);
    expect(getRecoveryState(app, id).tuning).toBeNull();
  });
});

describe('the original tuning', () => {
  it('is restored after several steps, also above the range of the device', async () => {
    const settings = { freqMHz: 700, voltageMv: 1300 };
    const { id, device } = await app.addMiner('bitaxe', { settings });
    await runOverheatRuns(device, 3);
    expect(device.settings.freqMHz).toBe(650);

    await restoreTuning(id);

    expect(device.settings).toMatchObject(settings);
    expect(getRecoveryState(app, id).tuning).toBeNull();
  });

  it('is kept when the restore fails', async () => {
    const { id, device } = await app.addMiner('bitaxe');
    await runOverheatRuns(device, 2);
    device.faults.refusesWrites = true;

    await restoreTuning(id);

    expect(getRecoveryState(app, id).tuning?.original).toEqual({ freqMHz: 525, voltageMv: 1150 });
  });

  it('is discarded once the owner has raised the frequency again', async () => {
    const { id, device } = await app.addMiner('bitaxe');
    await runOverheatRuns(device, 2);

    device.settings.freqMHz = 550;
    await app.advancePolls(1);

    expect(getRecoveryState(app, id).tuning).toBeNull();
  });
});
