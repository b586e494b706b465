import type { BlockEvent } from '../domain/alerts/alert';

export interface AlertStoreState {
  unreadCount: number;
  /** Changes whenever the stored history does. */
  revision: number;
}

export interface BlockStoreState {
  /** By miner id: the newest unacknowledged event, with the count of all of them. */
  events: ReadonlyMap<string, BlockEvent>;
  minerIds: ReadonlySet<string>;
}

export function buildBlockState(events: BlockEvent[]): BlockStoreState {
  return {
    events: new Map(events.map((event) => [event.minerId, event])),
    minerIds: new Set(events.map(({ minerId }) => minerId)),
  };
}
