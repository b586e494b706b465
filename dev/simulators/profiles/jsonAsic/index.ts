import type { SimulatorProfile } from '../../simulatorProfile';
import { apolloProfile } from './apollo';
import { elphapexProfile } from './elphapex';
import { fluminerProfile } from './fluminer';
import { byteProfile } from './goldshell/byte';
import { createMiniDogeProfile } from './goldshell/miniDoge';
import { hammerProfile } from './hammer';
import { kboxProfile } from './kbox';

export const JSON_ASIC_PROFILES: SimulatorProfile[] = [
  createMiniDogeProfile({ id: 'goldshell', hasOpenReads: true, hasRpcPort: true }),
  createMiniDogeProfile({ id: 'goldshell-locked', hasOpenReads: false, hasRpcPort: false }),
  byteProfile,
  elphapexProfile,
  hammerProfile,
  kboxProfile,
  fluminerProfile,
  apolloProfile,
];
