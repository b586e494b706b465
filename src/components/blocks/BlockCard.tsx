import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { BlockEvent } from '../../domain/alerts/alert';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useMiner } from '../../hooks/useStores';
import { formatBlockHeight } from '../../i18n/alertText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MetricGrid } from '../MetricGrid';

function BlockMetrics({ event: { height, difficulty, foundAt } }: { event: BlockEvent }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isRecent = useCurrentTime(MINUTE_MS) - foundAt < DAY_MS;
  const formatTime = isRecent ? formatter.formatClockTime : formatter.formatDate;
  return (
    <MetricGrid
      metrics={[
        { label: t('blocks.height'), value: formatBlockHeight(height, formatter) },
        { label: t('blocks.difficulty'), value: formatter.formatShare(difficulty) },
        { label: t('blocks.foundAt'), value: formatTime(foundAt) },
      ]}
    />
  );
}

/** Renders nothing unless the miner has an unacknowledged block. */
export function BlockCard({ minerId }: { minerId: string }) {
  const { t } = useTranslation();
  const { blocks } = useServices();
  const reportSave = useSaveReporter();
  const { hasStackedRows } = useLayout();
  const miner = useMiner(minerId);
  const event = useStore(blocks.store, ({ events }) => events.get(minerId));
  if (!event || !miner) return null;

  return (
    <Card surface="gold" testID="block-card">
      <View
        className={`px-3.5 ${hasStackedRows ? 'pb-3 pt-1' : 'flex-row items-center gap-2.5 py-1'}`}
      >
        <View className={`flex-row items-center gap-2.5 ${hasStackedRows ? '' : 'flex-1'}`}>
          <Icon name="cube" size={18} tone="gold" />
          <AppText variant="title" tone="gold" role="heading" className="flex-1 py-2">
            {t('blocks.reported', { name: miner.name, count: event.blockCount })}
          </AppText>
        </View>
        <Button
          label={t('blocks.acknowledge')}
          variant="gold"
          size="small"
          onPress={() => reportSave(blocks.acknowledgeBlocks(event))}
        />
      </View>
      <BlockMetrics event={event} />
    </Card>
  );
}
