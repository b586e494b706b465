import { connectControl, NEW_POOL, POOL_WITHOUT_PASSWORD } from '../../../test/controlHarness';
import { overrideInfo } from '../../../test/profileOverrides';
import { listWrites } from '../../../test/requestLog';
import { ACCEPTED, NEEDS_RESTART, SHOWN_AFTER_RESTART } from '../writeResults';
import { buildNmaxeReading } from './nmaxeInfo';

const MINING_PATCH = 'PATCH /api/setting/mining';
const PREFERENCE_PATCH = 'PATCH /api/setting/preference';

describe('reading', () => {
  it('reads the nested schema of 3.x', async () => {
    const { readMiner, miner } = connectControl('nmaxe');
    miner.findBlock();

    expect(await readMiner()).toMatchObject({
      hardwareId: miner.macAddress,
      firmware: 'v3.2.02',
      regulatorTempC: 63,
      bestShare: 196e12,
      freqMHz: 575,
      voltageMv: 1250,
      fanPct: 60,
      blockCount: 1,
      networkDifficulty: 163e12,
    });
  });

  it('reads a protection shutdown as a fault', async () => {
    const profile = overrideInfo('nmaxe', { miner: { protection: 'overcurrent' } });

    expect((await connectControl(profile).readMiner()).fault).toBe('regulator');
  });

  it('gives an NMMiner no hashrate and no control', async () => {
    const profile = overrideInfo('nmaxe', { identity: { hwModel: 'NMMiner' } });

    const reading = await connectControl(profile).readMiner();

    expect(reading).toMatchObject({ hashrateHs: null, capabilities: [] });
  });

  it('reads the renamed keys of 2.9.31', async () => {
    const { readMiner } = connectControl('nmaxe-2', { settings: { activePoolIndex: 1 } });

    expect(await readMiner()).toMatchObject({
      hostname: 'miner-41',
      freqMHz: 575,
      voltageMv: 1250,
      fanPct: 60,
      poolUrl: 'stratum+tcp://backup.example:3333',
      isOnFallbackPool: true,
      capabilities: ['reboot'],
    });
  });

  it('reads the Bitaxe keys of older 2.x', () => {
    const url = 'stratum+ssl://pool.example:443';
    const info = { boardVersion: 'NMAxe', hashRate: 500, temp: 50, stratumUserUSED: 'rig' };

    expect(buildNmaxeReading({ ...info, stratumURLUSED: url, stratumURL1: url })).toMatchObject({
      model: 'NMAxe',
      hashrateHs: 500e9,
      tempC: 50,
      poolUrl: url,
      poolWorker: 'rig',
      isOnFallbackPool: false,
    });
  });
});

describe('control', () => {
  it('finds the default preset in the option labels', async () => {
    expect((await connectControl('nmaxe').readControlState()).settings.workMode).toBe('Default');
  });

  it('writes mining and fan settings to their own routes', async () => {
    const { writeSettings, miner } = connectControl('nmaxe');

    const fan = { mode: 'manual', speedPct: 90 } as const;
    const results = await writeSettings({ pool: POOL_WITHOUT_PASSWORD, workMode: 'Eco', fan });

    const primary = { url: 'stratum+tcp://solo.example:4444', user: 'bc1qnew.rig' };
    expect(listWrites(miner)).toEqual([
      [MINING_PATCH, { stratum: { primary }, asicFreqReq: 400, asicVcoreReq: 1200 }],
      [PREFERENCE_PATCH, { fans: [{ id: 0, auto: 0, speed: 90 }] }],
    ]);
    expect(results).toEqual({ pool: ACCEPTED, workMode: ACCEPTED, fan: ACCEPTED });
  });

  it('does not write the mining route for a fan change', async () => {
    const { writeSettings, miner } = connectControl('nmaxe');

    await writeSettings({ fan: { mode: 'auto' } });

    expect(listWrites(miner)).toEqual([[PREFERENCE_PATCH, { fans: [{ id: 0, auto: 1 }] }]]);
  });

  it('keeps TLS when only the login changes', async () => {
    const url = 'stratum+ssl://solo.example:4444';
    const settings = { pools: [{ url, worker: 'old', password: 'x' }] };
    const { writeSettings, miner } = connectControl('nmaxe', { settings });

    await writeSettings({ pool: { ...NEW_POOL, password: 'd=512' } });

    expect(miner.settings.pools).toEqual([{ url, worker: 'bc1qnew.rig', password: 'd=512' }]);
  });

  it('asks for a restart on 3.0.10', async () => {
    const profile = overrideInfo('nmaxe', { identity: { hwModel: 'NMAxe', fwVersion: 'v3.0.10' } });

    const results = await connectControl(profile).writeSettings({
      pool: POOL_WITHOUT_PASSWORD,
      freqMHz: 500,
    });

    expect(results).toEqual({ pool: SHOWN_AFTER_RESTART, freqMHz: NEEDS_RESTART });
  });

  it('returns the JSON error of a refusal', async () => {
    const { writeSettings } = connectControl('nmaxe', { faults: { refusesWrites: true } });

    expect(await writeSettings({ freqMHz: 500 })).toEqual({
      freqMHz: { outcome: 'rejected', deviceMessage: 'nvs_write_failed' },
    });
  });

  it('sends each action to its route', async () => {
    const { identify, setPaused, reboot, miner } = connectControl('nmaxe');

    await identify();
    await setPaused(true);
    await reboot();

    expect(listWrites(miner)).toEqual([
      ['POST /api/swarm/find', {}],
      ['PATCH /api/mining/state', { paused: true }],
      ['POST /api/system/restart'],
    ]);
  });

  it('sends no settings to 2.x', async () => {
    const { writeSettings, miner } = connectControl('nmaxe-2');

    expect(await writeSettings({ pool: POOL_WITHOUT_PASSWORD })).toMatchObject({
      pool: { outcome: 'rejected' },
    });
    expect(listWrites(miner)).toEqual([]);
  });
});

describe('fallback pool', () => {
  it('is reported by 3.x on the first poll after a failover', async () => {
    const { miner, readMiner } = connectControl('nmaxe');
    expect((await readMiner()).isOnFallbackPool).toBe(false);

    miner.settings.activePoolIndex = 1;

    expect((await readMiner()).isOnFallbackPool).toBe(true);
  });

  it('is told from a primary pool with the same URL by its worker', async () => {
    const pools = ['first', 'second'].map((worker) => ({
      url: 'stratum+tcp://pool.example:3333',
      worker,
      password: 'x',
    }));
    const { readMiner } = connectControl('nmaxe-2', { settings: { pools, activePoolIndex: 1 } });

    expect((await readMiner()).isOnFallbackPool).toBe(true);
  });
});
