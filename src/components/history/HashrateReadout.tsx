import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryWindow } from '../../domain/history/ranges';
import { calculateMean, type Series } from '../../domain/history/series';
import type { Coin } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import type { Quantity } from '../../i18n/formatter';
import { AppText } from '../AppText';
import { BigNumber } from '../BigNumber';
import { getTimeFormat } from '../chart/axes';
import { findPointAt } from '../chart/cursor';

interface HashrateReadoutProps {
  /** Shown while no chart is being dragged. */
  liveValue: Quantity;
  isStale: boolean;
  coin: Coin | null;
  /** Null while it loads. */
  chart: { window: HistoryWindow; hashrate: Series } | null;
  cursorAt: number | null;
  expectedHashrateHs?: number | null;
}

function FigureText({ label, value, isStale }: { label: string; value: string; isStale: boolean }) {
  return (
    <AppText variant="detail">
      {`${label} `}
      <AppText variant="detail" tone={isStale ? 'secondary' : 'strong'}>
        {value}
      </AppText>
    </AppText>
  );
}

/** The live hashrate with the range's figures, or the value under the cursor with its time. */
export function HashrateReadout(props: HashrateReadoutProps) {
  const { liveValue, isStale, coin, chart, cursorAt, expectedHashrateHs = null } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatFigure(hashrateHs: number | null): string {
    const { value, unit } = formatter.splitRate(hashrateHs, coin);
    return unit === liveValue.unit ? value : formatter.formatRate(hashrateHs, coin);
  }

  const isDragging = chart !== null && cursorAt !== null;
  const point = isDragging ? findPointAt(chart.hashrate, cursorAt, chart.window) : null;
  const quantity = isDragging ? formatter.splitRate(point?.value, coin) : liveValue;

  return (
    <View>
      <BigNumber {...quantity} tone={(isDragging ? point : !isStale) ? 'strong' : 'secondary'} />
      <View className="min-h-4 justify-center">
        {/* Hidden and not removed: a change of height would move the chart under the finger. */}
        {chart ? (
          <View className={`flex-row flex-wrap gap-x-5 gap-y-0.5 ${isDragging ? 'opacity-0' : ''}`}>
            <FigureText
              label={t('history.average', { range: t(`history.ranges.${chart.window.rangeId}`) })}
              value={formatFigure(calculateMean(chart.hashrate, chart.window))}
              isStale={isStale}
            />
            {expectedHashrateHs === null ? null : (
              <FigureText
                label={t('history.expected')}
                value={formatFigure(expectedHashrateHs)}
                isStale={isStale}
              />
            )}
          </View>
        ) : null}
        {isDragging ? (
          <View className="absolute top-0 flex-row gap-x-3">
            <AppText variant="detail" tone="strong">
              {getTimeFormat(formatter, chart.window.rangeId, 'cursor')(point?.at ?? cursorAt)}
            </AppText>
            {point ? null : <AppText variant="detail">{t('history.noReadingAtCursor')}</AppText>}
          </View>
        ) : null}
      </View>
    </View>
  );
}
