import type { SimulatorProfile } from '../../simulatorProfile';
import { BITAXE_PROFILES } from './bitaxe';
import { HAMMER_LEGACY_PROFILE } from './hammerLegacy';
import { LUCKY_PROFILE } from './lucky';
import { NERD_PROFILES } from './nerd';
import { NMAXE_PROFILES } from './nmaxe';

export const AXEOS_PROFILES: SimulatorProfile[] = [
  ...BITAXE_PROFILES,
  ...NERD_PROFILES,
  ...NMAXE_PROFILES,
  LUCKY_PROFILE,
  HAMMER_LEGACY_PROFILE,
];
