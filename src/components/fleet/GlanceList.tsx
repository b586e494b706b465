import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBlockMinerIds } from '../../hooks/useBlockMinerIds';
import { useFormatter } from '../../hooks/useFormatter';
import { useMinerView } from '../../hooks/useMinerView';
import { useFleet } from '../../hooks/useStores';
import { createSectionSelector } from '../../store/fleetSections';
import { AppText } from '../AppText';
import { formatCoreReadings, getTempTone, getValueTone } from '../miner/minerText';
import { MinerName, StateLabel } from './MinerItemParts';

const ROW_HEIGHTS = { regular: 36, large: 48 };
const MIN_ROW_COUNT = 3;

interface GlanceRowProps {
  minerId: string;
  hasBlock: boolean;
  isLarge: boolean;
}

function GlanceRow({ minerId, hasBlock, isLarge }: GlanceRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const view = useMinerView(minerId);
  if (!view) return null;
  const valueVariant = isLarge ? 'figure' : 'value';
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 py-2">
      <MinerName view={view} variant={isLarge ? 'stackTitle' : 'title'} className="shrink" />
      {hasBlock ? (
        <AppText variant="label" tone="gold">
          {t('fleet.alwaysOn.block')}
        </AppText>
      ) : null}
      {view.state === 'online' ? (
        <View className="flex-row gap-6">
          <AppText variant={valueVariant} tone={getValueTone(view)}>
            {formatter.formatRate(view.reading?.hashrateHs, view.miner.coin)}
          </AppText>
          <AppText variant={valueVariant} tone={getTempTone(view)}>
            {formatCoreReadings(view, formatter).temp}
          </AppText>
        </View>
      ) : (
        <StateLabel view={view} />
      )}
    </View>
  );
}

/** One line per miner in the dashboard's order, so that those needing attention always fit. */
export function GlanceList({ height, isLarge }: { height: number; isLarge: boolean }) {
  const { t } = useTranslation();
  const [selectSections] = useState(() => createSectionSelector('', 'type'));
  const minerIds = useFleet(selectSections).flatMap((section) => section.minerIds);
  const blockMinerIds = useBlockMinerIds();
  const rowHeight = isLarge ? ROW_HEIGHTS.large : ROW_HEIGHTS.regular;
  const maxRowCount = Math.max(MIN_ROW_COUNT, Math.floor(height / rowHeight));
  const hiddenCount = minerIds.length - maxRowCount;
  return (
    <View>
      {minerIds.slice(0, maxRowCount).map((minerId) => (
        <GlanceRow
          key={minerId}
          minerId={minerId}
          isLarge={isLarge}
          hasBlock={blockMinerIds.has(minerId)}
        />
      ))}
      {hiddenCount > 0 ? (
        <AppText variant="detail" className="py-2 pl-4">
          {t('fleet.alwaysOn.more', { count: hiddenCount })}
        </AppText>
      ) : null}
    </View>
  );
}
