import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMinerView } from '../../hooks/useMinerView';
import { AppText } from '../AppText';
import { MinerSparkline } from '../history/MinerSparkline';
import { formatCoreReadings, joinFigures } from '../miner/minerText';
import { type Surface, SURFACE_CLASSES } from '../tones';
import { useFleetActions } from './fleetActions';
import {
  MinerButton,
  MinerName,
  MinerNextStep,
  MinerNotes,
  SelectionTint,
  StateLabel,
} from './MinerItemParts';
import { SwipeToDelete } from './SwipeToDelete';

/** A longer name needs the sparkline's width to fit two lines. */
const MAX_SPARKLINE_NAME_LENGTH = 28;

interface MinerListItemProps {
  minerId: string;
  surface: Surface;
  /** The rows of a section share one box, whose top and bottom edges these draw. */
  isFirst: boolean;
  isLast: boolean;
}

export const MinerListItem = memo(function MinerListItem({
  minerId,
  surface,
  isFirst,
  isLast,
}: MinerListItemProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isCompact, hasStackedRows } = useLayout();
  const { requestDeletion } = useFleetActions();
  const view = useMinerView(minerId);
  if (!view) return null;

  const hashrate = formatter.splitRate(view.reading?.hashrateHs, view.miner.coin);
  const { temp, power, bestShare, uptime } = formatCoreReadings(view, formatter);
  const hasSparkline = !isCompact && view.miner.name.length <= MAX_SPARKLINE_NAME_LENGTH;
  const edgeClasses = `border-x ${isFirst ? 'border-t' : ''} ${isLast ? 'border-b' : ''}`;

  return (
    <SwipeToDelete onSwipe={() => requestDeletion(minerId)}>
      <View
        testID={`miner-item-${surface}`}
        className={`${edgeClasses} ${SURFACE_CLASSES[surface]}`}
      >
        <SelectionTint minerId={minerId} />
        <MinerButton view={view} className="gap-1 px-3.5 py-3">
          <View className={hasStackedRows ? 'items-start gap-1' : 'flex-row items-center gap-2.5'}>
            <MinerName view={view} className={hasStackedRows ? 'self-stretch' : 'flex-1'} />
            {view.state === 'online' ? (
              <>
                {hasSparkline ? <MinerSparkline minerId={minerId} /> : null}
                <View className="min-w-[80px] flex-row items-baseline justify-end gap-2">
                  <AppText variant="value" tone={view.isStale ? 'secondary' : 'strong'}>
                    {hashrate.value}
                  </AppText>
                  <AppText variant="detail">{hashrate.unit}</AppText>
                </View>
              </>
            ) : (
              <StateLabel view={view} />
            )}
          </View>
          <View className="gap-1 pl-4">
            {view.reading ? (
              <AppText variant="detail">
                {joinFigures([
                  temp,
                  power,
                  t('fleet.item.best', { share: bestShare }),
                  t('fleet.item.uptime', { duration: uptime }),
                ])}
              </AppText>
            ) : null}
            <MinerNotes view={view} />
          </View>
        </MinerButton>
        <MinerNextStep view={view} className="pl-[30px] pr-3.5" />
        {isLast ? null : <View className="h-px bg-divider" />}
      </View>
    </SwipeToDelete>
  );
});
