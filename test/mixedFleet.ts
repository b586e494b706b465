import { SIMULATOR_PROFILES } from '../dev/simulators/profiles';
import type { TestMiner, TestMinerOptions, TestApp } from './testApp';

/** A step that is coprime to the number of profiles, so that a small fleet mixes the families. */
const PROFILE_STEP = 7;

/** Every simulator profile in turn. */
export function listMixedProfileIds(minerCount: number): string[] {
  return Array.from(
    { length: minerCount },
    (_, index) => SIMULATOR_PROFILES[(index * PROFILE_STEP) % SIMULATOR_PROFILES.length]?.id ?? '',
  );
}

export function addMixedFleet(
  app: TestApp,
  minerCount: number,
  options: TestMinerOptions = {},
): Promise<TestMiner[]> {
  return app.addMiners(listMixedProfileIds(minerCount).map((profileId) => [profileId, options]));
}
