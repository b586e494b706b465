import type { SimulatorProfile } from '../../simulatorProfile';

export const JSON_ASIC_PROFILES: SimulatorProfile[] = [];
