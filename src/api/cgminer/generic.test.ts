import { denyAccess } from '../../../dev/simulators/profiles/cgminer/envelope';
import { connectControl, NEW_POOL } from '../../../test/controlHarness';
import { buildRpcReply, overrideCommands } from '../../../test/profileOverrides';
import { listCommands } from '../../../test/requestLog';

const POOL_WRITE_PATTERN = /^\w+pool\|/;

describe('reading', () => {
  it('keeps a hashrate of 0 although the lifetime mean is high', async () => {
    const summary = buildRpcReply('summary', { 'MHS av': 900, 'MHS 5s': 0, 'MHS 1m': 400 });
    const { driver, connection } = connectControl(overrideCommands('cgminer', { summary }));

    expect((await driver.readMiner(connection)).hashrateHs).toBe(0);
  });

  it('sums the boards when summary is denied', async () => {
    const profile = overrideCommands('cgminer', {
      summary: denyAccess('summary'),
      devs: buildRpcReply('devs', { 'MHS 5s': 2 }, { 'MHS 5s': '3' }),
    });
    const { driver, connection } = connectControl(profile);

    expect((await driver.readMiner(connection)).hashrateHs).toBe(5e6);
  });

  it('reports the network difficulty of a Scrypt miner', async () => {
    const { driver, connection } = connectControl('cgminer', { hardware: { coin: 'LTC' } });

    expect(await driver.readMiner(connection)).toMatchObject({
      coin: 'LTC',
      networkDifficulty: 163e12,
    });
  });

  it('has no coin for another hash method', async () => {
    const coin = buildRpcReply('coin', { 'Hash Method': 'x11' });
    const { driver, connection } = connectControl(overrideCommands('cgminer', { coin }));

    expect((await driver.readMiner(connection)).coin).toBeNull();
  });

  it('offers no write to a client with read access', async () => {
    const check = buildRpcReply('check', { Exists: 'Y', Access: 'N' });
    const { driver, connection } = connectControl(overrideCommands('cgminer', { check }));

    expect((await driver.readMiner(connection)).capabilities).toEqual([]);
  });
});

describe('pool switch', () => {
  it('adds the pool with escaped commas, then switches to its id', async () => {
    const { miner, writeSettings } = connectControl('cgminer');

    await writeSettings({ pool: { ...NEW_POOL, password: 'd=1,x' } });

    expect(listCommands(miner, POOL_WRITE_PATTERN)).toEqual([
      'addpool|stratum+tcp://solo.example:4444,bc1qnew.rig,d=1\\,x',
      'switchpool|2',
    ]);
    expect(miner.settings.pools[0]?.password).toBe('d=1,x');
  });

  it('switches to a listed pool without adding it again', async () => {
    const { miner, writeSettings } = connectControl('cgminer');
    const pool = {
      host: 'backup.example',
      port: 3333,
      worker: 'bc1qexample.miner-41',
      password: null,
    };

    await writeSettings({ pool });

    expect(listCommands(miner, POOL_WRITE_PATTERN)).toEqual(['switchpool|1']);
  });

  it('replaces the entry of a listed pool whose password changes', async () => {
    const { miner, writeSettings } = connectControl('cgminer');
    const pool = {
      host: 'pool.example',
      port: 3333,
      worker: 'bc1qexample.miner-41',
      password: 'p',
    };

    await writeSettings({ pool });

    expect(miner.settings.pools.map(({ password }) => password)).toEqual(['p', 'backup-secret']);
  });

  it('waits until the new pool is alive', async () => {
    const { clock, miner, writeSettings } = connectControl('cgminer', {
      faults: { isPoolDown: true },
    });
    clock.startTimer(2500, () => (miner.faults.isPoolDown = false));

    expect(await writeSettings({ pool: NEW_POOL })).toEqual({ pool: { outcome: 'accepted' } });
  });

  it('removes a pool that stays dead, and does not switch to it', async () => {
    const { miner, writeSettings } = connectControl('cgminer');

    const results = await writeSettings({ pool: { ...NEW_POOL, host: 'typo.invalid' } });

    expect(results.pool?.outcome).toBe('rejected');
    expect(listCommands(miner, /^(switch|remove)pool/)).toEqual(['removepool|2']);
  });

  it('does not switch when the added pool is not listed', async () => {
    const { miner, writeSettings } = connectControl('cgminer', { faults: { ignoresWrites: true } });

    expect(await writeSettings({ pool: NEW_POOL })).toEqual({ pool: { outcome: 'unanswered' } });
    expect(listCommands(miner, /^switchpool/)).toEqual([]);
  });

  it('masks the escaped password that a refusal echoes', async () => {
    const message = "Invalid addpool details 'url,user,top\\,secret'";
    const profile = overrideCommands('cgminer', { addpool: { status: 'E', code: 53, message } });

    const results = await connectControl(profile).writeSettings({
      pool: { ...NEW_POOL, password: 'top,secret' },
    });

    expect(results.pool).toMatchObject({ deviceMessage: "Invalid addpool details 'url,user,•••'" });
  });

  it('is lost at a restart', async () => {
    const { miner, control, connection, writeSettings } = connectControl('cgminer');
    const configuredPools = [...miner.settings.pools];
    await writeSettings({ pool: NEW_POOL });

    await control.reboot(connection);

    expect(listCommands(miner).at(-1)).toBe('restart');
    expect(miner.settings.pools).toEqual(configuredPools);
  });
});
