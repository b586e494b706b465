import { buildReading, buildStatus } from '../../../test/builders';
import { START_TIME_MS } from '../../../test/manualClock';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { MinerReading } from '../reading';
import type { MinerStatus } from '../status';
import { beginAttempt } from './actionTransitions';
import { applyRecoveryPoll, type RecoveryPoll } from './pollTransition';
import { createRun, INITIAL_RECOVERY_STATE, type RecoveryState } from './recoveryState';

const NOW = START_TIME_MS;
const FIRST_POLL = { polledAt: NOW, readingCount: 1, hotReadingCount: 0 };

/** The third consecutive poll of a miner that is stuck without a hashrate. */
function buildPoll(
  readingFields: Partial<MinerReading> | null = {},
  statusFields: Partial<MinerStatus> = {},
  overrides: Partial<RecoveryPoll> = {},
): RecoveryPoll {
  const reading = readingFields && buildReading({ hashrateHs: 0, ...readingFields });
  return {
    now: NOW,
    reading,
    status: buildStatus({ state: 'stuck', reading, ...statusFields }),
    isEnabled: true,
    maxTempC: 70,
    startupS: 240,
    minRestartIntervalS: 0,
    uptimeResolutionS: 1,
    isFleetOutage: () => false,
    streak: { ...FIRST_POLL, readingCount: 3 },
    previousFreqMHz: null,
    isBackground: false,
    ...overrides,
  };
}

function buildWaitingState(runFields = {}): RecoveryState {
  const run = { ...createRun('stuck'), state: 'waiting' as const, attempts: 1, nextAttemptAt: NOW };
  return { ...INITIAL_RECOVERY_STATE, run: { ...run, isCounted: true, ...runFields } };
}

describe('without a run', () => {
  it('returns the same state for a healthy poll', () => {
    const poll = buildPoll({ hashrateHs: 1e12 }, { state: 'online' });

    expect(applyRecoveryPoll(INITIAL_RECOVERY_STATE, poll).state).toBe(INITIAL_RECOVERY_STATE);
  });

  it('calls for an attempt on a stuck miner', () => {
    expect(applyRecoveryPoll(INITIAL_RECOVERY_STATE, buildPoll()).isActionDue).toBe(true);
  });

  it('ignores a stuck state from before a gap in polling', () => {
    const poll = buildPoll({}, {}, { streak: FIRST_POLL });

    expect(applyRecoveryPoll(INITIAL_RECOVERY_STATE, poll).state.run).toBeNull();
  });

  it.each(['starting', 'paused', 'pool_down'] as const)('ignores a hot miner in %s', (state) => {
    const streak = { polledAt: NOW, readingCount: 3, hotReadingCount: 3 };
    const poll = buildPoll({ tempC: 90 }, { state }, { streak });

    expect(applyRecoveryPoll(INITIAL_RECOVERY_STATE, poll).state.run).toBeNull();
  });

  it("holds the run during the firmware's overheat protection", () => {
    const poll = buildPoll({ fault: 'overheat_protection' });

    expect(applyRecoveryPoll(INITIAL_RECOVERY_STATE, poll)).toMatchObject({
      isActionDue: false,
      state: { run: { state: 'pending', hold: 'overheat_protection' }, runStartTimes: [] },
    });
  });
});

describe('the recheck', () => {
  const frozenReading = { uptimeS: 5000, hashrateHs: 1e12 };

  it('evaluates one poll', () => {
    const poll = buildPoll({}, {}, { streak: FIRST_POLL });

    expect(applyRecoveryPoll(buildWaitingState(), poll).isActionDue).toBe(true);
  });

  it('needs three polls when it is hours overdue', () => {
    const state = buildWaitingState({ nextAttemptAt: NOW - 2 * HOUR_MS });

    expect(applyRecoveryPoll(state, buildPoll({}, {}, { streak: FIRST_POLL })).isActionDue).toBe(
      false,
    );
    expect(applyRecoveryPoll(state, buildPoll()).isActionDue).toBe(true);
  });

  it.each([
    ['is unreachable', null],
    ['has an uptime below startupS', { uptimeS: 50, tempC: 90 }],
  ])('waits for a miner that %s', (_, readingFields) => {
    const poll = buildPoll(readingFields, { rebootedAt: NOW - MINUTE_MS });

    expect(applyRecoveryPoll(buildWaitingState(), poll)).toMatchObject({
      isActionDue: false,
      state: { run: { hold: 'booting' } },
    });
  });

  it.each([
    ['the same uptime', { uptimeS: 5000, hashrateHs: 1.1e12 }, 'waiting'],
    ['the same hashrate', { uptimeS: 5060, hashrateHs: 1e12 }, 'waiting'],
    ['new values and too much heat', { uptimeS: 5060, hashrateHs: 1.1e12, tempC: 71 }, 'waiting'],
    ['new values', { uptimeS: 60, hashrateHs: 1.1e12 }, 'recovered'],
  ])('of a frozen miner with %s', (_, readingFields, expectedState) => {
    const state = buildWaitingState({ stuckReading: frozenReading });
    const poll = buildPoll(readingFields, { state: 'online' });

    expect(applyRecoveryPoll(state, poll).state.run?.state).toBe(expectedState);
  });

  it('gives up on a miner that stays offline after the third attempt', () => {
    const poll = buildPoll(null, { state: 'offline' });

    expect(applyRecoveryPoll(buildWaitingState({ attempts: 3 }), poll).alerts).toMatchObject([
      { event: 'gave_up', attempts: 3 },
    ]);
  });
});

describe('the cooldown', () => {
  const state = { ...buildWaitingState(), cooldown: { uptimeS: 5000 } };

  it.each([
    ['an uptime that advanced by 15 min', { uptimeS: 5900 }, true],
    ['an uptime of 15 min after the reset', { uptimeS: 900 }, true],
    ['an uptime that advanced by 30 s', { uptimeS: 5030 }, false],
    ['no uptime', { uptimeS: null }, false],
  ])('in a background run with %s', (_, readingFields, expectedDue) => {
    const poll = buildPoll(readingFields, {}, { isBackground: true, now: NOW + HOUR_MS });

    expect(applyRecoveryPoll(state, poll).isActionDue).toBe(expectedDue);
  });

  it('vetoes an attempt', () => {
    expect(beginAttempt(state, buildPoll())).toBeNull();
  });
});

describe('beginAttempt', () => {
  it('allows the next attempt on a stuck miner', () => {
    expect(beginAttempt(buildWaitingState(), buildPoll())).not.toBeNull();
  });

  it('vetoes when recovery was disabled after the run began', () => {
    expect(beginAttempt(buildWaitingState(), buildPoll({}, {}, { isEnabled: false }))).toBeNull();
  });

  it.each([
    [599, false],
    [600, true],
  ])('%i s after a reboot with minRestartIntervalS=600 has isAllowed=%s', (elapsedS, isAllowed) => {
    const input = buildPoll(
      {},
      { rebootedAt: NOW - elapsedS * SECOND_MS },
      { minRestartIntervalS: 600 },
    );

    expect(beginAttempt(buildWaitingState(), input) !== null).toBe(isAllowed);
  });

  it('vetoes a fourth attempt', () => {
    expect(beginAttempt(buildWaitingState({ attempts: 3 }), buildPoll())).toBeNull();
  });

  it('vetoes on an overheat protection that only the fresh reading shows', () => {
    const input = buildPoll({ fault: 'overheat_protection' });

    expect(beginAttempt(buildWaitingState(), input)).toBeNull();
  });
});
