import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupActionKind } from '../../domain/groupAction';
import type { MinerType } from '../../domain/miner';
import { WORK_MODE_LEVELS } from '../../domain/minerSettings';
import { useSavedPools } from '../../hooks/useSavedPools';
import { AppText } from '../AppText';
import { Card, CardBody } from '../Card';
import { SavedPoolSheet } from '../control/SavedPoolSheet';
import { MiningModeRow } from '../MiningModeRow';
import { ControlRow, NavigationRow } from '../Rows';
import { SegmentedControl } from '../SegmentedControl';
import { ChoiceRow } from './ChoiceRow';
import { type GroupSetup, listOfferedPools } from './groupSetup';

const ACTION_LINES: GroupActionKind[][] = [
  ['pool', 'workMode', 'mode'],
  ['reboot', 'pause', 'resume'],
];

interface GroupSetupCardProps {
  setup: GroupSetup;
  /** The types that the fleet has. */
  types: MinerType[];
  onChange: (changes: Partial<GroupSetup>) => void;
}

export function GroupSetupCard({ setup, types, onChange }: GroupSetupCardProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { kind } = setup;
  const pools = listOfferedPools(setup, useSavedPools());
  const pool = pools.find(({ id }) => id === setup.poolId);
  const hasPoolChoice = kind === 'pool' || kind === 'mode';
  const noPoolText = t(kind === 'pool' ? 'groups.setup.choosePool' : 'groups.setup.keepPools');

  return (
    <>
      <Card>
        <ChoiceRow
          label={t('groups.setup.type')}
          optionLines={[types.map((value) => ({ value, label: t(`common.minerTypes.${value}`) }))]}
          value={setup.type}
          onChange={(type) => onChange({ type })}
        />
        <ChoiceRow
          label={t('groups.setup.action')}
          optionLines={ACTION_LINES.map((kinds) =>
            kinds.map((value) => ({ value, label: t(`groups.actions.${value}`) })),
          )}
          value={kind}
          onChange={(nextKind) => onChange({ kind: nextKind, poolId: null })}
        />
        {kind === 'workMode' ? (
          <ControlRow label={t('groups.setup.level')}>
            <SegmentedControl
              label={t('groups.setup.level')}
              options={WORK_MODE_LEVELS.map((value) => ({
                value,
                label: t(`groups.levels.${value}`),
              }))}
              value={setup.level}
              onChange={(level) => onChange({ level })}
            />
          </ControlRow>
        ) : null}
        {kind === 'mode' ? (
          <MiningModeRow value={setup.mode} onChange={(mode) => onChange({ mode, poolId: null })} />
        ) : null}
        {hasPoolChoice ? (
          <NavigationRow
            label={t(kind === 'pool' ? 'groups.setup.pool' : 'groups.setup.alsoSwitch')}
            value={pool?.name ?? noPoolText}
            onPress={() => setIsSheetVisible(true)}
          />
        ) : null}
        {kind === 'mode' && pool ? (
          <NavigationRow
            label={t('groups.setup.keepPools')}
            trailingIcon="close"
            onPress={() => onChange({ poolId: null })}
          />
        ) : null}
        <CardBody>
          <AppText variant="note">{t(`groups.notes.${pool ? 'pool' : kind}`)}</AppText>
        </CardBody>
      </Card>
      <SavedPoolSheet
        isVisible={isSheetVisible}
        pools={pools}
        onSelect={({ id }) => onChange({ poolId: id })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
