import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../domain/alerts/alert';
import type { MinerType } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import type { AlertSection } from '../../services/alerts/alertHistory';
import { SectionHeading } from '../SectionHeading';
import { TextButton } from '../TextButton';
import { VirtualCardRow, VirtualList } from '../VirtualList';
import { AlertRow } from './AlertRow';

type ListItem = { key: string } & (
  | { kind: 'heading' | 'showOlder'; section: AlertSection }
  | { kind: 'alert'; alert: Alert; isFirst: boolean; isLast: boolean }
);

function buildItems(section: AlertSection): ListItem[] {
  const { minerType, alerts, alertCount } = section;
  const items: ListItem[] = [{ kind: 'heading', key: `heading-${minerType}`, section }];
  alerts.forEach((alert, index) => {
    const edges = { isFirst: index === 0, isLast: index === alerts.length - 1 };
    items.push({ kind: 'alert', key: String(alert.id), alert, ...edges });
  });
  if (alerts.length < alertCount) {
    items.push({ kind: 'showOlder', key: `showOlder-${minerType}`, section });
  }
  return items;
}

interface AlertListProps {
  sections: AlertSection[];
  /** Alerts with a higher id are marked as new. */
  lastReadId: number;
  header: ReactElement;
  onShowOlder: (minerType: MinerType) => void;
}

export function AlertList({ sections, lastReadId, header, onShowOlder }: AlertListProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();

  function renderItem({ item }: { item: ListItem }) {
    if (item.kind === 'alert') {
      return (
        <VirtualCardRow isFirst={item.isFirst} isLast={item.isLast}>
          <AlertRow alert={item.alert} isUnread={item.alert.id > lastReadId} />
        </VirtualCardRow>
      );
    }
    const { minerType, alerts, alertCount } = item.section;
    return item.kind === 'heading' ? (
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
    <VirtualList items={sections.flatMap(buildItems)} renderItem={renderItem} header={header} />
  );
}
