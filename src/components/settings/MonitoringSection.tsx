import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { POLL_INTERVAL_RANGE_S } from '../../domain/settings';
import { useNumberReader } from '../../hooks/useNumberReader';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { Card, CardBody } from '../Card';
import { NavigationRow } from '../Rows';
import { SettingField } from '../SettingField';

export function MonitoringSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readNumber = useNumberReader();
  const { updateSettings } = useServices().settings;
  const pollS = useSetting('pollS');
  const isAutoRecoveryEnabled = useSetting('isAutoRecoveryEnabled');

  async function savePollInterval(text: string) {
    const input = readNumber(text, { ...POLL_INTERVAL_RANGE_S, isInteger: true });
    if ('error' in input) return input.error;
    await updateSettings({ pollS: input.value });
    return null;
  }

  return (
    <Card heading={t('settings.monitoring')}>
      <CardBody>
        <SettingField
          label={t('settings.pollInterval')}
          value={String(pollS)}
          suffix={t('settings.seconds')}
          keyboardType="number-pad"
          onCommit={savePollInterval}
        />
      </CardBody>
      <NavigationRow
        label={t('settings.thresholds')}
        onPress={() => navigation.navigate('Thresholds')}
      />
      <NavigationRow
        label={t('settings.recovery')}
        value={t(isAutoRecoveryEnabled ? 'common.on' : 'common.off')}
        onPress={() => navigation.navigate('Recovery')}
      />
      <NavigationRow
        label={t('settings.alwaysOn')}
        description={t('settings.alwaysOnText')}
        onPress={() => navigation.navigate('AlwaysOn')}
      />
    </Card>
  );
}
