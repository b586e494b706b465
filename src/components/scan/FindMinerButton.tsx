import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { canSearchForMiner } from '../../domain/rediscovery';
import { useServices } from '../../hooks/useServices';
import { useMiner, useMinerStatus, useNetworkProblem } from '../../hooks/useStores';
import { Button } from '../Button';
import { showToast } from '../Toast';

/** Renders nothing unless a scan could find the miner at another address. */
export function FindMinerButton({ minerId }: { minerId: string }) {
  const { t } = useTranslation();
  const { rediscovery, miners, polling } = useServices();
  const miner = useMiner(minerId);
  const status = useMinerStatus(minerId);
  const networkProblem = useNetworkProblem();
  const isAnySearchRunning = useStore(rediscovery.store, (state) => state.isSearching);
  const [hasRequestedSearch, setHasRequestedSearch] = useState(false);
  if (!miner || networkProblem || !canSearchForMiner(miner, status)) return null;

  const { name } = miner;
  const isSearching = isAnySearchRunning || hasRequestedSearch;

  async function findMiner() {
    setHasRequestedSearch(true);
    try {
      const isFound = await rediscovery.rediscoverMinerHost(minerId);
      // Without a reading, the miner would still show as offline under the toast.
      if (isFound) await polling.pollMiners([minerId]);
      const host = miners.getMiner(minerId)?.host;
      if (isFound && host) showToast(t('scan.foundAt', { name, host }));
      else showToast(t('scan.notFound', { name }), 'error');
    } catch {
      showToast(t('common.saveFailed'), 'error');
    }
    setHasRequestedSearch(false);
  }

  return (
    <Button
      label={t(isSearching ? 'scan.searching' : 'scan.findIt')}
      accessibilityLabel={t('scan.findMiner', { name })}
      icon="search"
      variant="secondary"
      size="small"
      className="self-start"
      isLoading={isSearching}
      onPress={() => void findMiner()}
    />
  );
}
