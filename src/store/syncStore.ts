import type { DocumentProblem } from '../domain/sync/fleetDocument';

export type SyncProblem =
  | { kind: 'unreachable' | 'storage_failed' | 'store_full' }
  | { kind: 'unreadable_document'; problem: DocumentProblem }
  | { kind: 'miner_limit'; skippedMinerCount: number };

export interface SyncState {
  isSyncing: boolean;
  /** When the sync store last held all of this installation's records. */
  lastSyncedAt: number | null;
  /** Other installations with a document. Null until the sync store has been read. */
  otherDeviceCount: number | null;
  /** The problems of the last attempt. */
  problems: SyncProblem[];
}
