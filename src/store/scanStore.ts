import type { InspectedDevice } from '../api/inspection';

export type HostProgress = 'waiting' | 'probing' | 'empty' | 'found';

export interface ScanState {
  phase: 'idle' | 'scanning' | 'stopped' | 'finished';
  isSlowScan: boolean;
  /** The subnet's hosts in ascending order, and the progress of each at the same index. */
  hosts: string[];
  progress: HostProgress[];
  /** In the order in which they were found. */
  devices: InspectedDevice[];
}

export const IDLE_SCAN: ScanState = {
  phase: 'idle',
  isSlowScan: false,
  hosts: [],
  progress: [],
  devices: [],
};
