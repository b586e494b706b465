import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMIT_NAMES, LimitField, SWITCH_NAMES } from '../../components/alerts/LimitField';
import { NotificationPermissionBanner } from '../../components/alerts/NotificationPermissionBanner';
import { OverrideListCard } from '../../components/alerts/OverrideListCard';
import { Card, CardBody } from '../../components/Card';
import { SwitchRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MINER_TYPES } from '../../domain/miner';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useFleet, useRules } from '../../hooks/useStores';

export function ThresholdsScreen() {
  const { t } = useTranslation();
  const { rules } = useServices();
  const reportSave = useSaveReporter();
  const firstOwnedType = useFleet(({ miners }) =>
    MINER_TYPES.find((type) => [...miners.values()].some((miner) => miner.type === type)),
  );
  const [minerType, setMinerType] = useState(firstOwnedType ?? MINER_TYPES[0]);
  const threshold = useRules((state) => state.thresholds[minerType]);

  return (
    <Screen title={t('thresholds.title')} body="form" testID="thresholds-screen">
      <NotificationPermissionBanner />
      <View className="-my-1.5">
        <SegmentedControl
          label={t('thresholds.minerType')}
          options={MINER_TYPES.map((value) => ({ value, label: t(`common.minerTypes.${value}`) }))}
          value={minerType}
          onChange={setMinerType}
        />
      </View>
      {/* The key commits a half-typed value to the type for which it was typed. */}
      <Card key={minerType}>
        {LIMIT_NAMES.map((name) => (
          <CardBody key={name}>
            <LimitField
              name={name}
              value={threshold[name]}
              onSave={(value) => rules.updateThreshold(minerType, { [name]: value })}
            />
          </CardBody>
        ))}
      </Card>
      <Card heading={t('thresholds.events')}>
        {([...SWITCH_NAMES, 'poolChangeAlert'] as const).map((name) => (
          <SwitchRow
            key={name}
            label={t(`thresholds.${name}.label`)}
            description={t(`thresholds.${name}.description`)}
            isOn={threshold[name]}
            onChange={(isOn) => reportSave(rules.updateThreshold(minerType, { [name]: isOn }))}
          />
        ))}
      </Card>
      <OverrideListCard minerType={minerType} />
    </Screen>
  );
}
