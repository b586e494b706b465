import type { Miner, MinerType } from './miner';
import type { MinerReading } from './reading';

export interface ObservedDevice<Reading = MinerReading> {
  type: MinerType;
  driverId: string;
  /** Null when the device needs a credential for reading. */
  reading: Reading | null;
}

type ReportedIdentity = Pick<MinerReading, 'hardwareId' | 'model' | 'coin'>;

/** Firmware spells one model as "Antminer S19j Pro+ (120T)", "S19J Pro Plus" or "S19jPro+ Hiveon". */
function normalizeModel(model: string): string {
  return model
    .toLowerCase()
    .replaceAll('+', 'plus')
    .replace(/\(.*|antminer|hiveon|[\s_-]/g, '');
}

/** Whether the values of `device` may be attributed to `miner`. Writes use a stricter check. */
export function isSameDevice(
  miner: Miner,
  { type, driverId, reading }: ObservedDevice<ReportedIdentity>,
): boolean {
  if (miner.hardwareId && reading?.hardwareId) return miner.hardwareId === reading.hardwareId;
  const isSameModel =
    miner.model && reading?.model
      ? miner.model === reading.model ||
        normalizeModel(miner.model) === normalizeModel(reading.model)
      : null;
  if (miner.driverId === null || driverId === miner.driverId) return isSameModel ?? true;
  // Without a MAC address, other firmware on the same model is taken as an update.
  return !miner.hardwareId && type === miner.type && (isSameModel ?? reading?.coin === miner.coin);
}

/** Whether another device has taken over the entry between two versions of one miner's record. */
export function isDeviceReplaced(previous: Miner, current: Miner): boolean {
  const { type, driverId } = current;
  if (current === previous || driverId === null) return false;
  return !isSameDevice(previous, { type, driverId, reading: current });
}

/**
 * Whether `miner`, which has no MAC address, would be assigned that of another miner in `fleet`. One that
 * was added while locked may: it is that miner at a new address, and rediscovery joins the two.
 */
export function isOtherFleetMember(
  miner: Miner,
  reading: ReportedIdentity | null,
  fleet: Iterable<Miner>,
): boolean {
  const wasAddedLocked = miner.driverId !== null && miner.model === null;
  if (miner.hardwareId || !reading?.hardwareId || wasAddedLocked) return false;
  return [...fleet].some(
    ({ id, hardwareId }) => id !== miner.id && hardwareId === reading.hardwareId,
  );
}
