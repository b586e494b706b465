import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import type { HostProgress, ScanState } from '../../store/scanStore';
import { AppText } from '../AppText';

const CELL_PITCH = 10;
const CELL_SIZE = 8;
const CELL_STYLES: { value: HostProgress; fill: string; fillOpacity: number }[] = [
  { value: 'waiting', fill: colors.strong, fillOpacity: 0.05 },
  { value: 'empty', fill: colors.strong, fillOpacity: 0.2 },
  { value: 'probing', fill: colors.secondary, fillOpacity: 1 },
  { value: 'found', fill: colors.online, fillOpacity: 1 },
];

function buildCellPath(progress: HostProgress[], value: HostProgress, columnCount: number): string {
  return progress
    .map((hostProgress, index) => {
      if (hostProgress !== value) return '';
      const x = (index % columnCount) * CELL_PITCH;
      const y = Math.floor(index / columnCount) * CELL_PITCH;
      return `M${x} ${y}h${CELL_SIZE}v${CELL_SIZE}h-${CELL_SIZE}z`;
    })
    .join('');
}

/** One square per address of the subnet. */
export function ScanProgressCard({ scanState }: { scanState: ScanState }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { phase, isSlowScan, progress } = scanState;
  if (phase === 'idle') return null;

  const doneCount = progress.filter((value) => value === 'empty' || value === 'found').length;
  const done = formatter.formatInteger(doneCount);
  const total = formatter.formatInteger(progress.length);
  const columnCount = progress.length > 256 ? 64 : 32;
  const gap = CELL_PITCH - CELL_SIZE;
  const width = columnCount * CELL_PITCH - gap;
  const height = Math.ceil(progress.length / columnCount) * CELL_PITCH - gap;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('scan.progress', { done, total })}
      className="gap-2.5 border border-outline bg-panel px-3.5 py-3"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">
          {t(`scan.phases.${phase === 'scanning' && isSlowScan ? 'slowScanning' : phase}`)}
        </AppText>
        <AppText variant="detail" tone="strong">{`${done} / ${total}`}</AppText>
      </View>
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {CELL_STYLES.map(({ value, ...style }) => (
            <Path key={value} d={buildCellPath(progress, value, columnCount)} {...style} />
          ))}
        </Svg>
      </View>
    </View>
  );
}
