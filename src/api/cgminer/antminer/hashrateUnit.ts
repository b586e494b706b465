import type { Coin } from '../../../domain/miner';
import { findMaximum } from '../../../utils/numbers';
import { parseNonNegative, parseText } from '../../replyFields';
import { HS_PER_GHS, HS_PER_MHS } from '../../units';
import type { RpcRow } from '../rpc';

const KILOSOLUTION = 1e3;
/** An Equihash model reports under 1,000 in kSol/s and over 10,000 in Sol/s. */
const MIN_RATE_IN_SOLUTIONS = 2000;
/** A Scrypt model reports under 50 in GH/s and over 500 in MH/s. */
const MIN_SCRYPT_RATE_IN_MEGAHASHES = 100;
const LABELLED_RATE_PATTERN = /^(\d{1,12}(?:\.\d+)?) ?([kmgt]?)(?:h|sol)\/s$/i;

/** For text such as "11.49 GH/s", which recent builds add to `summary`. */
export function parseLabelledRateHs(value: unknown): number | null {
  const [, digits, prefix] = LABELLED_RATE_PATTERN.exec(parseText(value) ?? '') ?? [];
  if (digits === undefined) return null;
  return Number(digits) * (prefix ? 1000 ** ('kmgt'.indexOf(prefix.toLowerCase()) + 1) : 1);
}

/** The keys named `GHS …` hold GH/s, MH/s, kSol/s or Sol/s, depending on model and build. */
export function resolveGhsUnitHs(coin: Coin | null, model: string | null, rows: RpcRow[]): number {
  const rates = rows.flatMap((row) => [row['GHS 5s'], row['GHS av']]);
  const peakRate = findMaximum(rates.map(parseNonNegative)) ?? 0;
  if (coin === 'ZEC') return peakRate >= MIN_RATE_IN_SOLUTIONS ? 1 : KILOSOLUTION;

  const rateUnit = rows.map((row) => parseText(row.rate_unit)).find(Boolean);
  if (rateUnit?.startsWith('GH')) return HS_PER_GHS;
  if (rateUnit?.startsWith('MH')) return HS_PER_MHS;

  if (coin !== 'LTC') return HS_PER_GHS;
  const isMegahashModel = /\bL3/i.test(model ?? '') || peakRate >= MIN_SCRYPT_RATE_IN_MEGAHASHES;
  return isMegahashModel ? HS_PER_MHS : HS_PER_GHS;
}
