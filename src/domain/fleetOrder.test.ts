import fc from 'fast-check';

import { buildMiner, buildReading, buildStatus } from '../../test/builders';
import { arrangeFleet, searchMiners } from './fleetOrder';
import { MINER_TYPES, type Miner } from './miner';
import { SORT_ORDERS, type SortOrder } from './settings';
import { MINER_STATES, needsAttention, type MinerStatus } from './status';

function buildFleet(entries: [name: string, Partial<Miner>?, Partial<MinerStatus>?][]) {
  return {
    miners: entries.map(([name, fields]) => buildMiner({ id: name, name, ...fields })),
    statuses: new Map(entries.map(([name, , status]) => [name, buildStatus(status)])),
  };
}

function arrangeEntries(sortOrder: SortOrder, entries: Parameters<typeof buildFleet>[0]) {
  const { miners, statuses } = buildFleet(entries);
  return arrangeFleet(searchMiners(miners, ''), statuses, sortOrder);
}

describe('searchMiners', () => {
  const { miners } = buildFleet([
    ['Rig 10', { host: '192.168.1.10', model: 'Avalon Q' }],
    ['rig 2', { host: '192.168.1.20' }],
    ['Küche', { host: '192.168.1.30' }],
  ]);
  const searchNames = (query: string) => searchMiners(miners, query).map(({ name }) => name);

  it('orders names without case and with numbers by value', () => {
    expect(searchNames('')).toEqual(['Küche', 'rig 2', 'Rig 10']);
  });

  it.each([
    [' KUCHE ', ['Küche']],
    ['1.20', ['rig 2']],
    ['avalon rig', ['Rig 10']],
    ['.*', []],
  ])('matches query=%j', (query, expected) => {
    expect(searchNames(query)).toEqual(expected);
  });
});

describe('arrangeFleet', () => {
  it('pins offline and stuck miners above the type sections', () => {
    const sections = arrangeEntries('type', [
      ['A', { type: 'cgminer' }],
      ['B', { type: 'cgminer' }, { state: 'offline' }],
      ['C', {}, { state: 'stuck' }],
      ['D', {}, { state: 'paused' }],
    ]);

    expect(sections).toEqual([
      { id: 'attention', minerIds: ['C', 'B'] },
      { id: 'axeos', minerIds: ['D'] },
      { id: 'cgminer', minerIds: ['A'] },
    ]);
  });

  it('leaves a suspended offline miner in its type section', () => {
    const sections = arrangeEntries('type', [
      ['A', { isMonitoringSuspended: true }, { state: 'offline' }],
    ]);

    expect(sections).toEqual([{ id: 'axeos', minerIds: ['A'] }]);
  });

  it('sorts by a value in descending order, with missing values last', () => {
    const sections = arrangeEntries('temperature', [
      ['A', {}, { reading: buildReading({ tempC: null }) }],
      ['B', {}, { reading: buildReading({ tempC: 50 }) }],
      ['C', { type: 'cgminer' }, { reading: buildReading({ tempC: 80 }) }],
    ]);

    expect(sections).toEqual([{ id: 'all', minerIds: ['C', 'B', 'A'] }]);
  });

  it('compares hashrates only within one algorithm', () => {
    const [section] = arrangeEntries('hashrate', [
      ['A', { coin: 'BTC' }, { reading: buildReading({ hashrateHs: 1e6 }) }],
      ['B', { coin: 'LTC' }, { reading: buildReading({ hashrateHs: 1e9 }) }],
      ['C', { coin: 'BTC' }, { reading: buildReading({ hashrateHs: 1e12 }) }],
    ]);

    expect(section?.minerIds).toEqual(['C', 'A', 'B']);
  });

  it('lists every miner once, with those needing attention first, in any order', () => {
    const entryArbitrary = fc.tuple(
      fc.constantFrom(...MINER_TYPES),
      fc.constantFrom(...MINER_STATES),
    );
    fc.assert(
      fc.property(
        fc.array(entryArbitrary),
        fc.constantFrom(...SORT_ORDERS),
        (entries, sortOrder) => {
          const { miners, statuses } = buildFleet(
            entries.map(([type, state], index) => [`Rig ${index}`, { type }, { state }]),
          );
          const pinnedIds = miners
            .filter((miner) => needsAttention(miner, statuses.get(miner.id) ?? buildStatus()))
            .map(({ id }) => id);

          const listedIds = arrangeFleet(miners, statuses, sortOrder).flatMap(
            ({ minerIds }) => minerIds,
          );

          expect([...listedIds].sort()).toEqual([...statuses.keys()].sort());
          expect(listedIds.slice(0, pinnedIds.length).sort()).toEqual(pinnedIds.sort());
        },
      ),
    );
  });
});
