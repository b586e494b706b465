import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../constants/theme';
import { runDetached } from '../utils/runDetached';
import { useServices } from './useServices';

/** A `refreshControl` that checks the network again and then runs `pollNow`. */
export function usePullToRefresh(pollNow: () => Promise<void>) {
  const { connectivity } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshReadings() {
    setIsRefreshing(true);
    runDetached(
      connectivity
        .refreshConnectivity()
        .then(pollNow)
        .finally(() => setIsRefreshing(false)),
    );
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshReadings}
      tintColor={colors.secondary}
      colors={[colors.strong]}
      progressBackgroundColor={colors.raised}
    />
  );
}
