import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, CardBody } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PolicyCard } from '../../components/recovery/PolicyCard';
import { SwitchRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { MINER_TYPES } from '../../domain/miner';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';

const SAFEGUARDS = ['excused', 'protection', 'outage', 'limit', 'alerts'] as const;

export function RecoveryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useServices();
  const reportSave = useSaveReporter();
  const isOptedIn = useSetting('isAutoRecoveryEnabled');
  const openAlwaysOn = () => navigation.navigate('AlwaysOn');

  return (
    <Screen title={t('recovery.title')} body="form" testID="recovery-screen">
      <Card>
        <SwitchRow
          label={t('recovery.optIn.label')}
          description={t('recovery.optIn.description')}
          isOn={isOptedIn}
          onChange={(isOn) => reportSave(settings.updateSettings({ isAutoRecoveryEnabled: isOn }))}
        />
        <CardBody>
          <AppText variant="note">{t('recovery.optIn.perPhone')}</AppText>
        </CardBody>
      </Card>
      <Banner
        icon="time-outline"
        title={t('recovery.foreground.title')}
        message={t('recovery.foreground.message')}
        actions={[{ label: t('recovery.foreground.action'), onPress: openAlwaysOn }]}
      />
      <SectionHeading title={t('recovery.policy.heading')} />
      {isOptedIn ? null : <AppText variant="note">{t('recovery.policy.inactive')}</AppText>}
      {MINER_TYPES.map((type) => (
        <PolicyCard key={type} type={type} />
      ))}
      <Card heading={t('recovery.safeguards.heading')}>
        <CardBody>
          {SAFEGUARDS.map((name) => (
            <View key={name} className="flex-row gap-2.5">
              <Icon name="checkmark" tone="secondary" />
              <AppText variant="note" tone="body" className="flex-1">
                {t(`recovery.safeguards.${name}`)}
              </AppText>
            </View>
          ))}
        </CardBody>
      </Card>
    </Screen>
  );
}
