import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { runDetached } from '../../utils/runDetached';
import { Banner } from '../Banner';

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { notifications, platform } = useServices();
  const permission = useStore(notifications.store, (state) => state.permission);
  if (permission === null || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? {
          label: t('common.openSystemSettings'),
          onPress: () => platform.device.openSystemSettings(),
        }
      : {
          label: t('alerts.permission.allow'),
          onPress: () => runDetached(notifications.requestPermission()),
        };
  return (
    <Banner
      surface="caution"
      icon="notifications-off-outline"
      title={t('alerts.permission.title')}
      message={t('alerts.permission.message')}
      actions={[action]}
    />
  );
}
