import { connectControl, POOL_WITHOUT_PASSWORD } from '../../../test/controlHarness';
import { listWrites } from '../../../test/requestLog';
import { ACCEPTED, requireSuccess } from '../writeResults';

const NOT_SENT = { outcome: 'rejected', deviceMessage: null };

it("gives every field of a refused request the device's message", async () => {
  const { writeSettings } = connectControl('bitaxe', { faults: { refusesWrites: true } });

  const rejection = { outcome: 'rejected', deviceMessage: 'Wrong API input' };
  expect(await writeSettings({ pool: POOL_WITHOUT_PASSWORD, freqMHz: 490 })).toEqual({
    pool: rejection,
    freqMHz: rejection,
  });
});

it('does not repeat a write whose reply is lost', async () => {
  const { driver, connection, readControlState, miner } = connectControl('bitaxe');
  const losingConnection = {
    ...connection,
    sendHttpRequest: (request: Parameters<typeof connection.sendHttpRequest>[0]) => {
      miner.faults.replyFault = request.method === 'PATCH' ? 'dropped' : null;
      return connection.sendHttpRequest(request);
    },
  };

  const state = await readControlState();
  const results = await driver.control?.writeSettings?.(losingConnection, { freqMHz: 490 }, state);

  expect(results).toEqual({ freqMHz: { outcome: 'unanswered' } });
  expect(listWrites(miner)).toHaveLength(1);
});

it.each([{ worker: 'rig"1' }, { worker: 'rig\\1' }, { password: 'a\nb' }, { password: '*****' }])(
  'rejects the pool text %j unsent, and writes the other fields',
  async (poolText) => {
    const { writeSettings, miner } = connectControl('bitaxe');

    const results = await writeSettings({
      pool: { ...POOL_WITHOUT_PASSWORD, ...poolText },
      freqMHz: 490,
    });

    expect(results).toEqual({ pool: NOT_SENT, freqMHz: ACCEPTED });
    expect(listWrites(miner)).toEqual([['PATCH /api/system', { frequency: 490 }]]);
  },
);

it('keeps commas and non-ASCII text in a pool login', async () => {
  const { writeSettings, miner } = connectControl('bitaxe');
  const login = { worker: 'bc1q.küche', password: 'c=BTC,d=512' };

  await writeSettings({ pool: { ...POOL_WITHOUT_PASSWORD, ...login } });

  expect(miner.settings.pools[0]).toMatchObject(login);
});

it('rejects an unknown work mode unsent', async () => {
  const { writeSettings, miner } = connectControl('bitaxe');

  expect(await writeSettings({ workMode: 'Turbo' })).toEqual({ workMode: NOT_SENT });
  expect(listWrites(miner)).toEqual([]);
});

it("removes the pool password from the device's message", () => {
  const { connection } = connectControl('bitaxe');
  const reply = { status: 400, headers: {}, body: '{"error":"bad pwd hunter2"}' };

  expect(() => requireSuccess(connection, reply, ['hunter2'])).toThrow(
    expect.objectContaining({ kind: 'rejected', deviceMessage: 'bad pwd •••' }),
  );
});
