import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FleetNotices } from '../../components/fleet/FleetNotices';
import { buildGroupAction, type GroupSetup } from '../../components/groups/groupSetup';
import { GroupSetupCard } from '../../components/groups/GroupSetupCard';
import { PreviewRow } from '../../components/groups/PreviewRow';
import { useControlStateReads } from '../../components/groups/useControlStateReads';
import { type PreviewItem, useGroupPreview } from '../../components/groups/useGroupPreview';
import { CheckboxRow } from '../../components/Rows';
import { SectionHeading } from '../../components/SectionHeading';
import { SlideToConfirm } from '../../components/SlideToConfirm';
import { TextButton } from '../../components/TextButton';
import { VirtualCardRow, VirtualList } from '../../components/VirtualList';
import type { MinerType } from '../../domain/miner';
import { useSavedPools } from '../../hooks/useSavedPools';
import { useServices } from '../../hooks/useServices';
import { useNetworkProblem } from '../../hooks/useStores';
import { runDetached } from '../../utils/runDetached';
import { GroupsLayout } from './GroupsLayout';

interface GroupSetupViewProps {
  viewSwitch: ReactElement;
  setup: GroupSetup;
  types: MinerType[];
  onChange: (changes: Partial<GroupSetup>) => void;
}

export function GroupSetupView({ viewSwitch, setup, types, onChange }: GroupSetupViewProps) {
  const { t } = useTranslation();
  const { groups } = useServices();
  const pools = useSavedPools();
  const hasNetworkProblem = useNetworkProblem() !== null;
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const action = useMemo(() => buildGroupAction(setup, pools), [setup, pools]);
  const { reads, requestRead } = useControlStateReads();
  const { items, eligibleIds } = useGroupPreview(setup.type, action, reads);
  const rowInputs = useMemo(() => [action, deselectedIds, reads], [action, deselectedIds, reads]);
  const selectedIds = eligibleIds.filter((minerId) => !deselectedIds.has(minerId));
  const isAllSelected = selectedIds.length === eligibleIds.length;

  function setSelected(minerIds: string[], isSelected: boolean) {
    setDeselectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      minerIds.forEach((minerId) => (isSelected ? nextIds.delete(minerId) : nextIds.add(minerId)));
      return nextIds;
    });
  }

  function renderItem({ item }: { item: PreviewItem }) {
    if (item.kind === 'skippedHeading') {
      const title = t('groups.preview.skipped', { total: String(item.skippedCount) });
      return <SectionHeading title={title} className="min-h-touch pt-1" />;
    }
    const { miner, skipReason } = item;
    const { id } = miner;
    const selection = {
      isChecked: !deselectedIds.has(id),
      onChange: (isChecked: boolean) => setSelected([id], isChecked),
    };
    return (
      <VirtualCardRow isFirst={item.isFirst} isLast={item.isLast}>
        {skipReason ? (
          <CheckboxRow
            {...selection}
            label={miner.name}
            detail={t(`groups.skipReasons.${skipReason}`)}
            isDisabled
          />
        ) : (
          action && (
            <PreviewRow
              {...selection}
              miner={miner}
              action={action}
              read={reads.get(id)}
              requestRead={requestRead}
            />
          )
        )}
      </VirtualCardRow>
    );
  }

  const header = (
    <View>
      <View className="gap-3">
        {viewSwitch}
        <FleetNotices />
        <GroupSetupCard setup={setup} types={types} onChange={onChange} />
      </View>
      {eligibleIds.length > 0 ? (
        <SectionHeading
          className="pt-1"
          title={t('groups.preview.selected', {
            selected: String(selectedIds.length),
            total: String(eligibleIds.length),
          })}
          accessory={
            <TextButton
              label={t(isAllSelected ? 'groups.preview.selectNone' : 'groups.preview.selectAll')}
              variant="detail"
              onPress={() => setSelected(eligibleIds, !isAllSelected)}
            />
          }
        />
      ) : null}
    </View>
  );

  const disabledLabel = t(action ? 'groups.preview.noMiners' : 'groups.setup.choosePool');
  const footer = (
    <SlideToConfirm
      label={
        action && selectedIds.length > 0
          ? t(`groups.slide.${action.kind}`, { count: selectedIds.length })
          : disabledLabel
      }
      isDisabled={selectedIds.length === 0 || (hasNetworkProblem && action?.kind !== 'mode')}
      onConfirm={() => {
        if (action) runDetached(groups.startRun(setup.type, action, selectedIds));
      }}
    />
  );

  return (
    <GroupsLayout body="bare" footer={footer}>
      <VirtualList items={items} header={header} extraData={rowInputs} renderItem={renderItem} />
    </GroupsLayout>
  );
}
