import type { NumericRange } from '../../domain/minerSettings';

/** The firmware accepts 0 %, at which an air-cooled hashboard overheats under load. */
export const HASHBOARD_FAN_RANGE: NumericRange = { min: 30, max: 100, step: 5 };
