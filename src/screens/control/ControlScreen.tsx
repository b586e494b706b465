import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlUnavailable } from '../../components/control/ControlUnavailable';
import { LoadingState } from '../../components/EmptyState';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { Screen } from '../../components/Screen';
import { hasEditableSettings } from '../../domain/changeValidation';
import { createFailure } from '../../domain/controlResult';
import { useControlState } from '../../hooks/useControlState';
import { useMiner, useNetworkProblem } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { ControlForm } from './ControlForm';

function ControlLoader({ minerId, onRetry }: { minerId: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const miner = useMiner(minerId);
  const read = useControlState(minerId);
  const hasNetworkProblem = useNetworkProblem() !== null;
  const result = miner ? read : createFailure('miner_deleted');

  const hasNetworkReturned =
    result?.outcome === 'failed' && result.reason === 'no_network' && !hasNetworkProblem;
  useEffect(() => {
    if (hasNetworkReturned) onRetry();
  }, [hasNetworkReturned, onRetry]);

  if (miner && result?.outcome === 'read' && hasEditableSettings(result.state.capabilities)) {
    return <ControlForm miner={miner} initialState={result.state} />;
  }
  return (
    <Screen title={t('control.title')} subtitle={miner?.name}>
      <FleetNotices />
      {result ? (
        <ControlUnavailable
          minerId={minerId}
          failure={result.outcome === 'failed' ? result : createFailure('unsupported')}
          onRetry={onRetry}
        />
      ) : (
        <LoadingState message={t('control.loading')} />
      )}
    </Screen>
  );
}

export function ControlScreen({ route }: ScreenProps<'Control'>) {
  const { minerId } = route.params;
  const [retryCount, setRetryCount] = useState(0);
  return (
    <ControlLoader
      key={`${minerId} ${retryCount}`}
      minerId={minerId}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
