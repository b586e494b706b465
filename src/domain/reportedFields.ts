import type { ObservedDevice } from './deviceMatch';
import type { Miner } from './miner';
import { getModelProfile } from './modelProfiles';
import { isSoloPool } from './poolUrl';
import { isHashing, type MinerStatus } from './status';

/** Returns `miner` with the driver, model, MAC address and capabilities of a poll, or null if equal. */
export function applyReportedFields(
  miner: Miner,
  { type, driverId, port, reading }: ObservedDevice & { port: number },
): Miner | null {
  const isNewDriver = driverId !== miner.driverId;
  const model = reading?.model ?? miner.model;
  const hardwareId = miner.hardwareId ?? reading?.hardwareId ?? null;
  const capabilities = reading?.capabilities ?? miner.capabilities;
  const isUnchanged =
    !isNewDriver &&
    model === miner.model &&
    hardwareId === miner.hardwareId &&
    capabilities.join() === miner.capabilities.join();
  if (isUnchanged) return null;

  const updatedMiner = { ...miner, type, driverId, port, model, hardwareId, capabilities };
  if (miner.model !== null || !reading) return updatedMiner;

  // The first reading of a miner that was added while it was unreachable or locked.
  const nameplatePowerW =
    reading.powerW === null ? getModelProfile(updatedMiner).nameplatePowerW : null;
  return {
    ...updatedMiner,
    coin: reading.coin ?? miner.coin,
    mode: isSoloPool(reading.poolUrl) ? 'solo' : miner.mode,
    estimatedPowerW: miner.estimatedPowerW ?? nameplatePowerW,
  };
}

/**
 * Whether a miner hashes again after having been off. One that is suspended while it still hashes
 * stays suspended, since the user is about to turn it off.
 */
export function hasResumedHashing(previous: MinerStatus, status: MinerStatus): boolean {
  if (!isHashing(status) || status.consecutiveFailures > 0) return false;
  if (!isHashing(previous)) return true;
  const sinceLastSeenS = ((status.lastSeenAt ?? 0) - (previous.lastSeenAt ?? 0)) / 1000;
  return (status.reading?.uptimeS ?? Infinity) < sinceLastSeenS;
}
