import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findSkipReason, type GroupAction, type SkipReason } from '../../domain/groupAction';
import type { Miner, MinerType } from '../../domain/miner';
import { useFleet } from '../../hooks/useStores';
import { selectStatus } from '../../store/fleetStore';
import type { ControlStateReads } from './useControlStateReads';

export type PreviewItem =
  | { kind: 'skippedHeading'; key: string; skippedCount: number }
  | {
      kind: 'miner';
      key: string;
      miner: Miner;
      skipReason: SkipReason | null;
      isFirst: boolean;
      isLast: boolean;
    };

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

function buildPreview(members: Miner[], skipReasons: (SkipReason | null)[]) {
  const rows = members.map((miner, index) => ({ miner, skipReason: skipReasons[index] ?? null }));
  const toItems = (section: typeof rows): PreviewItem[] =>
    section.map((row, index) => ({
      ...row,
      kind: 'miner',
      key: row.miner.id,
      isFirst: index === 0,
      isLast: index === section.length - 1,
    }));
  const eligible = rows.filter(({ skipReason }) => skipReason === null);
  const skipped = rows.filter(({ skipReason }) => skipReason !== null);
  const heading = {
    kind: 'skippedHeading',
    key: ':skipped',
    skippedCount: skipped.length,
  } as const;
  return {
    eligibleIds: eligible.map(({ miner }) => miner.id),
    items: [...toItems(eligible), ...(skipped.length > 0 ? [heading] : []), ...toItems(skipped)],
  };
}

/** A poll changes the result only when it changes a miner's eligibility. */
export function useGroupPreview(
  type: MinerType,
  action: GroupAction | null,
  reads: ControlStateReads,
) {
  const miners = useFleet((state) => state.miners);
  const hasAction = action !== null;
  const members = useMemo(
    () =>
      [...miners.values()]
        .filter((miner) => hasAction && miner.type === type)
        .sort((first, second) => nameCollator.compare(first.name, second.name)),
    [miners, type, hasAction],
  );
  const skipReasons = useFleet(
    useShallow((state) =>
      members.map((miner) => {
        const read = reads.get(miner.id);
        const controlState = read?.outcome === 'read' ? read.state : undefined;
        return action && findSkipReason(action, miner, selectStatus(state, miner.id), controlState);
      }),
    ),
  );
  return useMemo(() => buildPreview(members, skipReasons), [members, skipReasons]);
}
