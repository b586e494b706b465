import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useFleet, useSetting } from '../../hooks/useStores';
import { createSectionSelector } from '../../store/fleetSections';
import { MinerDetail } from '../miner/MinerDetail';
import { Dashboard } from './Dashboard';
import { EmptyFleet } from './EmptyFleet';

/** The miner in the detail pane: the chosen one while it exists, else the first of the list. */
function useSelectedMinerId(isWide: boolean) {
  const [chosenMinerId, setChosenMinerId] = useState<string | null>(null);
  const [selectSections] = useState(() => createSectionSelector('', 'type'));
  const selectedMinerId = useFleet((state) => {
    if (!isWide) return null;
    if (chosenMinerId !== null && state.miners.has(chosenMinerId)) return chosenMinerId;
    return selectSections(state)[0]?.minerIds[0] ?? null;
  });
  // Keeping the default stops a reordering of the list from putting another miner under Reboot.
  if (selectedMinerId !== null && selectedMinerId !== chosenMinerId)
    setChosenMinerId(selectedMinerId);
  return [selectedMinerId, setChosenMinerId] as const;
}

export function FleetScreen() {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const isEmpty = useFleet((state) => state.miners.size === 0);
  const isGrid = useSetting('viewMode') === 'grid';
  const [selectedMinerId, selectMiner] = useSelectedMinerId(isWide);
  const pushMinerDetail = useCallback(
    (minerId: string) => navigation.navigate('MinerDetail', { minerId }),
    [navigation],
  );

  if (isEmpty) return <EmptyFleet />;
  const listPaneClasses = isGrid ? 'w-[52%]' : 'w-[410px]';
  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? listPaneClasses : 'flex-1'}>
        <Dashboard
          selectedMinerId={selectedMinerId}
          onOpenMiner={isWide ? selectMiner : pushMinerDetail}
        />
      </View>
      {selectedMinerId ? (
        <View className="flex-1 border-l border-outline">
          <MinerDetail key={selectedMinerId} minerId={selectedMinerId} kind="pane" />
        </View>
      ) : null}
    </View>
  );
}
