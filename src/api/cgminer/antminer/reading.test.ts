import { connectSimulator } from '../../../../test/driverHarness';
import { buildRpcReply, overrideCommands } from '../../../../test/profileOverrides';
import fc from 'fast-check';

function readModel(model: string, statsRow: object, summaryRow: object = {}) {
  const profile = overrideCommands('antminer', {
    summary: buildRpcReply('summary', summaryRow),
    stats: buildRpcReply('stats', { Type: model }, { 'GHS 5s': 1, ...statsRow }),
  });
  const { driver, connection } = connectSimulator(profile, { hardware: { model } });
  return driver.readMiner(connection);
}

describe('hashrate unit', () => {
  it.each([
    ['Antminer S21', { 'GHS 5s': 200_000 }, 'BTC', 200e12],
    ['Antminer L3+', { 'GHS 5s': '60.00' }, 'LTC', 60e6],
    ['Antminer L7', { 'GHS 5s': 40, 'GHS av': 9000 }, 'LTC', 40e6],
    ['Antminer L7', { 'GHS 5s': 40, rate_unit: 'MH' }, 'LTC', 40e6],
    ['Antminer L9', { 'GHS 5s': 16 }, 'LTC', 16e9],
    ['Antminer Z9-Mini', { 'GHS 5s': '15.00' }, 'ZEC', 15e3],
    ['Antminer Z15', { 'GHS 5s': '420000', rate_unit: 'GH' }, 'ZEC', 420e3],
    ['Antminer KS3', { 'GHS 5s': 9400 }, null, 9.4e12],
  ])('of %s with %j', async (model, row, coin, hashrateHs) => {
    expect(await readModel(model, row)).toMatchObject({ coin, hashrateHs });
  });

  it('follows the label of RT HASHRATE', async () => {
    const summaryRow = { 'GHS 5s': 50, 'RT HASHRATE': '50.00 MH/s', 'THEORY HASHRATE': '9.5 GH/s' };

    expect(await readModel('Antminer L7', {}, summaryRow)).toMatchObject({
      hashrateHs: 50e6,
      expectedHashrateHs: 9.5e9,
    });
  });
});

describe('stats', () => {
  it('finds the hottest value of a dash-separated list with negative values', async () => {
    const sensorList = fc.array(fc.integer({ min: -40, max: 120 }), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(sensorList, async (values) => {
        const hottestC = Math.max(...values);
        const { tempC } = await readModel('Antminer S19', { temp_chip2: values.join('-') });
        expect(tempC).toBe(hottestC > 0 ? hottestC : null);
      }),
      { numRuns: 40 },
    );
  });

  it('ignores temp_max', async () => {
    expect((await readModel('Antminer S9', { temp_max: 99, temp2_7: 71 })).tempC).toBe(71);
  });

  it.each([
    [{ chain_power: '3250 W' }, 3250],
    [{ chain_power: '34.65 (AB)' }, null],
    [{ total_power: 3300 }, 3300],
    [{ chain_consumption6: 400, chain_consumption8: 450 }, 850],
  ])('reads the power of %j', async (row, powerW) => {
    expect((await readModel('Antminer S19', row)).powerW).toBe(powerW);
  });

  it('asks a recent build for its power with the flag new_api', async () => {
    const stats = buildRpcReply('stats', { watt: 3510 });
    const { miner, driver, connection } = connectSimulator(overrideCommands('antminer', { stats }));

    expect((await driver.readMiner(connection)).powerW).toBe(3510);
    expect(miner.requests.map(({ line }) => line)).toContain('{"command":"stats","new_api":true}');
  });

  it('treats 2^64 - 1 as no best share', async () => {
    const profile = overrideCommands('antminer-z15', {
      summary: buildRpcReply('summary', { 'Best Share': 2 ** 64 }),
      pools: buildRpcReply('pools'),
    });
    const { driver, connection } = connectSimulator(profile);

    expect((await driver.readMiner(connection)).bestShare).toBeNull();
  });

  it('offers no write on a third-party port', async () => {
    expect((await readModel('Antminer S19 Hiveon', {})).capabilities).toEqual([]);
  });
});

describe('sleep', () => {
  const SLEEPING = { settings: { isPaused: true } };

  it('is Mode 254 on the 17 series', async () => {
    expect((await readModel('Antminer T17', { 'GHS 5s': 0, Mode: 254 })).isPaused).toBe(true);
  });

  it('is not reported for a stuck S19', async () => {
    const { driver, connection } = connectSimulator('antminer', { faults: { isStuck: true } });

    expect(await driver.readMiner(connection)).toMatchObject({ hashrateHs: 0, isPaused: false });
  });

  it('is not looked up without a credential', async () => {
    const getCredential = () => Promise.resolve(null);
    const { miner, driver, connection } = connectSimulator('antminer', SLEEPING, { getCredential });

    expect((await driver.readMiner(connection)).isPaused).toBe(false);
    expect(miner.requests.filter(({ line }) => line.startsWith('GET'))).toEqual([]);
  });

  it('is looked up with a refused credential only once in a session', async () => {
    const getCredential = () => Promise.resolve({ username: null, secret: 'wrong' });
    const { miner, driver, connection } = connectSimulator('antminer', SLEEPING, { getCredential });

    await driver.readMiner(connection);
    await driver.readMiner(connection);

    expect(miner.requests.filter(({ headers }) => headers.authorization)).toHaveLength(1);
  });
});
