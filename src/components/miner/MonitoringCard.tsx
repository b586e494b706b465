import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Miner } from '../../domain/miner';
import { EMPTY_OVERRIDE } from '../../domain/thresholds';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useRules } from '../../hooks/useStores';
import { Card } from '../Card';
import { NavigationRow, SwitchRow } from '../Rows';

export function MonitoringCard({ miner }: { miner: Miner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { miners } = useServices();
  const reportSave = useSaveReporter();
  const hasOverride = useRules(({ overrides }) =>
    Object.values(overrides.get(miner.id) ?? EMPTY_OVERRIDE).some((value) => value !== null),
  );

  return (
    <Card>
      <NavigationRow
        label={t('miner.limits.label')}
        value={t(hasOverride ? 'miner.limits.custom' : 'miner.limits.typeDefault')}
        onPress={() => navigation.navigate('MinerThresholds', { minerId: miner.id })}
      />
      <SwitchRow
        label={t('miner.suspend.label')}
        description={t('miner.suspend.description')}
        isOn={miner.isMonitoringSuspended}
        onChange={(isMonitoringSuspended) =>
          reportSave(miners.updateMiner(miner.id, { isMonitoringSuspended }))
        }
      />
    </Card>
  );
}
