import type { SimulatorProfile } from '../../simulatorProfile';
import { BITAXE_PROFILES } from './bitaxe';

export const AXEOS_PROFILES: SimulatorProfile[] = [...BITAXE_PROFILES];
