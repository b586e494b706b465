import { replyWithJson } from '../../../../dev/simulators/simulatorProfile';
import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import { interceptHttp } from '../../../../test/profileOverrides';
import { listJsonBodies } from '../../../../test/requestLog';

function buildBoard(uuid: string, hashrateGhs: number, date = '2027-01-10T09:00:00Z') {
  return {
    uuid,
    date,
    version: 'v2',
    master: { upTime: 500, boardsW: 200, intervals: { int_30: { bySol: hashrateGhs } } },
    slots: { int_0: { ghs: hashrateGhs, temperature: 66 } },
  };
}

function replaceQueryReply(queryPart: string, getBody: () => object, status = 200) {
  return interceptHttp('apollo', ({ body }) =>
    body.includes(queryPart) ? replyWithJson(getBody(), status) : undefined,
  );
}

function connectWithBoards(getBoards: () => object[], status = 'online') {
  const online = { result: { online: { status } } };
  return connectControl(
    replaceQueryReply('bySol', () => ({
      data: { Miner: { online, stats: { result: { stats: getBoards() } } } },
    })),
  );
}

function listWriteInputs({ miner }: ReturnType<typeof connectControl>) {
  return listJsonBodies(miner, 'POST /api/graphql')
    .filter(({ query }) => String(query).includes('(input:$i)'))
    .map(({ variables }) => variables);
}

describe('reading', () => {
  it('sums the hashrate and power of all hashboards', async () => {
    const { readMiner } = connectWithBoards(() => [buildBoard('a', 6000), buildBoard('b', 2500)]);

    expect(await readMiner()).toMatchObject({
      model: 'Apollo II',
      hashrateHs: 8.5e12,
      powerW: 400,
      tempC: 66,
    });
  });

  it('excludes a board whose date has not advanced for 60 s', async () => {
    const boards = [buildBoard('a', 6000), buildBoard('b', 2500)];
    const { readMiner, clock } = connectWithBoards(() => boards);
    await readMiner();

    await clock.advanceTime(60_000);
    boards[0] = buildBoard('a', 6000, '2027-01-10T09:01:00Z');

    expect(await readMiner()).toMatchObject({ hashrateHs: 6e12, powerW: 200 });
  });

  it('ignores the last values of a stopped mining process', async () => {
    const { readMiner } = connectWithBoards(() => [buildBoard('a', 6000)], 'offline');

    expect(await readMiner()).toMatchObject({ hashrateHs: 0, powerW: null, tempC: null });
  });

  it('reports an uptime of 0 while the process starts', async () => {
    const { readMiner } = connectWithBoards(() => [], 'pending');

    expect(await readMiner()).toMatchObject({ hashrateHs: 0, uptimeS: 0 });
  });

  it('counts the block flag as 1', async () => {
    const { miner, readMiner } = connectControl('apollo');

    miner.findBlock();

    expect((await readMiner()).blockCount).toBe(1);
  });

  it('keeps the best share on a schema without the block flag', async () => {
    const profile = replaceQueryReply(
      'blockFound',
      () => ({ errors: [{ message: 'Unknown' }] }),
      400,
    );
    const { miner, readMiner } = connectControl(profile);

    expect(await readMiner()).toMatchObject({ bestShare: miner.bestShare, blockCount: null });
  });
});

describe('offline mining process', () => {
  const STOPPED = { settings: { isPaused: true } };

  it('is paused when its owner stopped it', async () => {
    const { readMiner } = connectControl('apollo', STOPPED);

    expect(await readMiner()).toMatchObject({ hashrateHs: 0, isPaused: true });
  });

  it('is not paused when it should be running', async () => {
    const { readMiner } = connectWithBoards(() => [], 'offline');

    expect(await readMiner()).toMatchObject({ hashrateHs: 0, isPaused: false });
  });

  it('is paused on a schema that does not report the requested state', async () => {
    const profile = replaceQueryReply('Services', () => ({ errors: [{}] }), 400);

    expect((await connectControl(profile, STOPPED).readMiner()).isPaused).toBe(true);
  });

  it('causes one login with a refused password, and no failed poll', async () => {
    const getCredential = async () => ({ username: null, secret: 'wrong' });
    const { miner, readMiner } = connectControl('apollo', STOPPED, { getCredential });

    await readMiner();
    await readMiner();

    expect(miner.requests.filter(({ body }) => body.includes('wrong'))).toHaveLength(1);
  });
});

describe('control', () => {
  it('throws unauthorized for a wrong password', async () => {
    const getCredential = async () => ({ username: null, secret: 'wrong' });
    const { readControlState } = connectControl('apollo', {}, { getCredential });

    await expect(readControlState()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it('offers neither the fan nor Super Eco on an Apollo II', async () => {
    const { readControlState } = connectControl('apollo', { hardware: { model: 'Apollo II' } });

    expect(await readControlState()).toMatchObject({
      capabilities: ['pool', 'workMode', 'reboot'],
      workModes: [{ id: 'Eco' }, { id: 'Balanced' }, { id: 'Turbo' }],
    });
  });

  it.each([
    [{ workMode: 'Super Eco' }, { minerMode: 'super_eco' }],
    [{ fan: { mode: 'manual', speedPct: 55 } } as const, { fanPwm: 55 }],
    [{ fan: { mode: 'auto' } } as const, { fanPwm: null }],
  ])('sends change=%j as %j', async (change, expectedInput) => {
    const simulator = connectControl('apollo');

    await simulator.writeSettings(change);

    expect(listWriteInputs(simulator)).toEqual([{ i: expectedInput }]);
  });

  it('replaces the lowest enabled pool and resends the disabled one', async () => {
    const disabledPool = { index: 1, enabled: false, url: 'a.example:1', donation: 1, proxy: null };
    const enabledPool = {
      index: 2,
      enabled: true,
      url: 'b.example:1',
      username: 'b',
      password: 'b',
    };
    const simulator = connectControl(
      replaceQueryReply('{Pool{list', () => ({
        data: { Pool: { list: { result: { pools: [disabledPool, enabledPool] } } } },
      })),
    );

    await simulator.writeSettings({ pool: NEW_POOL });

    const url = 'stratum+tcp://solo.example:4444';
    const newPool = { ...enabledPool, url, username: 'bc1qnew.rig', password: 'new-secret' };
    expect(listWriteInputs(simulator)).toEqual([{ i: { pools: [newPool, disabledPool] } }]);
  });

  it('rejects whitespace in a pool password without sending it', async () => {
    const simulator = connectControl('apollo');

    const results = await simulator.writeSettings({ pool: { ...NEW_POOL, password: 'a b' } });

    expect(results.pool?.outcome).toBe('rejected');
    expect(listWriteInputs(simulator)).toEqual([]);
  });

  it('masks every pool password in a top-level error', async () => {
    const errors = [{ message: 'Invalid value new-secret, backup-secret' }];
    const { writeSettings } = connectControl(
      replaceQueryReply('updateAll', () => ({ errors }), 400),
    );

    expect(await writeSettings({ pool: NEW_POOL })).toEqual({
      pool: { outcome: 'rejected', deviceMessage: 'Invalid value •••, •••' },
    });
  });

  it('mines on the new pool only after the restart', async () => {
    const { writeSettings, readMiner, reboot } = connectControl('apollo');

    expect((await writeSettings({ pool: NEW_POOL })).pool?.outcome).toBe('needs_restart');
    expect((await readMiner()).poolWorker).not.toBe('bc1qnew.rig');
    await reboot();
    expect((await readMiner()).poolWorker).toBe('bc1qnew.rig');
  });
});
