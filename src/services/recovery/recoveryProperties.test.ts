import fc from 'fast-check';

import type { SimulatedMiner } from '../../../dev/simulators/simulatedMiner';
import {
  launchRecoveryApp,
  listRebootGapsMs,
  readRecoveryAlerts,
  type RecoveryApp,
} from '../../../test/recoveryHarness';
import type { TestMiner } from '../../../test/testApp';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';

const CONDITIONS = {
  healthy: {},
  stuck: { isStuck: true },
  hung: { isStuck: true, ignoresReboot: true },
  hot: { tempC: 84 },
  hotUntilReboot: { tempC: 85 },
  poolDown: { isPoolDown: true, tempC: 84 },
  offline: { isOffline: true },
};
const NO_CONDITION = {
  isStuck: false,
  ignoresReboot: false,
  isPoolDown: false,
  isOffline: false,
  tempC: null,
};
const BITAXE_STARTUP_S = 45;

interface StepEvent {
  condition?: keyof typeof CONDITIONS;
  isPaused?: boolean;
  isOptedIn?: boolean;
  closedMs?: number;
  jumpMs?: number;
  isReset?: boolean;
}

const offsetMs = fc.constantFrom(0, 30_000, 61_000, 10 * MINUTE_MS, 5 * HOUR_MS, 30 * HOUR_MS);
const conditionName = fc.constantFrom(
  ...(Object.keys(CONDITIONS) as (keyof typeof CONDITIONS)[]),
  'hung',
  'hotUntilReboot',
);
const stepArbitrary = fc.record({
  event: fc.oneof(
    { weight: 5, arbitrary: fc.record({ condition: conditionName }) },
    fc.record({ isPaused: fc.constantFrom(true, false, false) }),
    fc.record({ isOptedIn: fc.constantFrom(false, true, true) }),
    fc.record({ closedMs: offsetMs, jumpMs: offsetMs }),
    fc.record({
      jumpMs: fc.oneof(
        offsetMs,
        offsetMs.map((value) => -value),
      ),
    }),
    fc.record({ isReset: fc.constant(true) }),
  ),
  durationS: fc.constantFrom(1, 25, 40, 70, 130, 200),
});

async function applyEvent(app: RecoveryApp, { id, device }: TestMiner, event: StepEvent) {
  const { settings, recovery } = app.services;
  if (event.condition) Object.assign(device.faults, NO_CONDITION, CONDITIONS[event.condition]);
  if (event.isPaused !== undefined) device.settings.isPaused = event.isPaused;
  if (event.isOptedIn !== undefined)
    await settings.updateSettings({ isAutoRecoveryEnabled: event.isOptedIn });
  if (event.jumpMs) app.jumpPhoneClock(event.jumpMs);
  if (event.closedMs !== undefined) await app.restart(event.closedMs);
  if (event.isReset) await recovery.resetRun(id);
}

/** The reasons for which the device, as it really is, should not have received each reboot. */
function recordViolations(app: RecoveryApp, device: SimulatedMiner): string[] {
  const violations: string[] = [];
  const performReboot = device.reboot.bind(device);
  device.reboot = () => {
    const { uptimeS, hashrateHs, tempC } = device.getMetrics();
    if (!app.services.settings.store.getState().isAutoRecoveryEnabled) violations.push('opt-out');
    if (device.settings.isPaused) violations.push('paused');
    if (device.faults.isPoolDown) violations.push('pool down');
    if (hashrateHs === 0 && uptimeS < BITAXE_STARTUP_S) violations.push('starting');
    if (hashrateHs > 0 && tempC <= 70) violations.push('healthy');
    if (device.faults.tempC === CONDITIONS.hotUntilReboot.tempC) device.faults.tempC = null;
    performReboot();
  };
  return violations;
}

it('keeps every limit over random conditions, restarts of the app and clock jumps', async () => {
  const totals = { rebootCount: 0, thirdAttemptCount: 0, downclockCount: 0 };

  async function checkSequence(steps: { event: StepEvent; durationS: number }[]) {
    const policy = {
      undervoltEnabled: true,
      freqStepMHz: 50,
      freqFloorMHz: 450,
      voltFloorMv: 1030,
    };
    const app = await launchRecoveryApp(policy);
    const miner = await app.addMiner('bitaxe');
    const { device } = miner;
    const violations = recordViolations(app, device);

    for (const { event, durationS } of steps) {
      const { freqMHz, voltageMv } = device.settings;
      await applyEvent(app, miner, event);
      await app.clock.advanceTime(durationS * 1000);
      expect(device.settings.freqMHz).toBeLessThanOrEqual(freqMHz);
      expect(device.settings.voltageMv).toBeLessThanOrEqual(voltageMv);
    }
    app.stop();

    const alerts = await readRecoveryAlerts(app);
    const attempts = alerts.flatMap((alert) => (alert.event === 'rebooting' ? alert.attempt : []));
    expect(violations).toEqual([]);
    expect(listRebootGapsMs(device).filter((gapMs) => gapMs < MINUTE_MS)).toEqual([]);
    expect(attempts).toHaveLength(device.rebootTimes.length);
    expect(Math.max(...attempts)).toBeLessThanOrEqual(3);
    expect(device.settings.freqMHz).toBeGreaterThanOrEqual(policy.freqFloorMHz);
    expect(device.settings.voltageMv).toBeGreaterThanOrEqual(policy.voltFloorMv);

    totals.rebootCount += attempts.length;
    totals.thirdAttemptCount += attempts.filter((attempt) => attempt === 3).length;
    totals.downclockCount += alerts.filter(({ event }) => event === 'downclocked').length;
  }

  const sequences = fc.array(stepArbitrary, { minLength: 12, maxLength: 20 });
  await fc.assert(fc.asyncProperty(sequences, checkSequence), { numRuns: 30 });

  // The sequences reach the actions that the limits apply to.
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(0);
}, 120_000);
