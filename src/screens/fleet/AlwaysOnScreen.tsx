import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { calculateBurnInOffset } from '../../components/fleet/burnInOffset';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { GlanceList } from '../../components/fleet/GlanceList';
import { TotalsHeadline } from '../../components/fleet/TotalsHeadline';
import { useTotalsMetrics } from '../../components/fleet/useTotalsMetrics';
import { IconButton } from '../../components/IconButton';
import { MetricGrid } from '../../components/MetricGrid';
import { Screen } from '../../components/Screen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../hooks/usePlatform';
import { useFleet, useNetworkProblem } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectFleetTotals } from '../../store/fleetStore';

const MIN_TABLET_SIDE = 700;
/** The height that the clock, the totals and the margins take from the list. */
const RESERVED_HEIGHT = { portrait: 440, landscape: 160 };
/** What the larger totals of a tablet add to that. */
const LARGE_TOTALS_HEIGHT = 120;

export function AlwaysOnScreen({ navigation }: ScreenProps<'AlwaysOn'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { display } = usePlatform();
  const { width, height, fontScale } = useLayout();
  const nowMs = useCurrentTime();
  const totals = useFleet(selectFleetTotals);
  const tone = useNetworkProblem() ? 'secondary' : 'body';
  const metrics = useTotalsMetrics(totals, tone);

  useFocusEffect(useCallback(() => display.keepAwake(), [display]));
  useFocusEffect(useCallback(() => display.allowLandscape(), [display]));

  const { x, y } = calculateBurnInOffset(nowMs);
  const isLandscape = width > height;
  const isLarge = Math.min(width, height) / fontScale >= MIN_TABLET_SIDE;
  const reservedHeight = isLandscape
    ? RESERVED_HEIGHT.landscape
    : RESERVED_HEIGHT.portrait + (isLarge ? LARGE_TOTALS_HEIGHT : 0);
  const columnClasses = isLandscape ? 'flex-1' : '';

  return (
    <Screen isFullWidth testID="always-on">
      <StatusBar hidden />
      <View
        className="grow px-1 opacity-90"
        style={{ transform: [{ translateX: x }, { translateY: y }] }}
      >
        <View className="flex-row items-center justify-between">
          <AppText variant="unit">{formatter.formatClockTime(nowMs)}</AppText>
          <IconButton
            icon="close"
            tone="secondary"
            label={t('fleet.alwaysOn.exit')}
            onPress={() => navigation.goBack()}
          />
        </View>
        <View
          className={`w-full grow justify-center self-center pb-4 ${isLandscape ? 'max-w-5xl flex-row items-center gap-12' : 'max-w-readable gap-5'}`}
        >
          <View className={`gap-4 ${columnClasses}`}>
            <FleetNotices />
            <TotalsHeadline totals={totals} tone={tone} isLarge={isLarge} />
            <View className="border border-outline">
              <MetricGrid
                metrics={metrics}
                columnCount={2}
                valueVariant={isLarge ? 'figure' : 'value'}
              />
            </View>
          </View>
          <View className={columnClasses}>
            <GlanceList height={height / fontScale - reservedHeight} isLarge={isLarge} />
          </View>
        </View>
      </View>
    </Screen>
  );
}
