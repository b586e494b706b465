import type { MinerDriver } from '../driver';
import { apolloDriver } from './apollo';
import { elphapexDriver } from './elphapex';
import { fluminerDriver } from './fluminer';
import { goldshellDriver } from './goldshell';
import { hammerDriver } from './hammer';
import { kboxDriver } from './kbox';

/** In detection order. The Apollo is last, because it needs a further port. */
export const JSON_ASIC_DRIVERS: MinerDriver[] = [
  goldshellDriver,
  hammerDriver,
  kboxDriver,
  elphapexDriver,
  fluminerDriver,
  apolloDriver,
];
