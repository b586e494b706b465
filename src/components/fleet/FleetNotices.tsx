import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useNetworkProblem } from '../../hooks/useStores';
import { runDetached } from '../../utils/runDetached';
import { Banner } from '../Banner';

/** Says why readings are not arriving, or not being stored. Renders nothing when they are. */
export function FleetNotices() {
  const { t } = useTranslation();
  const { connectivity, platform, polling } = useServices();
  const networkProblem = useNetworkProblem();
  const hasStorageError = useStore(polling.store, (state) => state.hasStorageError);

  return (
    <>
      {networkProblem === 'no_wifi' ? (
        <Banner
          surface="caution"
          icon="wifi-outline"
          message={t('fleet.network.noWifi')}
          actions={[
            {
              label: t('common.retry'),
              onPress: () => runDetached(connectivity.refreshConnectivity()),
            },
          ]}
        />
      ) : null}
      {networkProblem === 'permission_denied' ? (
        <Banner
          surface="caution"
          icon="lock-closed-outline"
          title={t('fleet.network.deniedTitle')}
          message={t('fleet.network.denied')}
          actions={[
            { label: t('common.openSystemSettings'), onPress: platform.device.openSystemSettings },
          ]}
        />
      ) : null}
      {hasStorageError ? (
        <Banner
          surface="fault"
          title={t('fleet.storage.title')}
          message={t('fleet.storage.message')}
        />
      ) : null}
    </>
  );
}
