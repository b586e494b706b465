import { NERD_ONE_TIME_CODE } from '../../../dev/simulators/profiles/axeos/nerdOtp';
import { launchControlApp, NEW_POOL } from '../../../test/controlApp';
import { listHttpWrites } from '../../../test/requestLog';
import { isStored } from '../../domain/controlResult';

it.each([
  'bitaxe',
  'bitaxe-2.4',
  'bitaxe-2.16',
  'nerd',
  'nmaxe',
  'goldshell',
  'hammer',
  'elphapex',
  'apollo',
  'cgminer',
  'antminer',
  'antminer-z15',
  'luxos',
  'vnish',
  'avalon-nano3s',
])('switches the pool of %s and raises no pool-change notice', async (profileId) => {
  const { app, id, runControl } = await launchControlApp([profileId]);

  const result = await runControl((control) => control.applySettings(id, { pool: NEW_POOL }));
  expect(result).toMatchObject({ outcome: 'written' });
  const poolResult = result.outcome === 'written' ? result.fields.pool : undefined;
  expect(isStored(poolResult)).toBe(true);
  if (poolResult?.outcome === 'needs_restart')
    await runControl((control) => control.rebootMiner(id));
  await app.advancePolls(30);

  expect(app.getStatus(id).reading).toMatchObject({
    poolUrl: 'stratum+tcp://solo.example:21496',
    poolWorker: NEW_POOL.worker,
  });
  expect(app.services.poolWatch.store.getState().states.get(id)?.deviation).toBeNull();
});

it('sends only the changed field, once', async () => {
  const { id, device, runControl } = await launchControlApp(['bitaxe']);

  const result = await runControl((control) => control.applySettings(id, { freqMHz: 550 }));

  expect(result).toMatchObject({ fields: { freqMHz: { outcome: 'applied' } } });
  expect(listHttpWrites(device).map(({ body }) => body)).toEqual(['{"frequency":550}']);
});

it('sends nothing when one value is out of range', async () => {
  const { id, device, runControl } = await launchControlApp(['bitaxe']);

  const change = { freqMHz: 550, voltageMv: 11_500 };
  const result = await runControl((control) => control.applySettings(id, change));

  expect(result).toMatchObject({ outcome: 'failed', reason: 'out_of_range' });
  expect(listHttpWrites(device)).toEqual([]);
});

it('reports an acknowledged and ignored write as unconfirmed, without repeating it', async () => {
  const { id, device, runControl } = await launchControlApp([
    'bitaxe',
    { faults: { ignoresWrites: true } },
  ]);

  const result = await runControl((control) => control.applySettings(id, { freqMHz: 550 }));

  expect(result).toMatchObject({
    fields: { freqMHz: { outcome: 'unconfirmed', cause: 'value_differs' } },
  });
  expect(listHttpWrites(device)).toHaveLength(1);
});

it('reports a refusal with the message of the device', async () => {
  const { id, runControl } = await launchControlApp([
    'bitaxe',
    { faults: { refusesWrites: true } },
  ]);

  const result = await runControl((control) => control.applySettings(id, { pool: NEW_POOL }));

  expect(result).toMatchObject({
    fields: { pool: { outcome: 'rejected', deviceMessage: 'Wrong API input' } },
  });
});

it('withdraws the expected pool after a refusal', async () => {
  const { app, id, runControl } = await launchControlApp([
    'bitaxe',
    { faults: { refusesWrites: true } },
  ]);

  await runControl((control) => control.applySettings(id, { pool: NEW_POOL }));

  expect(app.services.poolWatch.getAcceptedWorkers(id)).not.toContain(NEW_POOL.worker);
});

it('reports a write as unconfirmed when the device stays unresponsive', async () => {
  const { id, device, runControl } = await launchControlApp(['bitaxe']);

  const result = await runControl((control) =>
    control.applySettings(id, () => {
      device.faults.isOffline = true;
      return { freqMHz: 550 };
    }),
  );

  expect(result).toMatchObject({
    fields: { freqMHz: { outcome: 'unconfirmed', cause: 'no_reply' } },
  });
});

it('does not claim that a password, which no device shows, was applied', async () => {
  const { id, device, runControl } = await launchControlApp(['nerd']);
  const pool = {
    ...NEW_POOL,
    host: 'pool.example',
    port: 3333,
    worker: `bc1qexample.${device.hostname}`,
  };

  const result = await runControl((control) => control.applySettings(id, { pool }));

  expect(result).toMatchObject({
    fields: { pool: { outcome: 'unconfirmed', cause: 'not_readable' } },
  });
});

it('derives a change from values that are newer than the last poll', async () => {
  const { id, device, runControl } = await launchControlApp(['bitaxe']);
  device.settings.freqMHz = 490;

  await runControl((control) =>
    control.applySettings(id, ({ state }) => ({ freqMHz: (state.settings.freqMHz ?? 0) - 25 })),
  );

  expect(device.settings.freqMHz).toBe(465);
});

it('runs the operations on one miner one after another', async () => {
  const { id, device, runControl } = await launchControlApp(['bitaxe']);

  await runControl((control) => {
    const lowerFrequency = () =>
      control.applySettings(id, ({ state }) => ({ freqMHz: (state.settings.freqMHz ?? 0) - 25 }));
    return Promise.all([lowerFrequency(), lowerFrequency()]);
  });

  expect(device.settings.freqMHz).toBe(475);
});

it.each([
  [undefined, { reason: 'one_time_code' }, 0],
  ['000000', { reason: 'one_time_code' }, 1],
  [NERD_ONE_TIME_CODE, { fields: { fan: { outcome: 'applied' } } }, 1],
])('with oneTimeCode=%s gives %j after %i requests', async (oneTimeCode, expected, writeCount) => {
  const { id, device, runControl } = await launchControlApp(['nerd-otp']);

  const result = await runControl((control) =>
    control.applySettings(id, { fan: { mode: 'manual', speedPct: 80 } }, { oneTimeCode }),
  );

  expect(result).toMatchObject(expected);
  expect(listHttpWrites(device)).toHaveLength(writeCount);
});

it('asks for the password when the device refuses the stored one', async () => {
  const { id, device, runControl } = await launchControlApp(['antminer']);
  device.secret = 'changed';

  const result = await runControl((control) => control.applySettings(id, { pool: NEW_POOL }));

  expect(result).toMatchObject({ outcome: 'failed', reason: 'unauthorized' });
});

it('says that a read-only firmware is unsupported', async () => {
  const { id, runControl } = await launchControlApp(['whatsminer']);

  const result = await runControl((control) => control.applySettings(id, { pool: NEW_POOL }));

  expect(result).toMatchObject({ outcome: 'failed', reason: 'unsupported' });
});

it('sends no request without a local network', async () => {
  const { app, id, device, runControl } = await launchControlApp(['bitaxe']);
  app.phone.setConditions({ isOnWifi: false });
  await app.clock.advanceTime(0);
  device.requests.length = 0;

  const result = await runControl((control) => control.applySettings(id, { freqMHz: 550 }));

  expect(result).toMatchObject({ reason: 'no_network' });
  expect(device.requests).toEqual([]);
});
