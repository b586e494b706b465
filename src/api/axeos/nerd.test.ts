import { createNerdProfile } from '../../../dev/simulators/profiles/axeos/nerd';
import { NERD_ONE_TIME_CODE } from '../../../dev/simulators/profiles/axeos/nerdOtp';
import { replyWithJson } from '../../../dev/simulators/simulatorProfile';
import { connectControl, NEW_POOL_KEYS, POOL_WITHOUT_PASSWORD } from '../../../test/controlHarness';
import { overrideInfo, overrideReply } from '../../../test/profileOverrides';
import { listWrites } from '../../../test/requestLog';
import { ACCEPTED, NEEDS_RESTART } from '../writeResults';

const PATCH = 'PATCH /api/system';

describe('reading', () => {
  it.each([
    [{ hashRate: undefined, hashRate_10m: 480 }, { hashrateHs: 480e9 }],
    [{ asicTemps: [58, 63, 0, 60] }, { tempC: 63 }],
    [{ foundBlocks: 0, totalFoundBlocks: 2 }, { blockCount: 2 }],
    [{ shutdown: true }, { isPaused: true }],
    [
      { stratum: { pools: [{ connected: false }, { connected: true }] } },
      { isPoolConnected: true },
    ],
    [{ stratum: undefined, isStratumConnected: false }, { isPoolConnected: false }],
    [{ stratum: undefined, isUsingFallbackStratum: true }, { isOnFallbackPool: true }],
    [{ defaultFrequency: 700 }, { workMode: null }],
  ])('reads %j as %j', async (keys, expected) => {
    expect(await connectControl(overrideInfo('nerd', keys)).readMiner()).toMatchObject(expected);
  });

  it('reports the fallback pool while it is in use', async () => {
    const reading = await connectControl('nerd', { settings: { activePoolIndex: 1 } }).readMiner();

    expect(reading.poolUrl).toBe('stratum+tcp://backup.example:3333');
  });

  it('reports a pool outage with one request on 1.0', async () => {
    const { readMiner, miner } = connectControl('nerd', { faults: { isPoolDown: true } });

    expect((await readMiner()).isPoolConnected).toBe(false);
    expect(miner.requests).toHaveLength(1);
  });

  it('reads the pause of 2.x from the dashboard route', async () => {
    const { setPaused, readMiner, miner } = connectControl('nerd-2');

    await setPaused(true);

    expect(listWrites(miner)).toEqual([['POST /api/system/pause']]);
    expect((await readMiner()).isPaused).toBe(true);
  });

  it.each([
    [1, 'overheat_protection'],
    [4, 'regulator'],
  ])('reads boardError=%i as fault=%s', async (boardError, expectedFault) => {
    const profile = overrideReply('nerd-2', '/api/v2/dashboard', () =>
      replyWithJson({ system: { boardError } }),
    );

    const reading = await connectControl(profile, { faults: { isStuck: true } }).readMiner();

    expect(reading.fault).toBe(expectedFault);
  });
});

describe('writes', () => {
  it.each([
    [{ pool: POOL_WITHOUT_PASSWORD }, { ...NEW_POOL_KEYS, stratumTLS: false, stratumProtocol: 0 }],
    [{ workMode: 'Eco' }, { frequency: 500, coreVoltage: 1140 }],
    [
      { freqMHz: 575, voltageMv: 1130 },
      { frequency: 575, coreVoltage: 1130 },
    ],
    [{ fan: { mode: 'auto' } }, { autofanspeed: 2 }],
    [{ fan: { mode: 'manual', speedPct: 70 } }, { autofanspeed: 0, manualFanSpeed: 70 }],
  ] as const)('writes %j', async (change, expectedBody) => {
    const { writeSettings, miner } = connectControl('nerd');

    await writeSettings(change);

    expect(listWrites(miner)).toEqual([[PATCH, expectedBody]]);
  });

  it.each([
    [{}, ACCEPTED],
    [{ stratum: undefined }, NEEDS_RESTART],
  ])('reports when a pool change takes effect', async (keys, expectedResult) => {
    const { writeSettings } = connectControl(overrideInfo('nerd', keys));

    expect(await writeSettings({ pool: POOL_WITHOUT_PASSWORD })).toEqual({ pool: expectedResult });
  });
});

describe('one-time code', () => {
  it('is announced in the control state', async () => {
    expect((await connectControl('nerd-otp').readControlState()).needsOneTimeCode).toBe(true);
  });

  it('authorises all fields in one request, also when typed with a space', async () => {
    const oneTimeCode = NERD_ONE_TIME_CODE.replace(/^\d{3}/, '$& ');
    const { writeSettings, miner } = connectControl('nerd-otp', {}, { oneTimeCode });

    const results = await writeSettings({ pool: POOL_WITHOUT_PASSWORD, freqMHz: 550 });

    expect(results).toEqual({ pool: ACCEPTED, freqMHz: ACCEPTED });
    expect(listWrites(miner)).toHaveLength(1);
  });

  it.each([null, '', '12345', '123456\r\nX: y'])('sends no write with %j', async (oneTimeCode) => {
    const { writeSettings, miner } = connectControl('nerd-otp', {}, { oneTimeCode });

    await expect(writeSettings({ freqMHz: 550 })).rejects.toMatchObject({ kind: 'one_time_code' });
    expect(listWrites(miner)).toEqual([]);
  });

  it('does not retry a wrong code', async () => {
    const { writeSettings, miner } = connectControl('nerd-otp', {}, { oneTimeCode: '000000' });

    await expect(writeSettings({ freqMHz: 550 })).rejects.toMatchObject({ kind: 'one_time_code' });
    expect(listWrites(miner)).toHaveLength(1);
  });

  it("passes on the device's lockout message", async () => {
    const { writeSettings } = connectControl('nerd-otp', {}, { oneTimeCode: '000000' });
    await Promise.allSettled(Array.from({ length: 5 }, () => writeSettings({ freqMHz: 550 })));

    await expect(writeSettings({ freqMHz: 550 })).rejects.toMatchObject({
      deviceMessage: 'blocked for 5 minutes',
    });
  });

  it('is not needed for a reboot from 1.0.36 on', async () => {
    const { reboot, miner } = connectControl('nerd-otp');

    await reboot();

    expect(miner.rebootTimes).toHaveLength(1);
  });

  it('is needed for a reboot on 1.0.35', async () => {
    const profile = createNerdProfile({ id: 'nerd-1.0.35', version: 'v1.0.35', hasOtp: true });
    const { reboot, miner } = connectControl(profile);

    await expect(reboot()).rejects.toMatchObject({ kind: 'one_time_code' });
    expect(listWrites(miner)).toEqual([]);
  });
});
