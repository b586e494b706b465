import type { MinerReading } from './reading';

/** Rejected shares as a percentage of all shares, to two decimals. Null before the first share. */
export function calculateRejectedPct({
  sharesAccepted,
  sharesRejected,
}: MinerReading): number | null {
  if (sharesAccepted === null || sharesRejected === null) return null;
  const shareCount = sharesAccepted + sharesRejected;
  return shareCount > 0 ? Math.round((sharesRejected / shareCount) * 10_000) / 100 : null;
}

/** `hashrateHs` as a whole percentage of what the firmware expects at its current tuning. */
export function calculateExpectedPct(
  hashrateHs: number | null,
  { expectedHashrateHs }: MinerReading,
): number | null {
  if (hashrateHs === null || !expectedHashrateHs) return null;
  return Math.round((hashrateHs / expectedHashrateHs) * 100);
}
