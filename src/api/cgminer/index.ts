import type { MinerDriver } from '../driver';

/** In detection order. */
export const CGMINER_DRIVERS: MinerDriver[] = [];
