import type { SimulatorProfile } from '../../simulatorProfile';

export const AXEOS_PROFILES: SimulatorProfile[] = [];
