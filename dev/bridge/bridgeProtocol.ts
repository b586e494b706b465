import type { HttpMethod, HttpResponseHead } from '../../src/platform/transports';
import type { SimulatedFaults } from '../simulators/simulatedMiner';

export interface SimulatorSummary {
  address: string;
  hostname: string;
  model: string;
  secret: string | null;
  faults: SimulatedFaults;
}

export type SimulatorEvent = 'find_block' | 'best_share' | 'change_worker' | 'change_address';

/** The body of a POST to the bridge. */
export type BridgeRequest =
  | {
      action: 'http';
      host: string;
      port: number;
      method: HttpMethod;
      path: string;
      headers: Record<string, string>;
      body?: string;
    }
  | { action: 'tcp'; host: string; port: number; payload: string }
  | { action: 'list' }
  | { action: 'set_faults'; host: string; faults: Partial<SimulatedFaults> }
  | { action: 'trigger'; host: string; event: SimulatorEvent };

/** `timeout` is answered at once, because a browser allows only six connections to the bridge. */
export type RelayReply =
  { outcome: 'timeout' | 'failed' } | { outcome: 'replied'; head: HttpResponseHead; body: string };

/** The page caches the simulators' addresses, so a new address is unreachable for this long. */
export const ADDRESS_LIST_MAX_AGE_MS = 500;
