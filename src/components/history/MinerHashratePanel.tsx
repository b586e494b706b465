import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEffectiveHashrateHs } from '../../domain/fleetTotals';
import type { RangeId } from '../../domain/history/ranges';
import { useMinerChartData } from '../../hooks/useChartData';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useMinerView } from '../../hooks/useMinerView';
import { TextButton } from '../TextButton';
import { ChartPlaceholder } from './ChartPlaceholder';
import { HashrateHistory } from './HashrateHistory';
import { HashrateReadout } from './HashrateReadout';
import { RangeSelector } from './RangeSelector';

const MINER_RANGE_IDS = ['1h', '24h', '7d', '30d', '1y'] as const;
const CHART_HEIGHT = 132;
/** From this width, the range selector fits beside the status line. */
const MIN_INLINE_WIDTH = 460;

interface MinerHashratePanelProps {
  minerId: string;
  statusLine: ReactNode;
}

/** The top of Miner Detail's hero card. */
export function MinerHashratePanel({ minerId, statusLine }: MinerHashratePanelProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fontScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const [rangeId, setRangeId] = useState<RangeId>('1h');
  const [cursorAt, setCursorAt] = useState<number | null>(null);
  const view = useMinerView(minerId);
  const { result, hasFailed, retryQuery } = useMinerChartData(minerId, rangeId);
  if (!view) return null;

  const { miner, status } = view;
  const chart = result?.minerId === minerId ? result : null;
  const isStale = view.isStale || status.state === 'offline';
  const liveValue =
    status.state === 'paused'
      ? { value: t('common.states.paused'), unit: '' }
      : formatter.splitRate(view.reading && getEffectiveHashrateHs(status), miner.coin);
  const isSelectorInline = width / fontScale >= MIN_INLINE_WIDTH;
  const rangeSelector = (
    <RangeSelector rangeIds={MINER_RANGE_IDS} value={rangeId} onChange={setRangeId} />
  );

  return (
    <View className="gap-3 px-3.5 py-3.5" onLayout={handleLayout}>
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-3">
          {statusLine}
          {isSelectorInline ? rangeSelector : null}
        </View>
        <HashrateReadout
          liveValue={liveValue}
          isStale={isStale}
          coin={miner.coin}
          chart={chart}
          cursorAt={cursorAt}
          expectedHashrateHs={status.reading?.expectedHashrateHs}
        />
      </View>
      {chart ? (
        <HashrateHistory
          window={chart.window}
          hashrate={chart.hashrate}
          alertMarkers={chart.alertMarkers}
          coin={miner.coin}
          height={CHART_HEIGHT}
          isStale={isStale}
          cursorAt={cursorAt}
          onCursorChange={setCursorAt}
        />
      ) : (
        <ChartPlaceholder
          height={CHART_HEIGHT}
          message={t(hasFailed ? 'history.error.title' : 'common.loading')}
          action={
            hasFailed && (
              <TextButton variant="link" label={t('common.retry')} onPress={retryQuery} />
            )
          }
        />
      )}
      {isSelectorInline ? null : rangeSelector}
    </View>
  );
}
