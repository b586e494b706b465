import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { DeleteMinerSheet } from '../../components/fleet/DeleteMinerSheet';
import { FleetActionsContext } from '../../components/fleet/fleetActions';
import { FleetList } from '../../components/fleet/FleetList';
import { FleetNotices } from '../../components/fleet/FleetNotices';
import { FleetSearchBar } from '../../components/fleet/FleetSearchBar';
import { FleetTotalsCard } from '../../components/fleet/FleetTotalsCard';
import { CredentialSheet } from '../../components/minerForm/CredentialSheet';
import { Screen } from '../../components/Screen';
import { TabHeaderActions } from '../../components/TabHeaderActions';
import { MAX_UNSEARCHABLE_MINER_COUNT } from '../../domain/fleetOrder';
import { useFleet, useSetting } from '../../hooks/useStores';
import { createSectionSelector } from '../../store/fleetSections';

interface DashboardProps {
  selectedMinerId: string | null;
  onOpenMiner: (minerId: string) => void;
}

export function Dashboard({ selectedMinerId, onOpenMiner }: DashboardProps) {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const [deletingMinerId, setDeletingMinerId] = useState<string | null>(null);
  const [unlockingMinerId, setUnlockingMinerId] = useState<string | null>(null);

  // A small fleet has no search or sort control, so neither may affect it.
  const isSearchable = useFleet((state) => state.miners.size > MAX_UNSEARCHABLE_MINER_COUNT);
  const storedSortOrder = useSetting('sortOrder');
  const query = isSearchable ? typedQuery : '';
  const sortOrder = isSearchable ? storedSortOrder : 'type';
  const sections = useFleet(
    useMemo(() => createSectionSelector(query, sortOrder), [query, sortOrder]),
  );

  const actions = useMemo(
    () => ({
      selectedMinerId,
      openMiner(minerId: string) {
        Keyboard.dismiss();
        onOpenMiner(minerId);
      },
      requestDeletion: setDeletingMinerId,
      requestCredential: setUnlockingMinerId,
    }),
    [selectedMinerId, onOpenMiner],
  );

  const header = (
    <View className="gap-3">
      <FleetNotices />
      <FleetTotalsCard />
      {isSearchable ? <FleetSearchBar query={query} onChangeQuery={setTypedQuery} /> : null}
      {sections.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('fleet.search.emptyTitle')}
          message={t('fleet.search.emptyMessage', { query: query.trim() })}
          actions={[{ label: t('fleet.search.clear'), onPress: () => setTypedQuery('') }]}
        />
      ) : null}
    </View>
  );

  return (
    <Screen
      kind="tab"
      body="bare"
      isFullWidth
      title={t('fleet.tabs.Fleet')}
      actions={<TabHeaderActions />}
    >
      <FleetActionsContext value={actions}>
        <FleetList sections={sections} header={header} />
      </FleetActionsContext>
      {deletingMinerId ? (
        <DeleteMinerSheet minerId={deletingMinerId} onClose={() => setDeletingMinerId(null)} />
      ) : null}
      {unlockingMinerId ? (
        <CredentialSheet
          minerId={unlockingMinerId}
          isVisible
          onClose={() => setUnlockingMinerId(null)}
        />
      ) : null}
    </Screen>
  );
}
