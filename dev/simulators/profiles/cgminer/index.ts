import type { SimulatorProfile } from '../../simulatorProfile';

export const CGMINER_PROFILES: SimulatorProfile[] = [];
