import type { FleetSection } from '../../domain/fleetOrder';
import { buildFleetListItems, countGridColumns } from './fleetListItems';

const SECTION: FleetSection = { id: 'axeos', minerIds: ['a', 'b', 'c'] };

it('puts a miner with a block first in its section', () => {
  const items = buildFleetListItems([SECTION], new Set(['c']), null);

  expect(items.map(({ key }) => key)).toEqual(['heading:axeos', 'card:c', 'row:a', 'row:b']);
});

it('splits a section into rows of gridColumnCount tiles', () => {
  expect(buildFleetListItems([SECTION], new Set(), 2).slice(1)).toMatchObject([
    { minerIds: ['a', 'b'] },
    { minerIds: ['c'] },
  ]);
});

it('keeps pinned miners at full width in the grid', () => {
  const items = buildFleetListItems([{ id: 'attention', minerIds: ['a'] }], new Set(), 2);

  expect(items[1]).toMatchObject({ kind: 'card', isPinned: true });
});

it.each([
  [288, 1, 2],
  [358, 2, 1],
  [788, 1, 4],
])('fits contentWidth=%d at fontScale=%d with %d columns', (contentWidth, fontScale, expected) => {
  expect(countGridColumns(contentWidth, fontScale)).toBe(expected);
});
