import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FleetTotals } from '../../domain/fleetTotals';
import { ALGORITHM_NAMES } from '../../domain/miner';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';
import { BigNumber } from '../BigNumber';
import type { Tone } from '../tones';

interface TotalsHeadlineProps {
  totals: FleetTotals;
  tone: Tone;
  accessory?: ReactNode;
  /** For reading from across a room. */
  isLarge?: boolean;
}

/** The leading algorithm's hashrate, with the other algorithms and the efficiency below it. */
export function TotalsHeadline({ totals, tone, accessory, isLarge = false }: TotalsHeadlineProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const figureVariant = isLarge ? 'unit' : 'detail';
  const [leader, ...others] = totals.algorithms;
  const figures = others.map(({ coin, hashrateHs }) => ({
    label: ALGORITHM_NAMES[coin],
    value: formatter.formatRate(hashrateHs, coin),
  }));
  if (leader?.efficiencyJPerH) {
    const { efficiencyJPerH, coin, isEfficiencyEstimated } = leader;
    const value = formatter.formatEfficiency(efficiencyJPerH, 1, coin, isEfficiencyEstimated);
    figures.push({ label: t('fleet.totals.efficiency'), value });
  }

  return (
    <View>
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="label" className="shrink">
          {leader
            ? t('fleet.totals.algorithmHashrate', { algorithm: ALGORITHM_NAMES[leader.coin] })
            : t('fleet.totals.hashrate')}
        </AppText>
        {accessory}
      </View>
      <BigNumber
        {...formatter.splitRate(leader?.hashrateHs, leader?.coin ?? null)}
        size={isLarge ? 'giant' : 'hero'}
        tone={tone}
      />
      <View className="flex-row flex-wrap gap-x-5 gap-y-0.5">
        {figures.map(({ label, value }) => (
          <AppText key={label} variant={figureVariant}>
            {`${label} `}
            <AppText variant={figureVariant} tone={tone}>
              {value}
            </AppText>
          </AppText>
        ))}
      </View>
    </View>
  );
}
