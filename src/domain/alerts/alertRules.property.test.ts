import fc from 'fast-check';

import { RuleHarness } from '../../../test/alertHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { MINER_STATES } from '../status';
import { alertDetailsSchema } from './alert';
import { alertStateSchema } from './alertRules';
import { REPEAT_WINDOW_MS } from './incident';

describe('any sequence of polls', () => {
  const stepArbitrary = fc.record({
    gapMs: fc.constantFrom(0, MINUTE_MS, 6 * MINUTE_MS, 2 * HOUR_MS),
    pollCount: fc.integer({ min: 1, max: 4 }),
    state: fc.oneof(fc.constant('online' as const), fc.constantFrom(...MINER_STATES)),
    isMuted: fc.boolean(),
    values: fc.record({
      tempC: fc.constantFrom(null, 55, 80),
      hashrateHs: fc.constantFrom(null, 0, 3e11, 1e12),
      bestShare: fc.option(fc.integer({ min: 0, max: 1e9 })),
    }),
  });
  const rulesArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' }).map((steps) => {
    const rules = new RuleHarness();
    for (const { gapMs, pollCount, state, isMuted, values } of steps) {
      const reading = state === 'offline' ? null : values;
      rules.skipTime(gapMs).runPolls(pollCount, reading, { isMuted, status: { state } });
    }
    return rules;
  });

  it('keeps alerts of one kind a repeat window apart', () => {
    fc.assert(
      fc.property(rulesArbitrary, ({ effects }) => {
        const lastTimes = new Map<string, number>();
        for (const { details, createdAt } of effects.filter(({ shouldRecord }) => shouldRecord)) {
          const sinceLastMs = createdAt - (lastTimes.get(details.kind) ?? 0);
          expect(sinceLastMs).toBeGreaterThanOrEqual(REPEAT_WINDOW_MS);
          lastTimes.set(details.kind, createdAt);
        }
      }),
    );
  });

  it('notifies no alert twice', () => {
    fc.assert(
      fc.property(rulesArbitrary, ({ effects }) => {
        const keys = effects
          .filter(({ shouldNotify }) => shouldNotify)
          .map(({ details, createdAt }) => `${details.kind} ${createdAt}`);
        expect(new Set(keys).size).toBe(keys.length);
      }),
    );
  });

  it('produces a state and alerts that round-trip through storage', () => {
    const copyAsJson = (value: unknown): unknown => JSON.parse(JSON.stringify(value));
    fc.assert(
      fc.property(rulesArbitrary, ({ state, recorded }) => {
        expect(alertStateSchema.parse(copyAsJson(state))).toEqual(state);
        expect(alertDetailsSchema.array().parse(copyAsJson(recorded))).toEqual(recorded);
      }),
    );
  });
});
