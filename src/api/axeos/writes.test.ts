import { connectAxeos, listWrites, NEW_POOL } from '../../../test/axeosHarness';
import { ACCEPTED } from '../writeResults';
import { requireSuccess } from './writes';

const NOT_SENT = { outcome: 'rejected', deviceMessage: null };

it("gives every field of a refused request the device's message", async () => {
  const { writeSettings } = connectAxeos('bitaxe', { faults: { refusesWrites: true } });

  const rejection = { outcome: 'rejected', deviceMessage: 'Wrong API input' };
  expect(await writeSettings({ pool: NEW_POOL, freqMHz: 490 })).toEqual({
    pool: rejection,
    freqMHz: rejection,
  });
});

it('does not repeat a write whose reply is lost', async () => {
  const { driver, connection, readState, miner } = connectAxeos('bitaxe');
  const losingConnection = {
    ...connection,
    sendHttpRequest: (request: Parameters<typeof connection.sendHttpRequest>[0]) => {
      miner.faults.replyFault = request.method === 'PATCH' ? 'dropped' : null;
      return connection.sendHttpRequest(request);
    },
  };

  const state = await readState();
  const results = await driver.control?.writeSettings?.(losingConnection, { freqMHz: 490 }, state);

  expect(results).toEqual({ freqMHz: { outcome: 'unanswered' } });
  expect(listWrites(miner)).toHaveLength(1);
});

it.each([{ worker: 'rig"1' }, { worker: 'rig\\1' }, { password: 'a\nb' }, { password: '*****' }])(
  'rejects the pool text %j unsent, and writes the other fields',
  async (poolText) => {
    const { writeSettings, miner } = connectAxeos('bitaxe');

    const results = await writeSettings({ pool: { ...NEW_POOL, ...poolText }, freqMHz: 490 });

    expect(results).toEqual({ pool: NOT_SENT, freqMHz: ACCEPTED });
    expect(listWrites(miner)).toEqual([['PATCH /api/system', { frequency: 490 }]]);
  },
);

it('keeps commas and non-ASCII text in a pool login', async () => {
  const { writeSettings, miner } = connectAxeos('bitaxe');
  const login = { worker: 'bc1q.küche', password: 'c=BTC,d=512' };

  await writeSettings({ pool: { ...NEW_POOL, ...login } });

  expect(miner.settings.pools[0]).toMatchObject(login);
});

it('rejects an unknown work mode unsent', async () => {
  const { writeSettings, miner } = connectAxeos('bitaxe');

  expect(await writeSettings({ workMode: 'Turbo' })).toEqual({ workMode: NOT_SENT });
  expect(listWrites(miner)).toEqual([]);
});

it("removes the pool password from the device's message", () => {
  const { connection } = connectAxeos('bitaxe');
  const reply = { status: 400, headers: {}, body: '{"error":"bad pwd hunter2"}' };

  expect(() => requireSuccess(connection, reply, 'hunter2')).toThrow(
    expect.objectContaining({ kind: 'rejected', deviceMessage: 'bad pwd •••' }),
  );
});
