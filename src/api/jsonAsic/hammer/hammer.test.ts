import { replyWithJson } from '../../../../dev/simulators/simulatorProfile';
import { connectControl, NEW_POOL } from '../../../../test/controlHarness';
import { interceptHttp, replaceReplies } from '../../../../test/profileOverrides';
import { listJsonBodies } from '../../../../test/requestLog';
import { parseControlState } from './config';

const PUT_CONFIG = 'PUT /v2/miner/config';

function connectWithData(path: string, data: object) {
  return connectControl(replaceReplies('hammer', { [path]: { ok: true, data } }));
}

describe('reading', () => {
  it('reports no chip voltage for a series string', async () => {
    expect((await connectControl('hammer').readMiner()).voltageMv).toBeNull();
  });

  it('reports the voltage of a single chip in mV', async () => {
    const profile = replaceReplies('hammer', {
      '/v2/device/info': { ok: true, data: { device_model: 'THOR X1', detected_chips_count: 1 } },
    });
    const { readMiner } = connectControl(profile, { settings: { voltageMv: 980 } });

    expect((await readMiner()).voltageMv).toBe(980);
  });

  it('uses the board temperature without chip sensors', async () => {
    const { readMiner } = connectWithData('/v2/miner/status', { temp_board: 51, chips: [] });

    expect((await readMiner()).tempC).toBe(51);
  });

  it('parses a rounded best share with its resolution', async () => {
    const { readMiner } = connectWithData('/v2/miner/status', { bestDiff: '22M' });

    expect(await readMiner()).toMatchObject({ bestShare: 22e6, bestShareResolution: 1e6 });
  });

  it('reports tripped overheat protection', async () => {
    const { readMiner } = connectWithData('/v2/miner/status', { overheat_mode: 1 });

    expect((await readMiner()).fault).toBe('overheat_protection');
  });

  it('reports a hardware fault when no chip is detected', async () => {
    const { miner, readMiner } = connectWithData('/v2/device/info', { detected_chips_count: 0 });
    miner.faults.isStuck = true;

    expect((await readMiner()).fault).toBe('hardware');
  });

  it('loses only the uptime when the device status is missing', async () => {
    const { readMiner } = connectControl(replaceReplies('hammer', { '/v2/device/status': {} }));

    expect(await readMiner()).toMatchObject({ hashrateHs: 5e12, uptimeS: null });
  });
});

describe('control', () => {
  it('bounds the tuning by the two factory profiles', async () => {
    expect(await connectControl('hammer').readControlState()).toMatchObject({
      frequencyRange: { min: 600, max: 750 },
      voltageRange: { min: 4500, max: 4800, step: 10 },
    });
  });

  it('offers no tuning without the factory profiles', async () => {
    const { readControlState } = connectWithData('/v2/miner/config', { core_frequency: 800 });

    expect(await readControlState()).toMatchObject({
      capabilities: ['pool', 'workMode', 'fan', 'reboot'],
      frequencyRange: null,
      voltageRange: null,
    });
  });

  it('sends the voltage in units of 10 mV', async () => {
    const { miner, writeSettings } = connectControl('hammer');

    await writeSettings({ voltageMv: 4600 });

    expect(listJsonBodies(miner, PUT_CONFIG)).toMatchObject([
      { boot_mode: 2, core_voltage: 460, coreCustomizeVoltage: 460 },
    ]);
  });

  it('keeps the configured voltage when only the frequency changes', async () => {
    const { writeSettings, readControlState } = connectControl('hammer');

    await writeSettings({ freqMHz: 650 });

    expect((await readControlState()).settings).toMatchObject({ freqMHz: 650, voltageMv: 4500 });
  });

  it('prefers an explicit frequency to that of the work mode', async () => {
    const { miner, writeSettings } = connectControl('hammer');

    await writeSettings({ workMode: 'Overclock', freqMHz: 720 });

    expect(miner.settings).toMatchObject({ freqMHz: 720, voltageMv: 4800 });
  });

  it('sends the stored object with only boot_mode changed for a work mode', async () => {
    const config = { boot_mode: 0, core_voltage: 450, unknown_key: 'kept' };
    const { miner, writeSettings } = connectWithData('/v2/miner/config', config);

    await writeSettings({ workMode: 'Overclock' });

    expect(listJsonBodies(miner, PUT_CONFIG)).toEqual([{ ...config, boot_mode: 1 }]);
  });

  it('sends the pool host without a scheme and the worker under both keys', async () => {
    const { miner, writeSettings } = connectWithData('/v2/miner/config', {});

    await writeSettings({ pool: NEW_POOL });

    expect(listJsonBodies(miner, PUT_CONFIG)).toEqual([
      {
        pool_url: 'solo.example',
        pool_port: 4444,
        pool_worker: 'bc1qnew.rig',
        worker_name: 'bc1qnew.rig',
        worker_password: 'new-secret',
      },
    ]);
  });

  it.each([
    [{ mode: 'auto' } as const, { fan_mode: 0 }],
    [{ mode: 'manual', speedPct: 80 } as const, { fan_mode: 1, fan_target_speed: 80 }],
  ])('sends fan=%j as %j', async (fan, expectedBody) => {
    const { miner, writeSettings } = connectWithData('/v2/miner/config', {});

    await writeSettings({ fan });

    expect(listJsonBodies(miner, PUT_CONFIG)).toEqual([expectedBody]);
  });

  it('needs a restart for the work mode but not for the fan', async () => {
    const { writeSettings } = connectControl('hammer');

    expect(await writeSettings({ workMode: 'Overclock', fan: { mode: 'auto' } })).toEqual({
      workMode: { outcome: 'needs_restart', isReadable: true },
      fan: { outcome: 'accepted' },
    });
  });

  it('masks the password in a refusal with status 200', async () => {
    const profile = interceptHttp('hammer', ({ method }) =>
      method === 'PUT' ? replyWithJson({ ok: false, message: 'Bad value new-secret' }) : undefined,
    );

    expect(await connectControl(profile).writeSettings({ pool: NEW_POOL })).toEqual({
      pool: { outcome: 'rejected', deviceMessage: 'Bad value •••' },
    });
  });

  it('does not repeat a write whose connection drops', async () => {
    const profile = interceptHttp('hammer', ({ method }) => (method === 'PUT' ? null : undefined));
    const { miner, writeSettings } = connectControl(profile);

    expect(await writeSettings({ freqMHz: 650 })).toEqual({ freqMHz: { outcome: 'unanswered' } });
    expect(listJsonBodies(miner, PUT_CONFIG)).toHaveLength(1);
  });
});

it('does not offer the custom mode while its values are unknown', () => {
  const { workModes } = parseControlState({ boot_mode: 0, Customizefrequency: 0 });

  expect(workModes.map(({ id }) => id)).toEqual(['Normal', 'Overclock']);
});
