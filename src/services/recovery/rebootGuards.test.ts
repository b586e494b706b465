import type { SimulatedMiner } from '../../../dev/simulators/simulatedMiner';
import {
  getRecoveryState,
  PERMANENTLY_STUCK,
  launchRecoveryApp,
  listRebootGapsMs,
  readRecoveryAlerts,
  type RecoveryApp,
} from '../../../test/recoveryHarness';
import { MINUTE_MS } from '../../constants/time';

let app: RecoveryApp;
beforeEach(async () => {
  app = await launchRecoveryApp();
});
afterEach(() => {
  app.stop();
  jest.restoreAllMocks();
});

/** Runs `change` between the poll that calls for a reboot and the control service's own reading. */
function changeBeforeReboot(change: () => unknown) {
  const { control } = app.services;
  const { rebootMiner } = control;
  return jest.spyOn(control, 'rebootMiner').mockImplementation(async (minerId, options) => {
    await change();
    return rebootMiner(minerId, options);
  });
}

describe('no reboot is sent', () => {
  it.each([
    ['paused and hot', { settings: { isPaused: true }, faults: { tempC: 84 } }],
    ['without a pool', { faults: { isPoolDown: true } }],
  ])('to a miner that is %s', async (_, options) => {
    const { device } = await app.addMiner('bitaxe', options);

    await app.advanceMinutes(5);

    expect(device.rebootTimes).toEqual([]);
  });

  const optOuts: [string, (minerId: string) => Promise<void>][] = [
    ['opt-out', () => app.services.settings.updateSettings({ isAutoRecoveryEnabled: false })],
    ['policy change', () => app.services.rules.updatePolicy('axeos', { rebootEnabled: false })],
    ['suspension', (id) => app.services.miners.updateMiner(id, { isMonitoringSuspended: true })],
  ];

  it.each(optOuts)('after a %s in the middle of a run', async (_, optOut) => {
    const { id, device } = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    await app.advanceMinutes(1);

    await optOut(id);
    await app.advanceMinutes(5);

    expect(device.rebootTimes).toHaveLength(1);
  });

  it.each(optOuts)('after a %s during the identity check', async (_, optOut) => {
    const { id, device } = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    const rebootSpy = changeBeforeReboot(() => optOut(id));

    await app.advanceMinutes(5);

    expect(rebootSpy).toHaveBeenCalledTimes(1);
    expect(device.rebootTimes).toEqual([]);
  });

  it.each<[string, (device: SimulatedMiner) => unknown]>([
    ['was paused', (device) => (device.settings.isPaused = true)],
    ['lost its pool', (device) => (device.faults.isPoolDown = true)],
    ['began to hash', (device) => (device.faults.isStuck = false)],
  ])('to a miner that %s after the last poll', async (_, change) => {
    const { id, device } = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    const rebootSpy = changeBeforeReboot(() => change(device));

    await app.advanceMinutes(5);

    expect(rebootSpy).toHaveBeenCalledTimes(1);
    expect(device.rebootTimes).toEqual([]);
    expect(getRecoveryState(app, id).runStartTimes).toEqual([]);
  });

  it('within 60 s of a reboot by the user', async () => {
    const { id, device } = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    await app.clock.runUntilSettled(app.services.control.rebootMiner(id));

    await app.advanceMinutes(2);

    expect(listRebootGapsMs(device)[0]).toBe(MINUTE_MS);
  });
});

describe('when two of three miners stop together', () => {
  let stuck: SimulatedMiner;
  let poolDown: SimulatedMiner;
  let hashing: SimulatedMiner;
  const countReboots = () =>
    [stuck, poolDown, hashing].map(({ rebootTimes }) => rebootTimes.length);

  beforeEach(async () => {
    stuck = (await app.addMiner('bitaxe')).device;
    poolDown = (await app.addMiner('bitaxe')).device;
    hashing = (await app.addMiner('bitaxe')).device;
    stuck.faults.isStuck = true;
    poolDown.faults.isPoolDown = true;
    await app.advanceMinutes(5);
  });

  it('reboots none, also after a restart of the app', async () => {
    await app.restart(10 * MINUTE_MS);
    await app.advanceMinutes(5);

    expect(countReboots()).toEqual([0, 0, 0]);
  });

  it('reboots the one that stays stuck after the outage', async () => {
    poolDown.faults.isPoolDown = false;
    await app.advanceMinutes(1);

    expect(countReboots()).toEqual([1, 0, 0]);
  });

  it('still reboots a miner that is too hot', async () => {
    hashing.faults.tempC = 84;
    await app.advanceMinutes(1);

    expect(countReboots()).toEqual([0, 0, 1]);
  });
});

describe('a reboot that cannot be sent', () => {
  async function expectOneFailure(rebootSpy: jest.SpyInstance, cause: string, callCount = 1) {
    await app.advanceMinutes(10);
    const alerts = await readRecoveryAlerts(app);

    expect(rebootSpy).toHaveBeenCalledTimes(callCount);
    expect(alerts.filter(({ event }) => event !== 'rebooting')).toEqual([
      { kind: 'recovery', event: 'action_failed', action: 'reboot', cause },
    ]);
  }

  it('is reported once when the password is wrong', async () => {
    const { device } = await app.addMiner('bitaxe-2.16', PERMANENTLY_STUCK);
    device.secret = 'changed-password';

    await expectOneFailure(jest.spyOn(app.services.control, 'rebootMiner'), 'unauthorized');
  });

  it('is reported once when the miner refuses it', async () => {
    await app.addMiner('avalon-q', { faults: { isStuck: true, refusesWrites: true } });

    await expectOneFailure(jest.spyOn(app.services.control, 'rebootMiner'), 'rejected');
  });

  it('does not reach a device that has taken the address', async () => {
    const { miner } = await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    const otherDevice = app.addDevice('bitaxe', PERMANENTLY_STUCK);
    const rebootSpy = changeBeforeReboot(() => app.lan.moveMiner(otherDevice, miner.host));

    await expectOneFailure(rebootSpy, 'identity_mismatch');

    expect(otherDevice.rebootTimes).toEqual([]);
  });

  it('is tried three times when only the polls get an answer', async () => {
    await app.addMiner('bitaxe', PERMANENTLY_STUCK);
    const rebootSpy = jest
      .spyOn(app.services.control, 'rebootMiner')
      .mockResolvedValue({ outcome: 'failed', reason: 'unreachable', deviceMessage: null });

    await expectOneFailure(rebootSpy, 'no_reply', 3);
  });

  it('is never tried on a miner without the reboot capability', async () => {
    const { id } = await app.addMiner('whatsminer', PERMANENTLY_STUCK);

    await app.advanceMinutes(5);

    expect(app.getStatus(id).state).toBe('stuck');
    expect(getRecoveryState(app, id).run).toBeNull();
    expect(await readRecoveryAlerts(app)).toEqual([]);
  });
});
