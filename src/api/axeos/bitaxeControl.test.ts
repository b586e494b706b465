import {
  connectControl,
  NEW_POOL,
  NEW_POOL_KEYS,
  POOL_WITHOUT_PASSWORD,
} from '../../../test/controlHarness';
import { overrideInfo } from '../../../test/profileOverrides';
import { listWrites } from '../../../test/requestLog';
import { ACCEPTED, NEEDS_RESTART } from '../writeResults';

const PATCH = 'PATCH /api/system';
const TLS_ENTRY = {
  id: 3,
  stratumURL: 'pool.example',
  stratumPort: 3333,
  stratumUser: 'old',
  stratumPassword: '*****',
  stratumTLS: 1,
  stratumProtocol: 'SV2',
  stratumCert: 'certificate',
};
const TLS_PROFILE = overrideInfo('bitaxe', { primaryPoolIndex: 3, pools: [TLS_ENTRY] });

describe('control state', () => {
  it("takes the ranges from the device's options", async () => {
    const state = await connectControl('bitaxe').readControlState();

    expect(state.frequencyRange).toMatchObject({ min: 400, max: 625 });
    expect(state.voltageRange).toMatchObject({ min: 1000, max: 1250 });
  });

  it('takes the ranges from the model when the route redirects', async () => {
    const state = await connectControl('bitaxe-2.4').readControlState();

    expect(state.frequencyRange).toMatchObject({ min: 400, max: 575 });
    expect(state.voltageRange).toMatchObject({ min: 1100, max: 1300 });
  });

  it('shows the configured settings, also outside the range', async () => {
    const settings = { freqMHz: 850, isFanAuto: false, fanPct: 57, activePoolIndex: 1 };

    expect((await connectControl('bitaxe', { settings }).readControlState()).settings).toEqual({
      pool: { host: 'pool.example', port: 3333, worker: 'bc1qexample.miner-41' },
      workMode: null,
      freqMHz: 850,
      voltageMv: 1150,
      fan: { mode: 'manual', speedPct: 57 },
    });
  });
});

describe('pool', () => {
  it.each([
    ['bitaxe-2.4', NEW_POOL_KEYS],
    ['bitaxe-2.12', { ...NEW_POOL_KEYS, useFallbackStratum: 0 }],
  ])('writes the flat keys on %s', async (profileId, expectedBody) => {
    const { writeSettings, miner } = connectControl(profileId);

    expect(await writeSettings({ pool: POOL_WITHOUT_PASSWORD })).toEqual({ pool: NEEDS_RESTART });
    expect(listWrites(miner)).toEqual([[PATCH, expectedBody]]);
  });

  it('edits a copy of the primary entry of pools[], and turns TLS and V2 off', async () => {
    const { writeSettings, miner } = connectControl(TLS_PROFILE);

    await writeSettings({ pool: { ...NEW_POOL, password: 'd=512' } });

    const editedKeys = { stratumPassword: 'd=512', stratumTLS: 0, stratumProtocol: 'SV1' };
    const expectedEntry = { ...TLS_ENTRY, ...NEW_POOL_KEYS, ...editedKeys };
    expect(listWrites(miner)).toEqual([[PATCH, { pools: [expectedEntry], useFallbackStratum: 0 }]]);
  });

  it('keeps TLS and V2 when only the worker changes', async () => {
    const { writeSettings, miner } = connectControl(TLS_PROFILE);

    await writeSettings({ pool: { ...POOL_WITHOUT_PASSWORD, host: 'pool.example', port: 3333 } });

    const expectedEntry = { ...TLS_ENTRY, stratumUser: POOL_WITHOUT_PASSWORD.worker };
    expect(listWrites(miner)).toEqual([[PATCH, { pools: [expectedEntry], useFallbackStratum: 0 }]]);
  });

  it.each(['bitaxe-2.4', 'bitaxe', 'bitaxe-2.16'])(
    'keeps the stored password and the fallback pool on %s',
    async (profileId) => {
      const { writeSettings, miner } = connectControl(profileId);
      const fallbackPool = { ...miner.settings.pools[1] };

      await writeSettings({ pool: POOL_WITHOUT_PASSWORD });

      expect(miner.settings.pools).toEqual([
        { url: 'stratum+tcp://solo.example:4444', worker: 'bc1qnew.rig', password: 'pool-secret' },
        fallbackPool,
      ]);
    },
  );

  it('needs no restart on 2.16', async () => {
    const results = await connectControl('bitaxe-2.16').writeSettings({
      pool: POOL_WITHOUT_PASSWORD,
    });

    expect(results).toEqual({ pool: ACCEPTED });
  });

  it('sends nothing when pools[] names no primary entry', async () => {
    const profile = overrideInfo('bitaxe', { primaryPoolIndex: undefined });
    const { writeSettings, miner } = connectControl(profile);

    expect(await writeSettings({ pool: POOL_WITHOUT_PASSWORD })).toMatchObject({
      pool: { outcome: 'rejected' },
    });
    expect(listWrites(miner)).toEqual([]);
  });
});

