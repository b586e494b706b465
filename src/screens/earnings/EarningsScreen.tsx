import { useTranslation } from 'react-i18next';

import { EarningsList } from '../../components/earnings/EarningsList';
import { NoMinersState } from '../../components/fleet/NoMinersState';
import { Screen } from '../../components/Screen';
import { TabHeaderActions } from '../../components/TabHeaderActions';
import { useFleet } from '../../hooks/useStores';

export function EarningsScreen() {
  const { t } = useTranslation();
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
        <NoMinersState
          icon="cube-outline"
          title={t('earnings.empty.title')}
          message={t('earnings.empty.message')}
        />
      )}
    </Screen>
  );
}
