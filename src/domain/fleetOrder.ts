import { getEffectiveHashrateHs, getPowerDraw } from './fleetTotals';
import { COINS, MINER_TYPES, type Miner, type MinerType } from './miner';
import type { SortOrder } from './settings';
import { getLiveReading, INITIAL_STATUS, needsAttention, type MinerStatus } from './status';

/** A fleet of up to this many miners has no search or sort controls. */
export const MAX_UNSEARCHABLE_MINER_COUNT = 8;

export interface FleetSection {
  id: 'attention' | 'all' | MinerType;
  minerIds: string[];
}

type ValueReader = (miner: Miner, status: MinerStatus) => number | null | undefined;

const VALUE_READERS: Partial<Record<SortOrder, ValueReader>> = {
  hashrate: (_miner, status) => getEffectiveHashrateHs(status),
  temperature: (_miner, status) => getLiveReading(status)?.tempC,
  power: (miner, status) => getPowerDraw(miner, status)?.powerW,
  bestShare: (_miner, status) => status.reading?.bestShare,
};

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Zero-pads numbers so that "Rig 2" precedes "Rig 10". */
function createNameKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

/** The miners that match every word of `query`, by name. Case and accents are ignored. */
export function searchMiners(miners: Iterable<Miner>, query: string): Miner[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return [...miners]
    .filter(({ name, model, host }) =>
      words.every((word) => foldText(`${name} ${model ?? ''} ${host}`).includes(word)),
    )
    .map((miner) => ({ miner, key: createNameKey(miner.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ miner }) => miner);
}

/** Highest first and missing values last. Hashrates compare only within one algorithm. */
function sortByValue(
  miners: Miner[],
  getStatus: (miner: Miner) => MinerStatus,
  sortOrder: SortOrder,
): Miner[] {
  const readValue = VALUE_READERS[sortOrder];
  if (!readValue) return miners;
  const getCoinRank = ({ coin }: Miner) => (coin ? COINS.indexOf(coin) : COINS.length);
  return miners
    .map((miner) => ({
      miner,
      rank: sortOrder === 'hashrate' ? getCoinRank(miner) : 0,
      value: readValue(miner, getStatus(miner)) ?? -Number.MAX_VALUE,
    }))
    .sort((first, second) => first.rank - second.rank || second.value - first.value)
    .map(({ miner }) => miner);
}

/** Offline and stuck miners lead in every order. `minersByName` comes from `searchMiners`. */
export function arrangeFleet(
  minersByName: readonly Miner[],
  statuses: ReadonlyMap<string, MinerStatus>,
  sortOrder: SortOrder,
): FleetSection[] {
  const getStatus = (miner: Miner) => statuses.get(miner.id) ?? INITIAL_STATUS;
  const isPinned = (miner: Miner) => needsAttention(miner, getStatus(miner));
  const selectType = (miners: Miner[], type: MinerType) =>
    miners.filter((miner) => miner.type === type);
  const createSection = (id: FleetSection['id'], miners: Miner[]) => ({
    id,
    minerIds: miners.map((miner) => miner.id),
  });

  const pinned = minersByName.filter(isPinned);
  const others = minersByName.filter((miner) => !isPinned(miner));
  const pinnedByType = MINER_TYPES.flatMap((type) => selectType(pinned, type));
  const otherSections =
    sortOrder === 'type'
      ? MINER_TYPES.map((type) => createSection(type, selectType(others, type)))
      : [createSection('all', sortByValue(others, getStatus, sortOrder))];
  return [createSection('attention', pinnedByType), ...otherSections].filter(
    (section) => section.minerIds.length > 0,
  );
}
