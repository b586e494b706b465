import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EarningsList } from '../../components/earnings/EarningsList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeaderActions } from '../../components/TabHeaderActions';
import { useFleet } from '../../hooks/useStores';

export function EarningsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMiners = useFleet((state) => state.miners.size > 0);

  return (
    <Screen
      testID="earnings"
      kind="tab"
      title={t('fleet.tabs.Earnings')}
      actions={<TabHeaderActions />}
      body={hasMiners ? 'bare' : 'scroll'}
    >
      {hasMiners ? (
        <EarningsList />
      ) : (
        <EmptyState
          icon="cube-outline"
          title={t('earnings.empty.title')}
          message={t('earnings.empty.message')}
          actions={[
            {
              label: t('fleet.scan'),
              icon: 'scan-outline',
              onPress: () => navigation.navigate('Scan'),
            },
            { label: t('fleet.addManually'), onPress: () => navigation.navigate('MinerForm') },
          ]}
        />
      )}
    </Screen>
  );
}
