import type { RangeId } from '../../domain/history/ranges';
import { findExtent, type Series } from '../../domain/history/series';
import type { Coin } from '../../domain/miner';
import type { Formatter } from '../../i18n/formatter';
import { scaleByThousands } from '../../i18n/formatterNumbers';

const MAX_VALUE_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10, 20];
/** Keeps a floating-point error from adding an interval or a digit. */
const ROUNDING_TOLERANCE = 1e-9;
/** A hashrate axis spans at least this fraction of its peak, so that noise looks like noise. */
const MIN_HASHRATE_SPAN_FRACTION = 0.35;
const MIN_TEMP_SPAN = 15;

export interface ValueAxis {
  valueDomain: readonly [min: number, max: number];
  ticks: { value: number; label: string }[];
}

/** Covers the values and at least `getMinSpan(max)`, and is negative only for negative values. */
export function calculateValueDomain(series: Series, getMinSpan: (max: number) => number) {
  const { min, max } = findExtent(series) ?? { min: 0, max: 0 };
  const span = Math.max(max - min, getMinSpan(max)) || 1;
  const bottom = Math.max((min + max - span) / 2, Math.min(min, 0));
  return [bottom, bottom + span] as const;
}

/** The densest round values that enclose the domain in `MAX_VALUE_INTERVAL_COUNT` intervals. */
function listTickValues([min, max]: readonly [number, number]): number[] {
  const magnitude = 10 ** Math.floor(Math.log10((max - min) / MAX_VALUE_INTERVAL_COUNT));
  for (const factor of STEP_FACTORS) {
    const step = factor * magnitude;
    const firstIndex = Math.floor(min / step + ROUNDING_TOLERANCE);
    const intervalCount = Math.ceil(max / step - ROUNDING_TOLERANCE) - firstIndex;
    if (intervalCount > MAX_VALUE_INTERVAL_COUNT) continue;
    return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
  }
  return [min, max];
}

function createAxis(values: number[], formatLabel: (value: number) => string): ValueAxis {
  return {
    valueDomain: [values[0] ?? 0, values.at(-1) ?? 1],
    ticks: values.map((value) => ({ value, label: formatLabel(value) })),
  };
}

/** Labels carry their SI prefix, because the figure above the chart can be in another unit. */
export function buildHashrateAxis(series: Series, coin: Coin | null, formatter: Formatter) {
  if (series.every(({ value }) => value === 0)) {
    return createAxis([0, 1], (value) => (value === 0 ? formatter.formatInteger(0) : ''));
  }
  const domain = calculateValueDomain(series, (max) => max * MIN_HASHRATE_SPAN_FRACTION);
  const values = listTickValues(domain);
  const top = values.at(-1) ?? 1;
  const divisor = top / scaleByThousands(top, Infinity).scaled;
  const prefix = formatter.splitRate(top, coin).unit.replace(/(H|Sol)\/s$/, '');
  const step = (top - (values.at(-2) ?? 0)) / divisor;
  const digitCount = Math.max(0, Math.ceil(-Math.log10(step) - ROUNDING_TOLERANCE));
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
