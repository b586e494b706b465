import type { TFunction } from 'i18next';

import type { HistoryWindow } from '../../domain/history/ranges';
import { calculateMean, findExtent, type Series } from '../../domain/history/series';
import type { Coin, MinerType } from '../../domain/miner';
import type { Formatter } from '../../i18n/formatter';
import { findGaps } from '../chart/plotGeometry';

/** The text that a screen reader says in place of a hashrate line. */
export function describeHashrate(
  chart: { window: HistoryWindow; hashrate: Series; alertCount?: number },
  coin: Coin | null,
  t: TFunction,
  { formatRate }: Formatter,
): string {
  const { window, hashrate, alertCount = 0 } = chart;
  const extent = findExtent(hashrate);
  if (!extent) return t('history.noHashrate');
  const gapCount = findGaps([hashrate], window).length;
  const sentences = [
    t('history.summary.hashrate', {
      range: t(`history.rangeNames.${window.rangeId}`),
      min: formatRate(extent.min, coin),
      max: formatRate(extent.max, coin),
      mean: formatRate(calculateMean(hashrate, window), coin),
    }),
    gapCount > 0 && t('history.summary.gaps', { count: gapCount }),
    alertCount > 0 && t('history.summary.alerts', { count: alertCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeTemperatures(
  window: HistoryWindow,
  temperatures: ReadonlyMap<MinerType, Series>,
  t: TFunction,
  { formatTemp }: Formatter,
): string {
  const typeSentences = [...temperatures].flatMap(([type, series]) => {
    const extent = findExtent(series);
    if (!extent) return [];
    return t('history.summary.type', {
      type: t(`common.minerTypes.${type}`),
      min: formatTemp(extent.min),
      max: formatTemp(extent.max),
    });
  });
  const range = t(`history.rangeNames.${window.rangeId}`);
  return [t('history.summary.temperature', { range }), ...typeSentences].join(' ');
}
