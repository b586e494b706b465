import fc from 'fast-check';

import { RuleHarness } from '../../../test/alertHarness';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';

const NORMAL = { hashrateHs: 1e12, freqMHz: 525, voltageMv: 1150, workMode: 'Default' };
const LOW = { ...NORMAL, hashrateHs: 6e11 };

const buildAverage = () => new RuleHarness().runPolls(70, NORMAL);

it('raises an alert after three polls below minHashPct of the average', () => {
  const rules = buildAverage().runPolls(2, LOW);
  expect(rules.recorded).toEqual([]);

  expect(rules.runPolls(1, LOW).recorded).toMatchObject([
    { kind: 'low_hash', cause: 'below_average', hashrateHs: 6e11, averageHs: 1e12 },
  ]);
});

it('has no average until the samples span ten minutes', () => {
  expect(new RuleHarness().runPolls(55, NORMAL).runPolls(4, LOW).recorded).toEqual([]);
});

it('builds the average from background runs 15 minutes apart', () => {
  const rules = new RuleHarness();

  [NORMAL, NORMAL, LOW].forEach((values) => rules.skipTime(15 * MINUTE_MS).runPolls(3, values));

  expect(rules.recorded).toMatchObject([{ averageHs: 1e12 }]);
});

it('drops samples older than one hour', () => {
  expect(buildAverage().skipTime(HOUR_MS).runPolls(10, LOW).recorded).toEqual([]);
});

it('freezes the average while the alert is active', () => {
  const rules = buildAverage().runPolls(720, LOW);

  expect(rules.state.frozenAverageHs).toBe(1e12);
  expect(rules.recorded).toHaveLength(1);
});

it.each([{ workMode: 'Eco' }, { freqMHz: 400 }, { voltageMv: 1000 }])(
  'restarts the average after a change to %o',
  (tuning) => {
    expect(buildAverage().runPolls(200, { ...LOW, ...tuning }).recorded).toEqual([]);
  },
);

it('keeps the average while an autotuner moves the frequency by 1 %', () => {
  expect(buildAverage().runPolls(3, { ...LOW, freqMHz: 530 }).recorded).toHaveLength(1);
});

it('ignores the ramp-up after a boot', () => {
  expect(buildAverage().runPolls(5, { ...LOW, uptimeS: 60 }).recorded).toEqual([]);
});

it('ignores a paused miner', () => {
  expect(buildAverage().runPolls(5, LOW, { status: { state: 'paused' } }).recorded).toEqual([]);
});

it('restarts the poll count after a poll without hashing', () => {
  const rules = buildAverage().runPolls(2, LOW).runPolls(1, { hashrateHs: 0 });

  expect(rules.runPolls(2, LOW).recorded).toEqual([]);
});

it('raises nothing for noise of ±15 % with any gaps, in at most 7 buckets', () => {
  const stepArbitrary = fc.record({
    gapMs: fc.integer({ min: -MINUTE_MS, max: 20 * MINUTE_MS }),
    factorPct: fc.integer({ min: 85, max: 115 }),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), (steps) => {
      const rules = new RuleHarness();
      for (const { gapMs, factorPct } of steps) {
        rules.skipTime(gapMs).runPolls(3, { hashrateHs: factorPct * 1e10 });
      }
      expect(rules.recorded).toEqual([]);
      expect(rules.state.average.buckets.length).toBeLessThanOrEqual(7);
    }),
  );
});
