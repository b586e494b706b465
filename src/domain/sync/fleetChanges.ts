import type { Miner } from '../miner';
import { createAliasTable } from './aliasTable';
import { getRuleId, reduceByKey, type FleetRecords, type MinerAlias } from './fleetRecords';

/** What a merge changes, as the user sees it. */
export interface ChangeSummary {
  addedCount: number;
  updatedCount: number;
  deletedCount: number;
  ruleCount: number;
}

export interface FleetChanges {
  /** The new or changed records. */
  records: FleetRecords;
  /** Local miners that continue under another id. */
  renames: MinerAlias[];
  /** Local miners that become part of an older local miner. */
  duplicates: MinerAlias[];
  /** Local ids that name no miner after the merge. */
  obsoleteIds: string[];
  summary: ChangeSummary;
}

/** Compares as JSON. Every record has its fields in the order of its schema. */
function listChanged<Item>(before: Item[], after: Item[]): Item[] {
  const previousJsonTexts = new Set(before.map((item) => JSON.stringify(item)));
  return after.filter((item) => !previousJsonTexts.has(JSON.stringify(item)));
}

function hasSameUserFields(first: Miner, second: Miner): boolean {
  const { id, createdAt, syncVersion, updatedAt, updatedBy } = second;
  const aligned = { ...first, id, createdAt, syncVersion, updatedAt, updatedBy };
  return JSON.stringify(aligned) === JSON.stringify(second);
}

/** The writes that turn `local` into `merged`. `local.miners` is in the order of insertion. */
export function listFleetChanges(local: FleetRecords, merged: FleetRecords): FleetChanges {
  const { resolveId } = createAliasTable(merged.aliases);
  const mergedIds = new Set(merged.miners.map(({ id }) => id));
  const remainingMiners = local.miners.filter(({ id }) => mergedIds.has(resolveId(id)));
  // Of two local rows of one device, the older has the longer history.
  const retainedMiners = reduceByKey(
    remainingMiners,
    ({ id }) => resolveId(id),
    (older) => older,
  );
  const moves = remainingMiners.map(({ id }) => ({ id, targetId: resolveId(id) }));
  const isRetained = ({ id, targetId }: MinerAlias) => retainedMiners.get(targetId)?.id === id;

  const describeRule = (rule: FleetRecords['rules'][number]) => [
    getRuleId(rule.kind === 'override' ? { ...rule, key: resolveId(rule.key) } : rule),
    rule.value,
  ];

  return {
    records: {
      miners: listChanged([...retainedMiners.values()], merged.miners),
      tombstones: listChanged(local.tombstones, merged.tombstones),
      aliases: listChanged(local.aliases, merged.aliases),
      rules: listChanged(local.rules, merged.rules),
    },
    renames: moves.filter((move) => isRetained(move) && move.id !== move.targetId),
    duplicates: moves.filter((move) => !isRetained(move)),
    obsoleteIds: local.miners.map(({ id }) => id).filter((id) => !mergedIds.has(id)),
    summary: {
      addedCount: merged.miners.length - retainedMiners.size,
      updatedCount: merged.miners.filter((miner) => {
        const previous = retainedMiners.get(miner.id);
        return previous && !hasSameUserFields(previous, miner);
      }).length,
      deletedCount: local.miners.length - remainingMiners.length,
      ruleCount: listChanged(local.rules.map(describeRule), merged.rules.map(describeRule)).length,
    },
  };
}

export function hasChanges({ records, obsoleteIds }: FleetChanges): boolean {
  return obsoleteIds.length > 0 || Object.values(records).some((list) => list.length > 0);
}
