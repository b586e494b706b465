import type { SimulatorProfile } from '../../simulatorProfile';
import { ANTMINER_PROFILES } from './antminer';
import { AVALON_PROFILES } from './avalon';
import { BRAIINS_PROFILE } from './braiins';
import { GENERIC_PROFILE } from './generic';
import { LUXOS_PROFILE } from './luxos';
import { VNISH_PROFILE } from './vnish';
import { WHATSMINER_PROFILE } from './whatsminer';

export const CGMINER_PROFILES: SimulatorProfile[] = [
  GENERIC_PROFILE,
  ...ANTMINER_PROFILES,
  VNISH_PROFILE,
  BRAIINS_PROFILE,
  LUXOS_PROFILE,
  WHATSMINER_PROFILE,
  ...AVALON_PROFILES,
];
