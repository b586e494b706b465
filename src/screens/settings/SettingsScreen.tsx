import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ValueRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { BackgroundSection } from '../../components/settings/BackgroundSection';
import { ElectricitySection } from '../../components/settings/ElectricitySection';
import { GeneralSection } from '../../components/settings/GeneralSection';
import { MonitoringSection } from '../../components/settings/MonitoringSection';
import { NetworkFiguresSection } from '../../components/settings/NetworkFiguresSection';
import { SyncSection } from '../../components/settings/SyncSection';
import { usePlatform } from '../../hooks/usePlatform';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { device } = usePlatform();

  return (
    <Screen title={t('settings.title')} body="form">
      <ElectricitySection />
      <MonitoringSection />
      <NetworkFiguresSection />
      <GeneralSection />
      <BackgroundSection />
      <SyncSection />
      <Card heading={t('settings.about')}>
        <ValueRow label={t('settings.version')} value={device.appVersion} />
        <ValueRow label={t('settings.privacy')} description={t('settings.privacyText')} />
      </Card>
    </Screen>
  );
}
