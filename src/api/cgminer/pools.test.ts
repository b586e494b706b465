import { getPoolFields, parsePools } from './pools';
import { parseReply, type RpcReply } from './rpc';

function buildRow(name: string, priority: number, status: string, isActive = false) {
  const row = { URL: name, User: 'worker', Status: status, Priority: priority };
  return { ...row, 'Stratum Active': isActive };
}

function parseFields(...rows: object[]) {
  const reply = parseReply(JSON.stringify({ STATUS: [{ STATUS: 'S' }], POOLS: rows })) as RpcReply;
  return getPoolFields(parsePools(reply));
}

it('takes the lowest priority among several active pools', () => {
  const fields = parseFields(
    buildRow('old:1', 1, 'Alive', true),
    buildRow('new:2', 0, 'Alive', true),
  );

  expect(fields).toMatchObject({ poolUrl: 'stratum+tcp://new:2', isOnFallbackPool: false });
});

it('takes the first live pool when none is marked active', () => {
  const fields = parseFields(buildRow('first:1', 0, 'Deed'), buildRow('second:2', 1, 'Alive'));

  expect(fields).toMatchObject({ poolUrl: 'stratum+tcp://second:2', isOnFallbackPool: true });
});

it('drops the #xnsub suffix', () => {
  const fields = parseFields(buildRow('stratum+tcp://pool:1#xnsub', 0, 'Alive', true));

  expect(fields.poolUrl).toBe('stratum+tcp://pool:1');
});

it('stays on the owner’s pool while a developer-fee pool has the work', () => {
  const fields = parseFields(buildRow('DevFee', 0, 'Alive', true), buildRow('own:1', 1, 'Alive'));

  expect(fields).toMatchObject({ poolUrl: 'stratum+tcp://own:1', isOnFallbackPool: false });
});

it('does not count an empty first slot as the primary pool', () => {
  const fields = parseFields(buildRow('', 0, 'Dead'), buildRow('own:1', 1, 'Alive', true));

  expect(fields.isOnFallbackPool).toBe(false);
});

it('reports no connection state for rows without a status', () => {
  expect(parseFields({ URL: 'own:1' }).isPoolConnected).toBeNull();
});

it('reports the block above the chain tip', () => {
  const row = { ...buildRow('own:1', 0, 'Alive', true), 'Current Block Height': 899_999 };

  expect(parseFields(row).blockHeight).toBe(900_000);
});
