import { useTranslation } from 'react-i18next';

import { FleetNotices } from '../../components/fleet/FleetNotices';
import { NoMinersState } from '../../components/fleet/NoMinersState';
import { Screen } from '../../components/Screen';
import { TabHeaderActions } from '../../components/TabHeaderActions';

export function EmptyFleet() {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('fleet.tabs.Fleet')} actions={<TabHeaderActions />}>
      <FleetNotices />
      <NoMinersState
        icon="hardware-chip-outline"
        title={t('fleet.empty.title')}
        message={t('fleet.empty.message')}
      />
    </Screen>
  );
}
