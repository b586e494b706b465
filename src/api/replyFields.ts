import { z } from 'zod';

// Field schemas for device replies. Each accepts any input, and yields null for a bad value, so
// that one bad field does not fail a reading.

const MAX_TEXT_LENGTH = 255;
/** 127 and 127.875 are the open-circuit and short-circuit codes of the EMC2101 sensor. */
const SENSOR_FAULT_TEMP_C = 127;
const MIN_RSSI_DBM = -127;
/** Larger values are overflow sentinels, such as 2^64 − 1. */
const MAX_DIFFICULTY = 2 ** 63;
/** Keeps every sum and unit conversion finite. No reported quantity comes near it. */
const MAX_MAGNITUDE = 1e24;
const DECIMAL_PATTERN = /^\s*[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?\s*$/i;
const DIFFICULTY_PATTERN = /^\s*(\d+(?:\.(\d+))?)\s*([kmgtpe])\s*$/i;

export function defineField<Value>(parseValue: (value: unknown) => Value) {
  return z.transform(parseValue);
}

/** Accepts a finite number or its decimal text. */
export function parseNumber(value: unknown): number | null {
  const number = typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value;
  return typeof number === 'number' && Math.abs(number) < MAX_MAGNITUDE ? number : null;
}

export function parseNonNegative(value: unknown): number | null {
  const number = parseNumber(value);
  return number !== null && number >= 0 ? number : null;
}

/** For quantities where 0 means "not reported". */
export function parsePositive(value: unknown): number | null {
  const number = parseNumber(value);
  return number !== null && number > 0 ? number : null;
}

export function parsePercent(value: unknown): number | null {
  const number = parseNonNegative(value);
  return number !== null && number <= 100 ? number : null;
}

export function parseTemperatureC(value: unknown): number | null {
  const number = parsePositive(value);
  return number !== null && number < SENSOR_FAULT_TEMP_C ? number : null;
}

export function parseRssiDbm(value: unknown): number | null {
  const number = parseNumber(value);
  return number !== null && number < 0 && number > MIN_RSSI_DBM ? number : null;
}

export function parseText(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  return (
    value
      .replace(/\p{Cc}/gu, ' ')
      .trim()
      .slice(0, MAX_TEXT_LENGTH) || null
  );
}

export function parseFlag(value: unknown): boolean | null {
  if (value === true || value === 1 || value === 'true') return true;
  if (value === false || value === 0 || value === 'false') return false;
  return null;
}

interface ShareDifficulty {
  value: number;
  /** The value of the last printed digit; 0 for an exact number. */
  resolution: number;
}

/** Accepts a number, or rounded text such as "483k" and "572.14 M". */
export function parseShareDifficulty(value: unknown): ShareDifficulty | null {
  const match = typeof value === 'string' ? DIFFICULTY_PATTERN.exec(value) : null;
  const [, digits, decimals = '', suffix = ''] = match ?? [];
  const scale = match ? 1000 ** ('kmgtpe'.indexOf(suffix.toLowerCase()) + 1) : 1;
  const number = match ? Math.round(Number(digits) * scale) : parseNonNegative(value);
  if (number === null || number >= MAX_DIFFICULTY) return null;
  return { value: number, resolution: match ? scale / 10 ** decimals.length : 0 };
}

export function getBestShareFields(
  bestShare: ShareDifficulty | null,
  sessionBestShare: ShareDifficulty | null = null,
) {
  return {
    bestShare: bestShare?.value ?? null,
    sessionBestShare: sessionBestShare?.value ?? null,
    bestShareResolution: bestShare?.resolution ?? 0,
  };
}

/** Returns `AA:BB:CC:DD:EE:FF`, or null for a malformed or placeholder address. */
export function normalizeMacAddress(value: unknown): string | null {
  const digits = parseText(value)?.replace(/[:.-]/g, '').toUpperCase() ?? '';
  if (!/^[0-9A-F]{12}$/.test(digits) || /^(0+|F+)$/.test(digits)) return null;
  return digits.replace(/(..)(?!$)/g, '$1:');
}

export const numberField = defineField(parseNumber);
export const nonNegativeField = defineField(parseNonNegative);
export const positiveField = defineField(parsePositive);
export const percentField = defineField(parsePercent);
export const temperatureField = defineField(parseTemperatureC);
export const rssiField = defineField(parseRssiDbm);
export const textField = defineField(parseText);
export const flagField = defineField(parseFlag);
export const shareDifficultyField = defineField(parseShareDifficulty);
export const macAddressField = defineField(normalizeMacAddress);
/** For text that must not be truncated: a token, or an error whose passwords are not yet masked. */
export const rawField = defineField((value) => value);

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An object whose fields are all parsed as absent when the value is not an object. */
export function objectField<Shape extends z.ZodRawShape>(shape: Shape) {
  const schema = z.object(shape);
  return defineField((value) => schema.parse(isRecord(value) ? value : {}));
}

/** A list that is empty when the value is not an array. */
export function listField<Item>(itemField: z.ZodType<Item>) {
  return defineField((value) =>
    Array.isArray(value) ? value.map((item) => itemField.parse(item)) : [],
  );
}
