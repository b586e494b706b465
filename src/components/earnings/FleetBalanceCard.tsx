import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateNetUsd, isUsdLabel } from '../../domain/earnings/estimates';
import { calculateDailyCost } from '../../domain/fleetTotals';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFocusedStore } from '../../hooks/useFocusedSubscription';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useFleet, useNetworkProblem, useSetting } from '../../hooks/useStores';
import { selectEarningsGroups, sumPayoutUsd } from '../../store/earningsStore';
import { selectFleetTotals } from '../../store/fleetStore';
import { AppText } from '../AppText';
import { BigNumber } from '../BigNumber';
import { Card } from '../Card';
import { MetricGrid, type Metric } from '../MetricGrid';
import { NavigationRow } from '../Rows';
import { formatNet } from './earningsText';
import { NoteRow } from './FigureRows';

const DAYS_PER_MONTH = 30;

/** The fleet's pool payouts against the cost of all its miners, or the cost alone. */
export function FleetBalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { power, unknownPowerCount, minerCount } = useFleet(selectFleetTotals);
  const groups = useFleet(selectEarningsGroups);
  const figures = useFocusedStore(useServices().earnings.store, (state) => state);
  const kwhRate = useSetting('kwhRate');
  const currency = useSetting('currency');
  const isStale = useNetworkProblem() !== null;

  const hasPoolMiners = groups.some(({ mode }) => mode === 'pool');
  const hasSoloMiners = groups.some(({ mode }) => mode === 'solo');
  const estimatedCount = groups.reduce((count, { totals }) => count + totals.minerCount, 0);
  const payoutUsd = sumPayoutUsd(groups, figures, useCurrentTime());
  const dailyCost = calculateDailyCost(power?.powerW ?? null, kwhRate);
  const netUsd = calculateNetUsd(payoutUsd, dailyCost, currency);
  const monthlyCost = dailyCost === null ? null : dailyCost * DAYS_PER_MONTH;

  const metrics: Metric[] = [
    ...(hasPoolMiners
      ? [
          { label: t('earnings.payout.payout'), value: formatter.formatMoney(payoutUsd, 'USD') },
          { label: t('earnings.payout.cost'), value: formatter.formatMoney(dailyCost) },
        ]
      : [{ label: t('earnings.balance.monthlyCost'), value: formatter.formatMoney(monthlyCost) }]),
    {
      label: t('earnings.balance.power'),
      value: formatter.formatWatts(power?.powerW, power?.isEstimated),
    },
  ];
  const notes = [
    unknownPowerCount > 0 && t('fleet.totals.unknownPower', { count: unknownPowerCount }),
    netUsd !== null && hasSoloMiners && t('earnings.balance.soloNote'),
    hasPoolMiners && !isUsdLabel(currency) && t('earnings.balance.currencyNote', { currency }),
    estimatedCount < minerCount && t('earnings.otherCoin'),
  ].filter((note) => note !== false);

  return (
    <Card testID="fleet-balance">
      <View className="gap-0.5 px-3.5 pb-2 pt-3.5">
        <AppText variant="label" role="heading">
          {t(netUsd === null ? 'earnings.balance.costHeading' : 'earnings.balance.netHeading')}
        </AppText>
        <BigNumber
          size="hero"
          value={netUsd === null ? formatter.formatMoney(dailyCost) : formatNet(netUsd, formatter)}
          unit={t('earnings.balance.unit')}
          tone={isStale ? 'secondary' : 'strong'}
        />
      </View>
      <MetricGrid
        metrics={metrics.map((metric) => ({ ...metric, tone: isStale ? 'secondary' : 'body' }))}
      />
      {notes.length > 0 ? <NoteRow text={notes.join('\n')} /> : null}
      {kwhRate === null ? (
        <NavigationRow
          icon="flash-outline"
          label={t('fleet.totals.setRate')}
          onPress={() => navigation.navigate('Settings')}
        />
      ) : null}
    </Card>
  );
}
