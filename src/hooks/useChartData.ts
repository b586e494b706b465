import { useCallback } from 'react';

import type { RangeId } from '../domain/history/ranges';
import { useHistoryQuery } from './useHistoryQuery';
import { useServices } from './useServices';

export type FleetChartData = NonNullable<ReturnType<typeof useFleetChartData>['result']>;

export function useFleetChartData(rangeId: RangeId) {
  const { history, alerts } = useServices();
  return useHistoryQuery(
    useCallback(async () => {
      const result = await history.readFleetHistory(rangeId);
      const { fromAt, toAt } = result.window;
      return { ...result, alertMarkers: await alerts.readAlertMarkers({ fromAt, toAt }) };
    }, [history, alerts, rangeId]),
  );
}

export function useMinerChartData(minerId: string, rangeId: RangeId) {
  const { history, alerts } = useServices();
  return useHistoryQuery(
    useCallback(async () => {
      const result = await history.readMinerHashrate(minerId, rangeId);
      const { fromAt, toAt } = result.window;
      const alertMarkers = await alerts.readAlertMarkers({ fromAt, toAt, minerId });
      return { ...result, minerId, alertMarkers };
    }, [history, alerts, minerId, rangeId]),
  );
}
