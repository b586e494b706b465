import { buildMiner } from '../../../test/builders';
import { buildDeviceFields, buildRecords } from '../../../test/syncHarness';
import type { Miner, MinerTombstone } from '../miner';
import type { RuleRecord } from '../records';
import { EMPTY_OVERRIDE } from '../thresholds';
import type { FleetRecords } from './fleetRecords';
import { mergeFleet } from './mergeFleet';

const VERSION = { syncVersion: 1, updatedAt: 100, updatedBy: 'installation-1' };

function buildTombstone(overrides: Partial<MinerTombstone> = {}): MinerTombstone {
  const { id, hardwareId } = buildMiner();
  return { id, hardwareId, deletedAt: 500, ...VERSION, syncVersion: 2, ...overrides };
}

function buildOverride(key: string, maxTempC: number, syncVersion = 1): RuleRecord {
  return { kind: 'override', key, value: { ...EMPTY_OVERRIDE, maxTempC }, ...VERSION, syncVersion };
}

function mergeRecords(local: Partial<FleetRecords>, ...incoming: Partial<FleetRecords>[]) {
  return mergeFleet(buildRecords(local), incoming.map(buildRecords), () => 'new-id').records;
}

function mergeBothWays(first: Partial<FleetRecords>, second: Partial<FleetRecords>) {
  const records = mergeRecords(first, second);
  expect(mergeRecords(second, first).miners).toEqual(records.miners);
  return records;
}

const buildFleet = (...miners: Partial<Miner>[]) => ({ miners: miners.map(buildMiner) });

describe('two copies of a record', () => {
  it.each([
    ['the higher syncVersion', { syncVersion: 3, updatedAt: 1 }, { syncVersion: 2, updatedAt: 9 }],
    [
      'then the later updatedAt',
      { updatedAt: 9, updatedBy: 'a' },
      { updatedAt: 1, updatedBy: 'b' },
    ],
    ['then the higher installation id', { updatedBy: 'b' }, { updatedBy: 'a' }],
    ['then the copy with more reported fields', {}, { hardwareId: null, model: null }],
  ])('keeps %s', (_title, newerFields, olderFields) => {
    const { miners } = mergeBothWays(
      buildFleet({ ...newerFields, name: 'Newer' }),
      buildFleet({ ...olderFields, name: 'Older' }),
    );

    expect(miners).toMatchObject([{ name: 'Newer' }]);
  });

  it('keeps the local copy when only a reported field differs', () => {
    const { miners } = mergeRecords(buildFleet({ model: 'Local' }), buildFleet({ model: 'Other' }));

    expect(miners).toMatchObject([{ model: 'Local' }]);
  });

  it('keeps the override with the higher syncVersion', () => {
    const local = { ...buildFleet({}), rules: [buildOverride('miner-1', 75)] };
    const newer = buildOverride('miner-1', 80, 2);

    expect(mergeRecords(local, { rules: [newer] }).rules).toEqual([newer]);
  });

  it('deletes nothing for a document without records', () => {
    expect(mergeRecords(buildFleet({}), {}).miners).toHaveLength(1);
  });
});

describe('a tombstone', () => {
  const deletion = { tombstones: [buildTombstone()] };

  it.each([2, 9])('deletes its miner at syncVersion %i', (syncVersion) => {
    expect(mergeBothWays(buildFleet({ syncVersion }), deletion).miners).toEqual([]);
  });

  it('deletes the override of its miner', () => {
    const local = { ...buildFleet({}), rules: [buildOverride('miner-1', 75, 9)] };

    expect(mergeRecords(local, deletion).rules).toEqual([]);
  });

  it('deletes the same hardware that was added elsewhere before the deletion', () => {
    const { miners } = mergeBothWays(buildFleet({ id: 'other', createdAt: 400 }), deletion);

    expect(miners).toEqual([]);
  });

  it('does not delete the same hardware that was added after the deletion', () => {
    const { miners } = mergeBothWays(buildFleet({ id: 'other', createdAt: 600 }), deletion);

    expect(miners).toMatchObject([{ id: 'other' }]);
  });

  it('does not delete hardware that was added again under a clock that is behind', () => {
    const local = mergeRecords({ ...deletion, ...buildFleet({ id: 'again', createdAt: 400 }) });

    expect(mergeRecords(deletion, local).miners).toMatchObject([{ id: 'new-id', createdAt: 501 }]);
  });

  it('does not delete a miner added again when its old record is deleted a second time elsewhere', () => {
    const local = { ...deletion, ...buildFleet({ id: 'again', createdAt: 600 }) };

    const { miners } = mergeBothWays(local, { tombstones: [buildTombstone({ deletedAt: 700 })] });

    expect(miners).toMatchObject([{ id: 'again' }]);
  });

  it('deletes a miner without a hardwareId through its alias', () => {
    const local = {
      ...buildFleet({ id: 'joined', hardwareId: null, createdAt: 400 }),
      aliases: [{ id: 'miner-1', targetId: 'joined' }],
    };

    const remote = { tombstones: [buildTombstone({ hardwareId: null })] };

    expect(mergeBothWays(local, remote).miners).toEqual([]);
  });
});

describe('two records of one device', () => {
  const older = { id: 'older', createdAt: 1, name: 'Renamed', syncVersion: 2 };
  const newer = { id: 'newer', createdAt: 2 };

  it('become one miner with the newer id and the higher version', () => {
    const { miners, aliases } = mergeBothWays(buildFleet(older), buildFleet(newer));

    expect(miners).toMatchObject([{ id: 'newer', name: 'Renamed' }]);
    expect(aliases).toEqual([{ id: 'older', targetId: 'newer' }]);
  });

  it('keep the override of either', () => {
    const local = { ...buildFleet(older), rules: [buildOverride('older', 80)] };

    expect(mergeRecords(local, buildFleet(newer)).rules).toEqual([buildOverride('newer', 80)]);
  });

  it('stay one miner when a stale document still holds the old id', () => {
    const { aliases } = mergeRecords(buildFleet(older), buildFleet(newer));
    const replaced = buildFleet({ ...newer, hardwareId: '02:00:00:00:00:01', syncVersion: 3 });

    expect(mergeRecords({ ...replaced, aliases }, buildFleet(older)).miners).toHaveLength(1);
  });

  it('are recognized by address and model when the firmware reports no MAC', () => {
    const { miners } = mergeBothWays(
      buildFleet({ ...older, hardwareId: null }),
      buildFleet({ ...newer, hardwareId: null }),
    );

    expect(miners).toHaveLength(1);
  });

  it('are not assumed when one installation has two miners at an address', () => {
    const local = buildFleet({ ...older, hardwareId: null }, { ...newer, hardwareId: null });

    expect(mergeRecords(local).miners).toHaveLength(2);
  });

  it('accept aliases that form a cycle', () => {
    const aliases = [
      { id: 'older', targetId: 'newer' },
      { id: 'newer', targetId: 'older' },
    ];

    expect(mergeRecords(buildFleet(older), { aliases }).miners).toHaveLength(1);
  });
});

it('keeps every local miner and skips the incoming ones beyond 500', () => {
  const miners = Array.from({ length: 502 }, (_, index) =>
    buildMiner({ ...buildDeviceFields(index), id: `miner-${index}` }),
  );
  const local = buildRecords({ miners: miners.slice(3) });

  const result = mergeFleet(local, [buildRecords({ miners })], () => 'new-id');

  expect(result.records.miners).toEqual([...local.miners, miners[0]]);
  expect(result.skippedMinerCount).toBe(2);
});
