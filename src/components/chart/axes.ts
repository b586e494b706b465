import { scaleLinear } from 'd3-scale';

import type { RangeId, TimeSpan } from '../../domain/history/ranges';
import { summarizeSeries, type Series } from '../../domain/history/series';
import type { Coin } from '../../domain/miner';
import type { Formatter } from '../../i18n/formatter';
import { scaleByThousands } from '../../i18n/formatterNumbers';
import { clampNumber } from '../../utils/numbers';

const VALUE_INTERVAL_COUNT = 3;
/** A hashrate axis spans at least this fraction of its peak, so that noise looks like noise. */
const MIN_HASHRATE_SPAN_FRACTION = 0.4;
const MIN_TEMP_SPAN = 15;

export interface ValueAxis {
  valueDomain: readonly [min: number, max: number];
  ticks: { value: number; label: string }[];
}

/** Covers the values and at least `getMinSpan(max)`, and is negative only for negative values. */
export function calculateValueDomain(series: Series, getMinSpan: (max: number) => number) {
  const { min, max } = summarizeSeries(series) ?? { min: 0, max: 0 };
  const span = Math.max(max - min, getMinSpan(max)) || 1;
  const bottom = Math.max((min + max - span) / 2, Math.min(min, 0));
  return [bottom, bottom + span] as const;
}

/** Round values at equal steps, of which the first and the last enclose `domain`. */
function listTickValues(domain: readonly [number, number]): number[] {
  const [first = 0, second = 1] = scaleLinear(domain, [0, 1]).ticks(VALUE_INTERVAL_COUNT);
  const step = second - first;
  // The tolerance keeps a rounding error from adding an interval.
  const firstIndex = Math.floor(domain[0] / step + 1e-9);
  const lastIndex = Math.ceil(domain[1] / step - 1e-9);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

function createAxis(values: number[], formatLabel: (value: number) => string): ValueAxis {
  return {
    valueDomain: [values[0] ?? 0, values.at(-1) ?? 1],
    ticks: values.map((value) => ({ value, label: formatLabel(value) })),
  };
}

/** Labels carry their SI prefix, because the figure above the chart can be in another unit. */
export function buildHashrateAxis(series: Series, coin: Coin | null, formatter: Formatter) {
  const domain = calculateValueDomain(series, (max) => max * MIN_HASHRATE_SPAN_FRACTION);
  if (series.every(({ value }) => value === 0)) {
    return createAxis([0, 1], (value) => (value === 0 ? formatter.formatInteger(0) : ''));
  }
  const values = listTickValues(domain);
  const top = values.at(-1) ?? 1;
  const divisor = top / scaleByThousands(top, Infinity).scaled;
  const prefix = formatter.splitRate(top, coin).unit.replace(/(H|Sol)\/s$/, '');
  const step = (top - (values.at(-2) ?? 0)) / divisor;
  const digitCount = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  return createAxis(values, (value) =>
    value === 0
      ? formatter.formatInteger(0)
      : `${formatter.formatDecimal(value / divisor, digitCount)}${prefix}`,
  );
}

/** `seriesList` is already in the user's unit. */
export function buildTemperatureAxis(seriesList: readonly Series[], formatter: Formatter) {
  const domain = calculateValueDomain(seriesList.flat(), () => MIN_TEMP_SPAN);
  return createAxis(listTickValues(domain), (value) => `${formatter.formatInteger(value)}°`);
}

const TIME_FORMATS = {
  '15m': { tick: 'formatClockTime', cursor: 'formatClockTime' },
  '1h': { tick: 'formatClockTime', cursor: 'formatClockTime' },
  '24h': { tick: 'formatClockTime', cursor: 'formatClockTime' },
  '7d': { tick: 'formatDate', cursor: 'formatDateTime' },
  '30d': { tick: 'formatDate', cursor: 'formatDateTime' },
  '1y': { tick: 'formatMonth', cursor: 'formatDate' },
} as const satisfies Record<RangeId, Record<string, keyof Formatter>>;

export function getTimeFormat(formatter: Formatter, rangeId: RangeId, use: 'tick' | 'cursor') {
  return formatter[TIME_FORMATS[rangeId][use]];
}

/** At equal steps of elapsed time, ends included, so daylight saving changes only the labels. */
export function listTimeTicks({ fromAt, toAt }: TimeSpan, maxIntervalCount: number): number[] {
  const intervalCount = clampNumber(Math.floor(maxIntervalCount), 1, 6);
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => fromAt + ((toAt - fromAt) * index) / intervalCount,
  );
}
