import type { Miner } from './miner';

interface ReportedIdentity {
  hardwareId: string | null;
  model: string | null;
  poolWorker: string | null;
}

/**
 * Why the device at the miner's address must not be written to, or null. The caller has read the
 * device with the miner's driver, which fails for other firmware. `acceptedWorkers` must not follow
 * the polls, or it would take over the worker of a device that has moved to this address.
 */
export function findIdentityProblem(
  miner: Pick<Miner, 'hardwareId' | 'model'>,
  reported: ReportedIdentity,
  acceptedWorkers: readonly string[],
): 'wrong_device' | 'other_worker' | 'unverified' | null {
  if (miner.hardwareId !== null) {
    if (reported.hardwareId === null) return 'unverified';
    return reported.hardwareId === miner.hardwareId ? null : 'wrong_device';
  }
  // A paused Braiins OS and an idle Apollo report no model, so the worker alone then decides.
  const isModelConfirmed = miner.model === null || reported.model === miner.model;
  if (!isModelConfirmed && reported.model !== null) return 'wrong_device';
  if (reported.poolWorker === null) {
    return isModelConfirmed && acceptedWorkers.length === 0 ? null : 'unverified';
  }
  if (acceptedWorkers.length === 0) return 'unverified';
  return acceptedWorkers.includes(reported.poolWorker) ? null : 'other_worker';
}

/** Whether two versions of one miner's record address the same device. */
export function hasSameTarget(first: Miner, second: Miner): boolean {
  return (
    first.host === second.host &&
    first.port === second.port &&
    first.driverId === second.driverId &&
    (first.hardwareId === null || first.hardwareId === second.hardwareId)
  );
}
