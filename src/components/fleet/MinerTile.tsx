import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useMinerView } from '../../hooks/useMinerView';
import { AppText } from '../AppText';
import { BigNumber } from '../BigNumber';
import { formatCoreReadings, getTempTone, getValueTone } from '../miner/minerText';
import { SURFACE_CLASSES } from '../tones';
import {
  MinerButton,
  MinerName,
  MinerNextStep,
  MinerNotes,
  SelectionTint,
  StateLabel,
} from './MinerItemParts';

export const MinerTile = memo(function MinerTile({ minerId }: { minerId: string }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const view = useMinerView(minerId);
  if (!view) return null;

  const { miner, reading } = view;
  const core = formatCoreReadings(view, formatter);
  const metrics = [
    { label: t('miner.metrics.temp'), value: core.temp, tone: getTempTone(view) },
    { label: t('miner.metrics.power'), value: core.power },
    { label: t('fleet.item.bestLabel'), value: core.bestShare },
    { label: t('fleet.item.uptimeLabel'), value: core.uptime },
  ];

  return (
    <View className={`grow border ${SURFACE_CLASSES.neutral}`}>
      <SelectionTint minerId={minerId} />
      <MinerButton view={view} className="grow gap-1.5 px-3.5 py-3">
        <View className="gap-0.5">
          <MinerName view={view} />
          <AppText variant="detail" numberOfLines={2}>
            {miner.model ?? miner.host}
          </AppText>
        </View>
        <View className="min-h-9 justify-center">
          {view.state === 'online' ? (
            <BigNumber
              size="figure"
              tone={view.isStale ? 'secondary' : 'strong'}
              {...formatter.splitRate(reading?.hashrateHs, miner.coin)}
            />
          ) : (
            <StateLabel view={view} />
          )}
        </View>
        {reading ? (
          <View className="flex-row flex-wrap gap-y-2 border-t border-divider pt-2.5">
            {metrics.map(({ label, value, tone = getValueTone(view) }) => (
              <View key={label} className="min-w-[50%] pr-1">
                <AppText variant="label">{label}</AppText>
                <AppText variant="detailBold" tone={tone}>
                  {value}
                </AppText>
              </View>
            ))}
          </View>
        ) : null}
        <MinerNotes view={view} />
      </MinerButton>
      <MinerNextStep view={view} className="px-3.5" />
    </View>
  );
});
