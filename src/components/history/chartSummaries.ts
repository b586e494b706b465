import type { TFunction } from 'i18next';

import type { HistoryWindow } from '../../domain/history/ranges';
import { summarizeSeries, type Series } from '../../domain/history/series';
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
  const summary = summarizeSeries(hashrate);
  if (!summary) return t('history.noHashrate');
  const gapCount = findGaps([hashrate], window).length;
  const sentences = [
    t('history.summary.hashrate', {
      range: t(`history.rangeNames.${window.rangeId}`),
      min: formatRate(summary.min, coin),
      max: formatRate(summary.max, coin),
      mean: formatRate(summary.mean, coin),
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
    const summary = summarizeSeries(series);
    if (!summary) return [];
    return t('history.summary.type', {
      type: t(`common.minerTypes.${type}`),
      min: formatTemp(summary.min),
      max: formatTemp(summary.max),
    });
  });
  const range = t(`history.rangeNames.${window.rangeId}`);
  return [t('history.summary.temperature', { range }), ...typeSentences].join(' ');
}
