import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AlertKind } from '../domain/alerts/alert';
import type { MinerType } from '../domain/miner';
import { FIRST_PAGE_ROW_COUNTS, type AlertSection } from '../services/alerts/alertHistory';
import { useServices } from './useServices';

const NEXT_PAGE_ROW_COUNT = 100;

/** The newest alerts of each miner type, read again whenever the history changes. */
export function useAlertSections() {
  const { alerts } = useServices();
  const revision = useStore(alerts.store, (state) => state.revision);
  const [query, setQuery] = useState({
    kind: null as AlertKind | null,
    rowCounts: FIRST_PAGE_ROW_COUNTS,
  });
  const [result, setResult] = useState<AlertSection[] | 'loading' | 'failed'>('loading');

  useEffect(() => {
    let isCurrent = true;
    void alerts
      .readSections(query.kind, query.rowCounts)
      .catch(() => 'failed' as const)
      .then((sections) => isCurrent && setResult(sections));
    return () => {
      isCurrent = false;
    };
  }, [alerts, query, revision]);

  return {
    result,
    kind: query.kind,
    selectKind: (kind: AlertKind | null) => setQuery({ kind, rowCounts: FIRST_PAGE_ROW_COUNTS }),
    showOlder: (minerType: MinerType) =>
      setQuery(({ kind, rowCounts }) => ({
        kind,
        rowCounts: { ...rowCounts, [minerType]: rowCounts[minerType] + NEXT_PAGE_ROW_COUNT },
      })),
    retryRead: () => setQuery({ ...query }),
  };
}
