import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { logError } from '../../utils/runDetached';

const EXPLANATIONS = [
  { key: 'privacy', icon: 'lock-closed-outline' },
  { key: 'network', icon: 'wifi' },
  { key: 'notifications', icon: 'notifications-outline' },
] as const satisfies { key: string; icon: IconName }[];

type NextRoute = 'Scan' | 'MinerForm';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { connectivity, notifications } = useServices();
  const [pendingRoute, setPendingRoute] = useState<NextRoute | null>(null);

  async function requestPermissionsAndOpen(route: NextRoute) {
    setPendingRoute(route);
    await notifications.requestPermission().catch(logError);
    await connectivity.requestLocalNetworkAccess().catch(logError);
    setPendingRoute(null);
    navigation.navigate(route);
  }

  const footer = (
    <>
      <Button
        label={t('onboarding.scanNetwork')}
        icon="scan-outline"
        isLoading={pendingRoute === 'Scan'}
        isDisabled={pendingRoute === 'MinerForm'}
        onPress={() => void requestPermissionsAndOpen('Scan')}
      />
      <Button
        label={t('onboarding.addManually')}
        variant="secondary"
        isLoading={pendingRoute === 'MinerForm'}
        isDisabled={pendingRoute === 'Scan'}
        onPress={() => void requestPermissionsAndOpen('MinerForm')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <View className="items-end">
        <TextButton label={t('onboarding.notNow')} onPress={() => navigation.replace('Tabs')} />
      </View>
      <Logo size={62} />
      <AppText variant="label" className="mt-2">
        {t('common.appName')}
      </AppText>
      <AppText variant="display" role="heading" className="mb-3">
        {t('onboarding.headline')}
      </AppText>
      <Card>
        {EXPLANATIONS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3.5 p-3.5">
            <Icon name={icon} size={22} tone="strong" />
            <View className="flex-1">
              <AppText variant="title">{t(`onboarding.${key}Title`)}</AppText>
              <AppText variant="note">{t(`onboarding.${key}Text`)}</AppText>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
