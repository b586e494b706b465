import type { MinerDriver } from '../driver';

/** In detection order. */
export const JSON_ASIC_DRIVERS: MinerDriver[] = [];
