import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { AlertMarker } from '../../domain/alerts/alert';
import { AppText } from '../AppText';
import { buildMarkerShape, MARKER_SIZE } from '../chart/ChartMarkers';
import { groupAlertMarkers } from './alertMarkerGroups';

/** Names the marks on a chart's time axis. Renders nothing without any. */
export function AlertLegend({ markers }: { markers: readonly AlertMarker[] }) {
  const { t } = useTranslation();
  if (markers.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
      <AppText variant="label">{t('history.alertLegend')}</AppText>
      {groupAlertMarkers(markers).map(({ kind, color }) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <Svg {...MARKER_SIZE}>
            <Path d={buildMarkerShape(MARKER_SIZE.width / 2)} fill={color} />
          </Svg>
          <AppText variant="detail">{t(`alerts.kinds.${kind}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
