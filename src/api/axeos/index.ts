import type { MinerDriver } from '../driver';

/** In detection order. */
export const AXEOS_DRIVERS: MinerDriver[] = [];
