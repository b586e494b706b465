import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MinerType } from '../../domain/miner';
import { EMPTY_OVERRIDE, type DeviceOverride } from '../../domain/thresholds';
import { useFleet, useRules } from '../../hooks/useStores';
import { Card } from '../Card';
import { joinDetails } from '../miner/minerText';
import { OptionSheet } from '../OptionSheet';
import { NavigationRow } from '../Rows';
import { LIMIT_NAMES, SWITCH_NAMES, useLimitFormatter } from './LimitField';

/** The miners of one type that have limits of their own. Renders nothing without miners. */
export function OverrideListCard({ minerType }: { minerType: MinerType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatLimit = useLimitFormatter();
  const fleet = useFleet((state) => state.miners);
  const overrides = useRules((state) => state.overrides);
  const [isChoosingMiner, setIsChoosingMiner] = useState(false);

  function summarizeOverride(override: DeviceOverride): string {
    const limits = LIMIT_NAMES.flatMap((name) =>
      override[name] === null ? [] : formatLimit(name, override[name]),
    );
    const switches = SWITCH_NAMES.flatMap((name) =>
      override[name] === null ? [] : t(`thresholds.${name}.${override[name] ? 'on' : 'off'}`),
    );
    return joinDetails([...limits, ...switches]);
  }

  const entries = [...fleet.values()]
    .filter(({ type }) => type === minerType)
    .sort((first, second) => first.name.localeCompare(second.name))
    .map((miner) => ({
      miner,
      summary: summarizeOverride(overrides.get(miner.id) ?? EMPTY_OVERRIDE),
    }));
  if (entries.length === 0) return null;
  const withoutOverride = entries.filter(({ summary }) => summary === '');
  const openMiner = (minerId: string) => navigation.navigate('MinerThresholds', { minerId });

  return (
    <>
      <Card heading={t('thresholds.overrides.heading')}>
        {entries
          .filter(({ summary }) => summary !== '')
          .map(({ miner, summary }) => (
            <NavigationRow
              key={miner.id}
              label={miner.name}
              value={summary}
              onPress={() => openMiner(miner.id)}
            />
          ))}
        {withoutOverride.length > 0 ? (
          <NavigationRow
            icon="add"
            label={t('thresholds.overrides.add')}
            trailingIcon={null}
            onPress={() => setIsChoosingMiner(true)}
          />
        ) : null}
      </Card>
      <OptionSheet
        isVisible={isChoosingMiner}
        title={t('thresholds.overrides.add')}
        options={withoutOverride.map(({ miner }) => ({
          value: miner.id,
          label: miner.name,
          detail: miner.host,
        }))}
        value={null}
        onSelect={openMiner}
        onClose={() => setIsChoosingMiner(false)}
      />
    </>
  );
}
