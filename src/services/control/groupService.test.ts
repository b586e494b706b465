import { launchControlApp, SAVED_POOL_DRAFT } from '../../../test/controlApp';
import { listHttpWrites } from '../../../test/requestLog';
import type { TestApp } from '../../../test/testApp';
import type { GroupAction } from '../../domain/groupAction';

const ECO_ACTION: GroupAction = { kind: 'workMode', level: 'eco' };

function runGroup(app: TestApp, action: GroupAction) {
  const { groups, miners } = app.services;
  const minerIds = [...miners.store.getState().miners.keys()];
  return app.clock.runUntilSettled(groups.startRun('axeos', action, minerIds));
}

function listResults(app: TestApp) {
  const { run } = app.services.groups.store.getState();
  return run?.members.map(({ id }) => run.results.get(id));
}

/** Calls `callback` once, when the run starts on `minerId`. */
function onMinerStart(app: TestApp, minerId: string, callback: () => unknown) {
  const unsubscribe = app.services.groups.store.subscribe(({ run }) => {
    if (run?.activeMinerId !== minerId) return;
    unsubscribe();
    callback();
  });
}

function launchWithRefusingMiner() {
  return launchControlApp(['bitaxe', { faults: { refusesWrites: true } }], ['nerd']);
}

it('continues after a refusal', async () => {
  const { app } = await launchWithRefusingMiner();

  await runGroup(app, ECO_ACTION);

  expect(listResults(app)).toMatchObject([{ outcome: 'rejected' }, { outcome: 'applied' }]);
});

it('retries only the failed miner', async () => {
  const { app, first, second } = await launchWithRefusingMiner();
  await runGroup(app, ECO_ACTION);

  first.device.faults.refusesWrites = false;
  await app.clock.runUntilSettled(app.services.groups.retryFailures());

  expect(listResults(app)).toEqual([{ outcome: 'applied' }, { outcome: 'applied' }]);
  expect(listHttpWrites(second.device)).toHaveLength(1);
});

it('switches each miner to the saved pool with its own worker suffix and the pool’s mode', async () => {
  const { app, miners } = await launchControlApp(
    ['nerd', { hostname: 'desk' }],
    ['nerd', { hostname: 'shelf' }],
  );
  const pool = await app.services.savedPools.savePool({
    ...SAVED_POOL_DRAFT,
    mode: 'pool',
    password: 'd=512',
  });

  await runGroup(app, { kind: 'pool', pool });

  const url = 'stratum+tcp://solo.example:21496';
  expect(miners.map(({ device }) => device.settings.pools[0])).toEqual([
    { url, worker: 'bc1qnew.desk', password: 'd=512' },
    { url, worker: 'bc1qnew.shelf', password: 'd=512' },
  ]);
  expect(miners.map(({ id }) => app.services.miners.getMiner(id)?.mode)).toEqual(['pool', 'pool']);
});

it('reboots only the miners whose change needs a restart', async () => {
  const { app, miners } = await launchControlApp(['bitaxe'], ['nerd']);
  const pool = await app.services.savedPools.savePool(SAVED_POOL_DRAFT);
  await runGroup(app, { kind: 'pool', pool });

  await app.clock.runUntilSettled(app.services.groups.rebootPendingMiners());

  expect(miners.map(({ device }) => device.rebootTimes.length)).toEqual([1, 0]);
});

it('sends nothing when the saved password cannot be read', async () => {
  const { app, device } = await launchControlApp(['nerd']);
  const pool = await app.services.savedPools.savePool({ ...SAVED_POOL_DRAFT, password: 'd=512' });
  app.phone.secrets.clear();

  await runGroup(app, { kind: 'pool', pool });

  expect(listResults(app)).toMatchObject([{ reason: 'credential_unavailable' }]);
  expect(listHttpWrites(device)).toEqual([]);
});

it('skips miners that are deleted or given another coin during the run', async () => {
  const { app, first, second, third } = await launchControlApp(
    ['nerd', { faults: { replyDelayMs: 100 } }],
    ['nerd'],
    ['nerd'],
  );
  const { miners, savedPools } = app.services;
  const pool = await savedPools.savePool(SAVED_POOL_DRAFT);
  onMinerStart(app, first.id, () =>
    Promise.all([miners.deleteMiner(second.id), miners.updateMiner(third.id, { coin: 'LTC' })]),
  );

  await runGroup(app, { kind: 'pool', pool });

  expect(listResults(app)).toMatchObject([
    { outcome: 'applied' },
    { reason: 'deleted' },
    { reason: 'other_coin' },
  ]);
  expect([second, third].flatMap(({ device }) => listHttpWrites(device))).toEqual([]);
});

it('finishes the miner in progress when it is stopped, and no other', async () => {
  const { app, miners, first } = await launchControlApp(['bitaxe'], ['bitaxe']);
  onMinerStart(app, first.id, app.services.groups.stopRun);

  await runGroup(app, { kind: 'reboot' });

  expect(listResults(app)).toMatchObject([{ outcome: 'sent' }, { reason: 'stopped' }]);
  expect(miners.map(({ device }) => device.rebootTimes.length)).toEqual([1, 0]);
});

it('ignores a second start while a run is in progress', async () => {
  const { app, id, device } = await launchControlApp([
    'bitaxe',
    { faults: { ignoresReboot: true } },
  ]);
  const startRun = () => app.services.groups.startRun('axeos', { kind: 'reboot' }, [id]);

  await app.clock.runUntilSettled(Promise.all([startRun(), startRun()]));

  expect(device.rebootTimes).toHaveLength(1);
});

it('sets solo or pool without a write to the device', async () => {
  const { app, id, device } = await launchControlApp(['bitaxe', { fields: { mode: 'solo' } }]);

  await runGroup(app, { kind: 'mode', mode: 'pool' });

  expect(app.services.miners.getMiner(id)?.mode).toBe('pool');
  expect(listHttpWrites(device)).toEqual([]);
});
