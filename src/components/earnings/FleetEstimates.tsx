import { useTranslation } from 'react-i18next';

import { useFleet } from '../../hooks/useStores';
import { selectEarningsGroups } from '../../store/earningsStore';
import { PoolPayoutCard, SoloOddsCard } from './EstimateCards';

/** One card for the solo miners of each coin, and one for its pool miners. */
export function FleetEstimates() {
  const { t } = useTranslation();
  return useFleet(selectEarningsGroups).map(({ coin, mode, hashrateHs, totals }) => {
    const coinName = t(`common.coins.${coin}`);
    const props = { coin, hashrateHs, minerCount: totals.minerCount };
    return mode === 'solo' ? (
      <SoloOddsCard
        key={`${coin}-solo`}
        heading={t('earnings.odds.fleetHeading', { coin: coinName })}
        {...props}
      />
    ) : (
      <PoolPayoutCard
        key={`${coin}-pool`}
        heading={t('earnings.payout.fleetHeading', { coin: coinName })}
        powerW={totals.power?.powerW ?? null}
        {...props}
      />
    );
  });
}
