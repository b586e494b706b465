import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import type { Coin } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import { useHistoryQuery } from '../../hooks/useHistoryQuery';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useServices } from '../../hooks/useServices';
import { useNetworkProblem } from '../../hooks/useStores';
import { TrendLine } from '../chart/TrendLine';
import { describeHashrate } from './chartSummaries';

const HEIGHT = 48;

/** The last hour of one algorithm's total, from edge to edge of its parent. */
export const FleetHashrateTrend = memo(function FleetHashrateTrend({ coin }: { coin: Coin }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { history } = useServices();
  const [width, handleLayout] = useMeasuredWidth();
  const isStale = useNetworkProblem() !== null;
  const { result } = useHistoryQuery(
    useCallback(() => history.readFleetHashrate(coin, '1h'), [history, coin]),
  );
  const summary = result ? describeHashrate(result, coin, t, formatter) : t('history.noHashrate');

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={handleLayout}
      style={{ height: HEIGHT }}
    >
      {result && width > 0 ? (
        <View className="absolute">
          <TrendLine
            isDetailed
            series={result.hashrate}
            maxGapMs={result.window.maxGapMs}
            width={width}
            height={HEIGHT}
            color={isStale ? colors.secondary : colors.strong}
          />
        </View>
      ) : null}
    </View>
  );
});
