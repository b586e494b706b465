import { z } from 'zod';

import type { MinerReading } from '../../domain/reading';
import { nonNegativeField, parseNonNegative, shareDifficultyField } from '../replyFields';
import { HS_PER_GHS, HS_PER_MHS } from '../units';
import type { RpcRow } from './rpc';

/** By preference. `av` is missing on purpose: that lifetime mean stays high after hashing stops. */
const HASHRATE_KEYS = ['5s', '30s', '1m', '5m'].flatMap((window) => [
  { key: `MHS ${window}`, unitHs: HS_PER_MHS },
  { key: `GHS ${window}`, unitHs: HS_PER_GHS },
]);

const summarySchema = z.object({
  Elapsed: nonNegativeField,
  Accepted: nonNegativeField,
  Rejected: nonNegativeField,
  'Best Share': shareDifficultyField,
  'Found Blocks': nonNegativeField,
});

export type SummaryFields = Pick<
  MinerReading,
  'hashrateHs' | 'uptimeS' | 'sharesAccepted' | 'sharesRejected' | 'bestShare' | 'blockCount'
>;

/** For a `summary`, `stats` or `devs` row. `ghsUnitHs` is the true unit of the `GHS` keys. */
export function parseHashrateHs(row: RpcRow, ghsUnitHs = HS_PER_GHS): number | null {
  for (const { key, unitHs } of HASHRATE_KEYS) {
    const value = parseNonNegative(row[key]);
    if (value !== null) return value * (unitHs === HS_PER_GHS ? ghsUnitHs : unitHs);
  }
  return null;
}

/** The `summary` fields that every firmware shares. */
export function parseSummary(row: RpcRow): SummaryFields {
  const summary = summarySchema.parse(row);
  return {
    hashrateHs: parseHashrateHs(row),
    uptimeS: summary.Elapsed,
    sharesAccepted: summary.Accepted,
    sharesRejected: summary.Rejected,
    bestShare: summary['Best Share']?.value ?? null,
    blockCount: summary['Found Blocks'],
  };
}
