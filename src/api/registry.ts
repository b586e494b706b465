import { AXEOS_DRIVERS } from './axeos';
import { CGMINER_DRIVERS } from './cgminer';
import type { MinerDriver } from './driver';
import { JSON_ASIC_DRIVERS } from './jsonAsic';

/** In detection order: an HTTP fingerprint wins over TCP 4028, on which a Goldshell also answers. */
export const DRIVERS: readonly MinerDriver[] = [
  ...AXEOS_DRIVERS,
  ...JSON_ASIC_DRIVERS,
  ...CGMINER_DRIVERS,
];

export function findDriver(driverId: string | null): MinerDriver | null {
  return DRIVERS.find((driver) => driver.id === driverId) ?? null;
}
