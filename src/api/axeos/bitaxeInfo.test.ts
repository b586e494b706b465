import { connectControl } from '../../../test/controlHarness';
import { overrideInfo } from '../../../test/profileOverrides';

const STOPPED_KEYS = { hashRate: 0, expectedHashrate: 0 };

function readWithKeys(keys: object, profileId = 'bitaxe') {
  return connectControl(overrideInfo(profileId, keys)).readMiner();
}

it('reads the identity, tuning and health of a Gamma', async () => {
  const { readMiner, miner } = connectControl('bitaxe');

  expect(await readMiner()).toMatchObject({
    hardwareId: miner.macAddress,
    hostname: 'miner-41',
    firmware: 'v2.15.0',
    expectedHashrateHs: 1.2e12,
    regulatorTempC: 65,
    bestShare: miner.bestShare,
    bestShareResolution: 0,
    isPoolConnected: true,
    isOnFallbackPool: false,
    workMode: 'Default',
    freqMHz: 525,
    voltageMv: 1150,
    fanPct: 60,
    fanRpm: 3720,
    wifiRssiDbm: -52,
    blockHeight: miner.blockHeight,
    networkDifficulty: miner.networkDifficulty,
  });
});

it('reads a rounded best share with its resolution', async () => {
  const { readMiner, miner } = connectControl('bitaxe-2.4');
  miner.bestShare = 4_293_000_000;

  expect(await readMiner()).toMatchObject({ bestShare: 4.29e9, bestShareResolution: 1e7 });
});

it('calculates the expected hashrate where the firmware reports none', async () => {
  const reading = await readWithKeys({ smallCoreCount: 1000, frequency: 500 }, 'bitaxe-2.4');

  expect(reading.expectedHashrateHs).toBe(500e9);
});

it.each([
  [{ temp: 61, temp2: 64 }, 64],
  [{ temp: 61, temp2: 0 }, 61],
  [{ temp: -1, temp2: -1 }, null],
  [{ temp: 127.875, temp2: -1 }, null],
])('takes the hottest valid sensor of %j', async (keys, expectedTempC) => {
  expect((await readWithKeys(keys)).tempC).toBe(expectedTempC);
});

it('omits the stored fan duty that early firmware reports in automatic mode', async () => {
  const reading = await readWithKeys({ fanrpm: undefined, fanSpeedRpm: 5100 }, 'bitaxe-2.4');

  expect(reading).toMatchObject({ fanPct: null, fanRpm: 5100 });
});

it('reports the fallback pool while it is in use', async () => {
  const { readMiner } = connectControl('bitaxe', { settings: { activePoolIndex: 1 } });

  expect(await readMiner()).toMatchObject({
    poolUrl: 'stratum+tcp://backup.example:3333',
    isOnFallbackPool: true,
  });
});

it.each([
  ['bitaxe-2.4', null],
  ['bitaxe-2.12', 1],
  ['bitaxe', 2],
])('reports two blocks on %s as blockCount=%s', async (profileId, expectedCount) => {
  const { readMiner, miner } = connectControl(profileId);
  miner.findBlock();
  miner.findBlock();

  expect((await readMiner()).blockCount).toBe(expectedCount);
});

it('treats a height and difficulty of 0 as unknown', async () => {
  const reading = await readWithKeys({ blockHeight: 0, networkDifficulty: 0 }, 'bitaxe-2.16');

  expect(reading).toMatchObject({ blockHeight: null, networkDifficulty: null });
});

it('does not classify a pause as a pool outage', async () => {
  const { readMiner } = connectControl('bitaxe', { settings: { isPaused: true } });

  expect(await readMiner()).toMatchObject({ isPaused: true, isPoolConnected: null, tempC: null });
});

it('detects a pool outage although poolConnectionInfo is stale', async () => {
  const { readMiner } = connectControl('bitaxe', { faults: { isPoolDown: true } });

  expect(await readMiner()).toMatchObject({ hashrateHs: 0, isPoolConnected: false, fault: null });
});

it('does not classify a stall as a pool outage', async () => {
  const { readMiner } = connectControl('bitaxe', { faults: { isStuck: true } });

  expect(await readMiner()).toMatchObject({ hashrateHs: 0, isPoolConnected: true });
});

it.each([
  [{ poolConnectionInfo: 'Not Connected' }, false],
  [{ poolConnectionInfo: 'SV2: Pool unreachable' }, false],
  [{ poolConnectionInfo: 'IPv6 (TLS)' }, true],
  [{ poolConnectionInfo: 'Not Connected', uptimeSeconds: 0 }, null],
])('derives the pool state from %j', async (keys, expected) => {
  expect((await readWithKeys(keys)).isPoolConnected).toBe(expected);
});

it.each([
  [{ power_fault: 'Power Fault Detected.' }, 'regulator'],
  [{ ...STOPPED_KEYS, hardware_fault: 'Fan fault' }, 'hardware'],
  [{ overheat_mode: 1 }, 'overheat_protection'],
  [{ ...STOPPED_KEYS, temp: 76, autofanspeed: 0, manualFanSpeed: 100 }, 'overheat_protection'],
])('reports %j as fault=%s and not as a pool outage', async (keys, fault) => {
  expect(await readWithKeys(keys)).toMatchObject({ fault, isPoolConnected: null });
});

it('names a fork by its chip when it reuses a board number', async () => {
  expect((await readWithKeys({ boardVersion: '302' })).model).toBe('Bitaxe BM1370');
});

it('monitors an unknown chip without offering tuning', async () => {
  expect(await readWithKeys({ ASICModel: 'BM9999' }, 'bitaxe-2.4')).toMatchObject({
    hashrateHs: 625e9,
    capabilities: ['pool', 'reboot', 'fan'],
  });
});
