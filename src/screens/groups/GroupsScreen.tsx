import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NoMinersState } from '../../components/fleet/NoMinersState';
import { INITIAL_SETUP } from '../../components/groups/groupSetup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MINER_TYPES } from '../../domain/miner';
import { useServices } from '../../hooks/useServices';
import { useFleet } from '../../hooks/useStores';
import { GroupRunView } from './GroupRunView';
import { GroupSetupView } from './GroupSetupView';
import { GroupsLayout } from './GroupsLayout';
import { SavedPoolsView } from './SavedPoolsView';

const VIEWS = ['actions', 'pools'] as const;

export function GroupsScreen() {
  const { t } = useTranslation();
  const run = useStore(useServices().groups.store, (state) => state.run);
  const miners = useFleet((state) => state.miners);
  const [view, setView] = useState<(typeof VIEWS)[number]>('actions');
  const [setup, setSetup] = useState(INITIAL_SETUP);
  const types = useMemo(() => {
    const presentTypes = new Set([...miners.values()].map((miner) => miner.type));
    return MINER_TYPES.filter((type) => presentTypes.has(type));
  }, [miners]);
  const type = types.includes(setup.type) ? setup.type : types[0];

  const viewSwitch = (
    <View className="-my-1.5">
      <SegmentedControl
        label={t('groups.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`groups.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </View>
  );

  if (run) return <GroupRunView run={run} />;
  if (view === 'pools') return <SavedPoolsView viewSwitch={viewSwitch} />;
  if (type) {
    return (
      <GroupSetupView
        viewSwitch={viewSwitch}
        setup={type === setup.type ? setup : { ...setup, type }}
        types={types}
        onChange={(changes) => setSetup({ ...setup, type, ...changes })}
      />
    );
  }
  return (
    <GroupsLayout body="scroll">
      {viewSwitch}
      <NoMinersState
        icon="layers-outline"
        title={t('groups.empty.title')}
        message={t('groups.empty.message')}
      />
    </GroupsLayout>
  );
}
