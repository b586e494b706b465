import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { findGaps } from '../../components/chart/plotGeometry';
import type { FleetChartData } from '../../hooks/useChartData';
import { useLayout } from '../../hooks/useLayout';
import { clampNumber } from '../../utils/numbers';
import { FleetHashrateCard } from './FleetHashrateCard';
import { FleetTemperatureCard } from './FleetTemperatureCard';

/** What the header, the selector, the cards' text and the notes take from the window's height. */
const RESERVED_HEIGHT = { stacked: 520, sideBySide: 250 };
const MIN_CHART_HEIGHT = 140;
const MAX_CHART_HEIGHT = 420;

/** Both charts with one shared cursor: stacked, or side by side in landscape. */
export function FleetCharts({ data }: { data: FleetChartData }) {
  const { t } = useTranslation();
  const { width, height } = useLayout();
  const [cursorAt, setCursorAt] = useState<number | null>(null);
  const hasGaps = useMemo(
    () => [...data.hashrates.values()].some((series) => findGaps([series], data.window).length > 0),
    [data],
  );

  const isLandscape = width > height;
  const freeHeight = isLandscape
    ? height - RESERVED_HEIGHT.sideBySide
    : (height - RESERVED_HEIGHT.stacked) / 2;
  const cardProps = {
    data,
    cursorAt,
    onCursorChange: setCursorAt,
    chartHeight: clampNumber(freeHeight, MIN_CHART_HEIGHT, MAX_CHART_HEIGHT),
    className: isLandscape ? 'flex-1' : '',
  };

  return (
    <>
      <View className={`gap-3 ${isLandscape ? 'flex-row' : ''}`}>
        <FleetHashrateCard {...cardProps} />
        <FleetTemperatureCard {...cardProps} />
      </View>
      {hasGaps ? <AppText variant="detail">{t('history.gapNote')}</AppText> : null}
    </>
  );
}
