import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { Screen } from '../../components/Screen';
import { TabHeaderActions } from '../../components/TabHeaderActions';

export function EmptyFleet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen kind="tab" title={t('fleet.tabs.Fleet')} actions={<TabHeaderActions />}>
      <FleetNotices />
      <EmptyState
        icon="hardware-chip-outline"
        title={t('fleet.empty.title')}
        message={t('fleet.empty.message')}
        actions={[
          {
            label: t('fleet.scan'),
            icon: 'scan-outline',
            onPress: () => navigation.navigate('Scan'),
          },
          { label: t('fleet.addManually'), onPress: () => navigation.navigate('MinerForm') },
        ]}
      />
    </Screen>
  );
}
