const SIGNIFICANT_DIGITS = 3;
/** The largest `maximumFractionDigits` that every `Intl.NumberFormat` accepts. */
const MAX_FRACTION_DIGITS = 20;

/** The number of decimals that shows three significant digits of `value`. */
export function countFractionDigits(value: number): number {
  if (value === 0) return 0;
  const exponent = Number(value.toExponential(SIGNIFICANT_DIGITS - 1).split('e')[1]);
  return Math.min(Math.max(SIGNIFICANT_DIGITS - 1 - exponent, 0), MAX_FRACTION_DIGITS);
}

/** Divides by 1000 up to `maxStep` times. 999,600 gives step 2, because it rounds to 1.00 M. */
export function scaleByThousands(value: number, maxStep: number): { scaled: number; step: number } {
  let step = 0;
  while (step < maxStep && Math.abs(value) / 1000 ** step >= 999.5) step += 1;
  return { scaled: value / 1000 ** step, step };
}

/** Returns a getter that caches by options: a new `Intl.NumberFormat` is a slow native call. */
export function createNumberFormatCache(locale: string) {
  const formats = new Map<string, Intl.NumberFormat>();
  return function getNumberFormat(
    minimumFractionDigits: number,
    maximumFractionDigits: number,
    style: 'decimal' | 'ungrouped' | 'percent' | 'euro' = 'decimal',
  ): Intl.NumberFormat {
    const key = `${style}:${minimumFractionDigits}:${maximumFractionDigits}`;
    let format = formats.get(key);
    if (!format) {
      format = new Intl.NumberFormat(locale, {
        minimumFractionDigits,
        maximumFractionDigits,
        ...(style === 'ungrouped' && { useGrouping: false }),
        ...(style === 'percent' && { style: 'percent' }),
        ...(style === 'euro' && { style: 'currency', currency: 'EUR' }),
      });
      formats.set(key, format);
    }
    return format;
  };
}

export const MISSING_VALUE = '—';

/** Makes `format` return the missing-value dash for null, undefined and non-finite input. */
export function acceptMissing<Rest extends unknown[]>(
  format: (value: number, ...rest: Rest) => string,
) {
  return (value: number | null | undefined, ...rest: Rest): string =>
    typeof value === 'number' && Number.isFinite(value) ? format(value, ...rest) : MISSING_VALUE;
}
