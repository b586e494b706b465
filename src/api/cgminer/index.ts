import type { MinerDriver } from '../driver';
import { antminerDriver } from './antminer/driver';
import { avalonDriver } from './avalon/driver';
import { braiinsDriver } from './braiins/driver';
import { genericDriver } from './generic';
import { luxosDriver } from './luxos/driver';
import { vnishDriver } from './vnish/driver';
import { whatsminerDriver } from './whatsminer';

/** In detection order. */
export const CGMINER_DRIVERS: MinerDriver[] = [
  braiinsDriver,
  luxosDriver,
  whatsminerDriver,
  avalonDriver,
  vnishDriver,
  antminerDriver,
  genericDriver,
];
