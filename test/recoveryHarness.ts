import { SimulatedLan } from '../dev/simulators/simulatedLan';
import type { SimulatedMiner } from '../dev/simulators/simulatedMiner';
import { MINUTE_MS } from '../src/constants/time';
import { readAllAlerts } from '../src/db/alertRepository';
import type { RecoveryPolicy } from '../src/domain/recoveryPolicy';
import { selectRecoveryState } from '../src/store/recoveryStore';
import { ManualClock } from './manualClock';
import { TestWorld } from './testWorld';

/** A miner that stays stuck through every reboot. */
export const HUNG = { faults: { isStuck: true, ignoresReboot: true } };

export type RecoveryWorld = Awaited<ReturnType<typeof launchRecoveryWorld>>;

/** An opted-in app. The simulators keep real time when `jumpPhoneClock` moves the phone's clock. */
export async function launchRecoveryWorld(axeosPolicy: Partial<RecoveryPolicy> = {}) {
  const clock = new ManualClock();
  let totalJumpMs = 0;
  const getRealTimeMs = () => clock.getTimeMs() - totalJumpMs;
  const lan = new SimulatedLan({ getTimeMs: getRealTimeMs, startTimer: clock.startTimer });
  const world = await TestWorld.launch({ clock, lan });
  await world.services.settings.updateSettings({ isAutoRecoveryEnabled: true });
  await world.services.rules.updatePolicy('axeos', axeosPolicy);
  return Object.assign(world, {
    jumpPhoneClock(offsetMs: number): void {
      totalJumpMs += offsetMs;
      clock.jumpWallClock(offsetMs);
    },
    advanceMinutes: (minuteCount: number) => clock.advanceTime(minuteCount * MINUTE_MS),
  });
}

export function getRecoveryState(world: TestWorld, minerId: string) {
  return selectRecoveryState(world.services.recovery.store.getState(), minerId);
}

/** Oldest first. */
export async function readRecoveryAlerts(world: TestWorld) {
  const alerts = await readAllAlerts(world.services.database);
  return alerts
    .sort((first, second) => first.id - second.id)
    .flatMap(({ details }) => (details.kind === 'recovery' ? [details] : []));
}

export async function readRecoveryEvents(world: TestWorld) {
  return (await readRecoveryAlerts(world)).map(({ event }) => event);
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
