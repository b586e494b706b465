import { detectDevice } from '../api/detection';
import type { MinerDriver } from '../api/driver';
import { inspectDevice, type InspectedDevice } from '../api/inspection';
import { isMinerError } from '../api/minerError';
import type { Credential, MinerType } from '../domain/miner';
import { selectNetworkProblem } from './connectivityService';
import type { CoreServices } from './createCoreServices';

export type ConnectionProblem = 'no_wifi' | 'permission_denied' | 'no_reply' | 'not_a_miner';

export type ConnectionResult =
  { device: InspectedDevice; hasOfferedCredential: boolean } | { problem: ConnectionProblem };

export interface ConnectionTarget {
  host: string;
  /** Absent for each driver's default. */
  port?: number;
  /** Absent to detect it. */
  type?: MinerType;
}

/** Detects and reads the device at `target`. `getCredential` is asked only after the detection. */
export async function testConnection(
  { network, connectivity }: Pick<CoreServices, 'network' | 'connectivity'>,
  target: ConnectionTarget,
  getCredential: (driver: MinerDriver) => Promise<Credential | null>,
): Promise<ConnectionResult> {
  await connectivity.requestLocalNetworkAccess();
  const networkProblem = selectNetworkProblem(connectivity.store.getState());
  if (networkProblem) return { problem: networkProblem };

  const detectionTarget = { ...target, priority: 'control' as const };
  try {
    const detected = await detectDevice(network, detectionTarget);
    const credential = await getCredential(detected.driver);
    const device = await inspectDevice(network, detectionTarget, detected, credential);
    return { device, hasOfferedCredential: credential !== null };
  } catch (error) {
    if (!isMinerError(error)) throw error;
    return { problem: error.kind === 'invalid_reply' ? 'not_a_miner' : 'no_reply' };
  }
}
