import fc from 'fast-check';

import { createHistoryWindow, RANGE_IDS } from '../../domain/history/ranges';
import { createTranslator } from '../../i18n';
import { createFormatter } from '../../i18n/formatter';
import { buildHashrateAxis, buildTemperatureAxis, type ValueAxis } from './axes';

const formatter = createFormatter({
  locale: 'en-US',
  temperatureUnit: 'C',
  currency: 'USD',
  t: createTranslator('en').t,
});

const buildSeries = (...values: number[]) => values.map((value, at) => ({ at, value }));
const listLabels = ({ ticks }: ValueAxis) => ticks.map(({ label }) => label);

it('puts a flat line inside the hashrate axis', () => {
  const axis = buildHashrateAxis(buildSeries(1.2e12, 1.2e12), 'BTC', formatter);

  expect(listLabels(axis)).toEqual(['0.8T', '1.0T', '1.2T', '1.4T', '1.6T']);
});

it('starts the hashrate axis at 0 for a miner that went offline', () => {
  const axis = buildHashrateAxis(buildSeries(420e3, 0), 'ZEC', formatter);

  expect(listLabels(axis)).toEqual(['0', '200k', '400k', '600k']);
});

it('labels only 0 when every hashrate is 0', () => {
  expect(listLabels(buildHashrateAxis(buildSeries(0, 0), 'BTC', formatter))).toEqual(['0', '']);
});

it('encloses any hashrates with 2 to 5 distinct labels of at most 5 characters', () => {
  const hashrates = fc.array(fc.integer({ min: 0, max: 1000 }), { minLength: 1 });
  const exponent = fc.integer({ min: 0, max: 15 });

  fc.assert(
    fc.property(hashrates, exponent, (digits, power) => {
      const values = digits.map((value) => value * 10 ** power);
      const axis = buildHashrateAxis(buildSeries(...values), 'BTC', formatter);
      const labels = listLabels(axis);

      expect(axis.valueDomain[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(axis.valueDomain[1]).toBeGreaterThanOrEqual(Math.max(...values));
      expect([2, 3, 4, 5]).toContain(labels.length);
      expect(new Set(labels).size).toBe(labels.length);
      expect(labels.filter((label) => label.length > 5)).toEqual([]);
    }),
  );
});

it('spans the temperatures of every line, also below zero', () => {
  const axis = buildTemperatureAxis([buildSeries(-5, 20), [], buildSeries(55)], formatter);

  expect(listLabels(axis)).toEqual(['-20°', '0°', '20°', '40°', '60°']);
});

it.each(RANGE_IDS)('has at most 400 points a line in the %s range', (rangeId) => {
  const { bucketCount } = createHistoryWindow(rangeId, Date.UTC(2027, 0, 10));

  expect(bucketCount).toBeLessThanOrEqual(400);
});
