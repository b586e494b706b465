import type { MinerDriver } from '../driver';
import { bitaxeDriver } from './bitaxe';

/** In detection order. */
export const AXEOS_DRIVERS: MinerDriver[] = [bitaxeDriver];
