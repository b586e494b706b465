type OptionalNumber = number | null | undefined;

function reduceNonNull(
  values: readonly OptionalNumber[],
  combine: (result: number, value: number) => number,
): number | null {
  let result: number | null = null;
  for (const value of values) {
    if (typeof value === 'number') result = result === null ? value : combine(result, value);
  }
  return result;
}

/** Null when no value is known. */
export function findMaximum(values: readonly OptionalNumber[]): number | null {
  return reduceNonNull(values, Math.max);
}

/** Null when no value is known. */
export function sumNonNull(values: readonly OptionalNumber[]): number | null {
  return reduceNonNull(values, (sum, value) => sum + value);
}

export function scaleNullable(value: OptionalNumber, factor: number): number | null {
  return typeof value === 'number' ? value * factor : null;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
