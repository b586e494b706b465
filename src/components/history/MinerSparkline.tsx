import { memo } from 'react';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { HISTORY_RANGES } from '../../domain/history/ranges';
import { SPARKLINE_RANGE_ID } from '../../domain/history/sparkline';
import { useFocusedStore } from '../../hooks/useFocusedSubscription';
import { useServices } from '../../hooks/useServices';
import { selectSparkline } from '../../store/historyStore';
import { TrendLine } from '../chart/TrendLine';

const SIZE = { width: 56, height: 20 };

/** The miner's last hour, from memory. Decorative: its row states the hashrate. */
export const MinerSparkline = memo(function MinerSparkline({ minerId }: { minerId: string }) {
  const series = useFocusedStore(useServices().history.store, (state) =>
    selectSparkline(state, minerId),
  );
  return (
    <View aria-hidden style={SIZE}>
      <TrendLine
        {...SIZE}
        series={series}
        maxGapMs={HISTORY_RANGES[SPARKLINE_RANGE_ID].maxGapMs}
        color={colors.secondary}
      />
    </View>
  );
});
