import type { SimulatorProfile } from '../simulatorProfile';
import { AXEOS_PROFILES } from './axeos';
import { CGMINER_PROFILES } from './cgminer';
import { JSON_ASIC_PROFILES } from './jsonAsic';

export const SIMULATOR_PROFILES = [...AXEOS_PROFILES, ...JSON_ASIC_PROFILES, ...CGMINER_PROFILES];

export function getProfile(profileId: string): SimulatorProfile {
  const profile = SIMULATOR_PROFILES.find(({ id }) => id === profileId);
  if (!profile) throw new Error(`No simulator profile with id=${profileId}`);
  return profile;
}
