import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../constants/theme';
import type { Alert } from '../../domain/alerts/alert';
import type { MinerType } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import type { AlertSection } from '../../services/alerts/alertHistory';
import { SectionHeading } from '../SectionHeading';
import { TextButton } from '../TextButton';
import { AlertRow } from './AlertRow';

const ESTIMATED_ROW_HEIGHT = 68;

type ListItem = { key: string } & (
  | { type: 'heading' | 'showOlder'; section: AlertSection }
  | { type: 'alert'; alert: Alert; isFirst: boolean; isLast: boolean }
);

function buildItems(section: AlertSection): ListItem[] {
  const { minerType, alerts, alertCount } = section;
  const items: ListItem[] = [{ type: 'heading', key: `heading-${minerType}`, section }];
  alerts.forEach((alert, index) => {
    const edges = { isFirst: index === 0, isLast: index === alerts.length - 1 };
    items.push({ type: 'alert', key: String(alert.id), alert, ...edges });
  });
  if (alerts.length < alertCount) {
    items.push({ type: 'showOlder', key: `showOlder-${minerType}`, section });
  }
  return items;
}

interface AlertListProps {
  sections: AlertSection[];
  /** Alerts with a higher id are marked as new. */
  lastReadId: number;
  header: ReactElement;
  emptyState: ReactElement;
  onShowOlder: (minerType: MinerType) => void;
}

export function AlertList({
  sections,
  lastReadId,
  header,
  emptyState,
  onShowOlder,
}: AlertListProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'alert') {
      const edgeClasses = `${item.isFirst ? 'border-t' : ''} ${item.isLast ? 'border-b' : ''}`;
      return (
        <View className={`border-x border-outline bg-panel ${edgeClasses}`}>
          <View className={item.isFirst ? '' : 'border-t border-divider'}>
            <AlertRow alert={item.alert} isUnread={item.alert.id > lastReadId} />
          </View>
        </View>
      );
    }
    const { minerType, alerts, alertCount } = item.section;
    return item.type === 'heading' ? (
      <SectionHeading
        title={t(`common.minerTypes.${minerType}`)}
        accessory={formatInteger(alertCount)}
        className="pb-2 pt-4"
      />
    ) : (
      <TextButton
        label={t('alerts.showOlder', { remaining: formatInteger(alertCount - alerts.length) })}
        variant="detail"
        icon="chevron-down"
        className="border-x border-b border-outline bg-panel"
        onPress={() => onShowOlder(minerType)}
      />
    );
  }

  return (
    <LegendList
      data={sections.flatMap(buildItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ padding: layout.gutter }}
      style={{ flex: 1 }}
    />
  );
}
