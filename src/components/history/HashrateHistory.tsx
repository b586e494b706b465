import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import type { AlertMarker } from '../../domain/alerts/alert';
import type { HistoryWindow } from '../../domain/history/ranges';
import type { Series } from '../../domain/history/series';
import type { Coin } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import { buildHashrateAxis } from '../chart/axes';
import { Chart, type CursorProps } from '../chart/Chart';
import { AlertLegend } from './AlertLegend';
import { groupAlertMarkers } from './alertMarkerGroups';
import { ChartPlaceholder } from './ChartPlaceholder';
import { describeHashrate } from './chartSummaries';

interface HashrateHistoryProps extends CursorProps {
  window: HistoryWindow;
  hashrate: Series;
  alertMarkers: readonly AlertMarker[];
  coin: Coin | null;
  height: number;
  isStale: boolean;
}

/** The hashrate chart of the fleet or of one miner. */
export function HashrateHistory({
  hashrate,
  alertMarkers,
  coin,
  isStale,
  ...chartProps
}: HashrateHistoryProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { window, height } = chartProps;
  const content = useMemo(() => {
    const chart = { window, hashrate, alertCount: alertMarkers.length };
    const color = isStale ? colors.secondary : colors.strong;
    return {
      lines: [{ series: hashrate, color, isFilled: true }],
      axis: buildHashrateAxis(hashrate, coin, formatter),
      markers: groupAlertMarkers(alertMarkers),
      summary: describeHashrate(chart, coin, t, formatter),
    };
  }, [window, hashrate, alertMarkers, coin, isStale, t, formatter]);

  if (hashrate.length === 0) {
    return <ChartPlaceholder height={height} message={t('history.noHashrate')} />;
  }
  return (
    <>
      <Chart {...chartProps} {...content} />
      <AlertLegend markers={alertMarkers} />
    </>
  );
}
