import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import * as repository from '../../db/alertRepository';
import type { Transaction } from '../../db/database';
import { defineStoredValue } from '../../db/storedValueRepository';
import type { Alert, AlertKind } from '../../domain/alerts/alert';
import { MINER_TYPES, type MinerType } from '../../domain/miner';
import type { AlertStoreState } from '../../store/alertStores';
import { onMinerIdRemoved } from '../../store/fleetStore';
import type { CoreServices } from '../createCoreServices';
import { buildAlertCsv } from './alertCsv';

const storedLastReadId = defineStoredValue('lastReadAlertId', z.number());

/** Few enough that one type's history does not push the next type out of reach. */
export const FIRST_PAGE_ROW_COUNTS: Record<MinerType, number> = {
  axeos: 15,
  json_asic: 15,
  cgminer: 15,
};

export interface AlertSection {
  minerType: MinerType;
  /** Includes the alerts beyond those that were read. */
  alertCount: number;
  alerts: Alert[];
}

export type AlertHistory = Awaited<ReturnType<typeof createAlertHistory>>;

export async function createAlertHistory({ database, platform, miners, locale }: CoreServices) {
  let lastReadId = (await storedLastReadId.readValue(database)) ?? 0;
  const initialUnreadCount = await repository.readUnreadCount(database, lastReadId);
  const store = createStore<AlertStoreState>(() => ({
    unreadCount: initialUnreadCount,
    revision: 0,
  }));

  function publishChange(unreadCount = store.getState().unreadCount): void {
    store.setState(({ revision }) => ({ unreadCount, revision: revision + 1 }));
  }
  onMinerIdRemoved(miners.store, publishChange);

  return {
    store,
    getLastReadId: () => lastReadId,
    readAlertMarkers: (query: repository.MarkerQuery) =>
      repository.readAlertMarkers(database, query),

    async appendAlerts(transaction: Transaction, alerts: repository.NewAlert[]): Promise<void> {
      if (alerts.length === 0) return;
      await repository.insertAlerts(transaction, alerts);
      const unreadCount = await repository.readUnreadCount(transaction, lastReadId);
      transaction.afterCommit(() => publishChange(unreadCount));
    },

    /** The newest alerts of each miner type that has any. A null `kind` selects every kind. */
    async readSections(kind: AlertKind | null, rowCounts: Record<MinerType, number>) {
      const alertCounts = await repository.readAlertCounts(database, kind);
      const sections: AlertSection[] = [];
      for (const minerType of MINER_TYPES) {
        const alertCount = alertCounts.get(minerType);
        if (!alertCount) continue;
        const query = { minerType, kind, rowCount: rowCounts[minerType] };
        const alerts = await repository.readAlertPage(database, query);
        sections.push({ minerType, alertCount, alerts });
      }
      return sections;
    },

    markAllRead: (): Promise<void> =>
      database.runTransaction(async (transaction) => {
        const lastAlertId = await repository.readLastAlertId(transaction);
        await storedLastReadId.writeValue(transaction, lastAlertId);
        transaction.afterCommit(() => {
          lastReadId = lastAlertId;
          store.setState({ unreadCount: 0 });
        });
      }),

    /** Keeps the rules' state, so an incident that continues raises no new alert. */
    clearHistory: (): Promise<void> =>
      database.runTransaction(async (transaction) => {
        await repository.deleteAllAlerts(transaction);
        transaction.afterCommit(() => publishChange(0));
      }),

    async exportHistory(): Promise<void> {
      const alerts = await repository.readAllAlerts(database);
      const date = new Date(platform.clock.getTimeMs()).toISOString().slice(0, 10);
      await platform.files.shareFile({
        name: `hashhearth-alerts-${date}.csv`,
        mimeType: 'text/csv',
        text: buildAlertCsv(alerts, locale.store.getState()),
      });
    },
  };
}
