import { SimulatedLan } from '../dev/simulators/simulatedLan';
import type { SimulatedMiner } from '../dev/simulators/simulatedMiner';
import { MINUTE_MS } from '../src/constants/time';
import type { RecoveryPolicy } from '../src/domain/recoveryPolicy';
import { selectRecoveryState } from '../src/store/recoveryStore';
import { readAlerts } from './alertHarness';
import { ManualClock } from './manualClock';
import { TestApp } from './testApp';

/** A miner that stays stuck through every reboot. */
export const PERMANENTLY_STUCK = { faults: { isStuck: true, ignoresReboot: true } };

export type RecoveryApp = Awaited<ReturnType<typeof launchRecoveryApp>>;

/** An opted-in app. The simulators keep real time when `jumpPhoneClock` moves the phone's clock. */
export async function launchRecoveryApp(axeosPolicy: Partial<RecoveryPolicy> = {}) {
  const clock = new ManualClock();
  let totalJumpMs = 0;
  const getRealTimeMs = () => clock.getTimeMs() - totalJumpMs;
  const lan = new SimulatedLan({ getTimeMs: getRealTimeMs, startTimer: clock.startTimer });
  const app = await TestApp.launch({ clock, lan });
  await app.services.settings.updateSettings({ isAutoRecoveryEnabled: true });
  await app.services.rules.updatePolicy('axeos', axeosPolicy);
  return Object.assign(app, {
    jumpPhoneClock(offsetMs: number): void {
      totalJumpMs += offsetMs;
      clock.jumpWallClock(offsetMs);
    },
    advanceMinutes: (minuteCount: number) => clock.advanceTime(minuteCount * MINUTE_MS),
  });
}

export function getRecoveryState(app: TestApp, minerId: string) {
  return selectRecoveryState(app.services.recovery.store.getState(), minerId);
}

/** Oldest first. */
export async function readRecoveryAlerts(app: TestApp) {
  const alerts = await readAlerts(app);
  return alerts.flatMap(({ details }) => (details.kind === 'recovery' ? [details] : []));
}

export async function readRecoveryEvents(app: TestApp) {
  return (await readRecoveryAlerts(app)).map(({ event }) => event);
}

export function listRebootGapsMs({ rebootTimes }: SimulatedMiner): number[] {
  return rebootTimes.slice(1).map((time, index) => time - (rebootTimes[index] ?? NaN));
}

export function listSettingsWrites({ requests }: SimulatedMiner): unknown[] {
  const writes = requests.filter(({ line }) => line.startsWith('PATCH'));
  return writes.map(({ body }) => JSON.parse(body) as unknown);
}

/** Makes the miner too hot until its next reboot. */
export function overheatUntilReboot(device: SimulatedMiner): void {
  device.faults.tempC = 84;
  device.onReboot(() => (device.faults.tempC = null));
}