describe('tuning and fan', () => {
  it.each([
    [{ freqMHz: 490 }, { frequency: 490 }],
    [{ voltageMv: 1100 }, { coreVoltage: 1100 }],
    [{ workMode: 'Eco' }, { frequency: 400, coreVoltage: 1100 }],
    [
      { workMode: 'Performance', voltageMv: 1150 },
      { frequency: 600, coreVoltage: 1150 },
    ],
    [{ fan: { mode: 'auto' } }, { autofanspeed: 1 }],
    [{ fan: { mode: 'manual', speedPct: 80 } }, { autofanspeed: 0, manualFanSpeed: 80 }],
  ] as const)('writes only the keys of %j', async (change, expectedBody) => {
    const { writeSettings, miner } = connectControl('bitaxe');

    await writeSettings(change);

    expect(listWrites(miner)).toEqual([[PATCH, expectedBody]]);
  });

  it('reports the written preset in the control state and in a poll', async () => {
    const { writeSettings, readControlState, readMiner } = connectControl('bitaxe');

    await writeSettings({ workMode: 'Eco' });

    expect((await readControlState()).settings.workMode).toBe('Eco');
    expect((await readMiner()).workMode).toBe('Eco');
  });

  it('writes the fan duty to fanspeed before 2.11', async () => {
    const { writeSettings, miner } = connectControl('bitaxe-2.4');

    await writeSettings({ fan: { mode: 'manual', speedPct: 80 } });

    expect(listWrites(miner)).toEqual([[PATCH, { autofanspeed: 0, fanspeed: 80 }]]);
  });

  it.each([
    ['bitaxe-2.4', NEEDS_RESTART],
    ['bitaxe-2.12', ACCEPTED],
  ])('reports when the frequency takes effect on %s', async (profileId, expectedResult) => {
    const results = await connectControl(profileId).writeSettings({
      freqMHz: 450,
      voltageMv: 1150,
    });

    expect(results).toEqual({ freqMHz: expectedResult, voltageMv: ACCEPTED });
  });

  it.each([
    [{ workMode: 'Default' }, { frequency: 490, coreVoltage: 1166, overheat_mode: 0 }],
    [{ freqMHz: 490 }, { frequency: 490 }],
  ])('releases the overheat latch only with both values: %j', async (change, expectedBody) => {
    const { writeSettings, miner } = connectControl(
      overrideInfo('bitaxe-2.4', { overheat_mode: 1 }),
    );

    await writeSettings(change);

    expect(listWrites(miner)).toEqual([[PATCH, expectedBody]]);
  });
});

describe('actions', () => {
  it('reboots with one request', async () => {
    const { reboot, miner } = connectControl('bitaxe');

    await reboot();

    expect(miner.requests.map(({ line }) => line)).toEqual(['POST /api/system/restart']);
  });

  it('identifies with a signal that ends by itself', async () => {
    const { identify, miner } = connectControl('bitaxe');

    expect(await identify()).toBeNull();
    expect(listWrites(miner)).toEqual([['POST /api/system/identify']]);
  });

  it('pauses and resumes', async () => {
    const { setPaused, miner } = connectControl('bitaxe');

    await setPaused(true);
    await setPaused(false);

    expect(listWrites(miner)).toEqual([['POST /api/system/pause'], ['POST /api/system/resume']]);
  });

  it('treats the redirect of an unknown route as a refusal', async () => {
    await expect(connectControl('bitaxe-2.4').identify()).rejects.toMatchObject({
      kind: 'rejected',
    });
  });
});
