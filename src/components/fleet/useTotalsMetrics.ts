import { useTranslation } from 'react-i18next';

import { calculateDailyCost, type FleetTotals } from '../../domain/fleetTotals';
import { useFormatter } from '../../hooks/useFormatter';
import { useSetting } from '../../hooks/useStores';
import type { Metric } from '../MetricGrid';
import type { Tone } from '../tones';

/** Online count, power, cost per day and hottest temperature. */
export function useTotalsMetrics(totals: FleetTotals, tone: Tone): Metric[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { power } = totals;
  const dailyCost = calculateDailyCost(power?.powerW ?? null, useSetting('kwhRate'));
  return [
    {
      label: t('fleet.totals.online'),
      value: `${totals.onlineCount}/${totals.minerCount}`,
      tone: totals.attentionCount > 0 ? 'fault' : tone,
    },
    {
      label: t('fleet.totals.power'),
      value: formatter.formatWatts(power?.powerW, power?.isEstimated),
      tone,
    },
    { label: t('fleet.totals.cost'), value: formatter.formatMoney(dailyCost), tone },
    { label: t('fleet.totals.hottest'), value: formatter.formatTemp(totals.hottestTempC), tone },
  ];
}
