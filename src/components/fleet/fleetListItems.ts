import type { FleetSection } from '../../domain/fleetOrder';

/** One entry of the virtualized dashboard. `isLast` marks the end of a section. */
export type FleetListItem = { key: string } & (
  | { kind: 'heading'; section: FleetSection }
  /** A miner in a box of its own: pinned in red, or gold under its block. */
  | { kind: 'card'; minerId: string; isPinned: boolean; hasBlock: boolean; isLast: boolean }
  | { kind: 'row'; minerId: string; isFirst: boolean; isLast: boolean }
  | { kind: 'tiles'; minerIds: string[]; columnCount: number; isLast: boolean }
);

const MIN_TWO_COLUMN_WIDTH = 280;
const PREFERRED_TILE_WIDTH = 170;

/** `contentWidth` excludes the gutters. */
export function countGridColumns(contentWidth: number, fontScale: number): number {
  const scaledWidth = contentWidth / fontScale;
  if (scaledWidth < MIN_TWO_COLUMN_WIDTH) return 1;
  return Math.max(2, Math.floor(scaledWidth / PREFERRED_TILE_WIDTH));
}

function buildRows(minerIds: string[]): FleetListItem[] {
  return minerIds.map((minerId, index) => ({
    kind: 'row',
    key: `row:${minerId}`,
    minerId,
    isFirst: index === 0,
    isLast: index === minerIds.length - 1,
  }));
}

function buildTiles(
  section: FleetSection,
  minerIds: string[],
  columnCount: number,
): FleetListItem[] {
  const rowCount = Math.ceil(minerIds.length / columnCount);
  return Array.from({ length: rowCount }, (_, row) => ({
    kind: 'tiles',
    key: `tiles:${section.id}:${row}`,
    minerIds: minerIds.slice(row * columnCount, (row + 1) * columnCount),
    columnCount,
    isLast: row === rowCount - 1,
  }));
}

/** A miner with a block leads its section. A null `gridColumnCount` selects the list view. */
export function buildFleetListItems(
  sections: readonly FleetSection[],
  blockMinerIds: ReadonlySet<string>,
  gridColumnCount: number | null,
): FleetListItem[] {
  return sections.flatMap((section): FleetListItem[] => {
    const isPinned = section.id === 'attention';
    const hasOwnCard = (minerId: string) => isPinned || blockMinerIds.has(minerId);
    const cardIds = section.minerIds.filter(hasOwnCard);
    const otherIds = section.minerIds.filter((minerId) => !hasOwnCard(minerId));
    return [
      { kind: 'heading', key: `heading:${section.id}`, section },
      ...cardIds.map((minerId, index): FleetListItem => ({
        kind: 'card',
        key: `card:${minerId}`,
        minerId,
        isPinned,
        hasBlock: blockMinerIds.has(minerId),
        isLast: index === section.minerIds.length - 1,
      })),
      ...(gridColumnCount === null
        ? buildRows(otherIds)
        : buildTiles(section, otherIds, gridColumnCount)),
    ];
  });
}
