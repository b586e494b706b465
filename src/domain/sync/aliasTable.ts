import { compareText, type MinerAlias } from './fleetRecords';

export type AliasTable = ReturnType<typeof createAliasTable>;

/** Keeps the lowest `targetId` per id and no cycle, whatever the order of `aliases`. */
export function createAliasTable(aliases: MinerAlias[]) {
  const targetIds = new Map<string, string>();

  function resolveId(id: string): string {
    let resolvedId = id;
    for (let next = targetIds.get(id); next !== undefined; next = targetIds.get(next)) {
      resolvedId = next;
    }
    return resolvedId;
  }

  function addAlias({ id, targetId }: MinerAlias): void {
    if (!targetIds.has(id) && resolveId(targetId) !== id) targetIds.set(id, targetId);
  }

  [...aliases]
    .sort((first, second) => compareText(first.targetId, second.targetId))
    .forEach(addAlias);

  return {
    resolveId,
    addAlias,
    listAliases: (): MinerAlias[] => [...targetIds].map(([id, targetId]) => ({ id, targetId })),
  };
}
