import { launchControlWorld, listHttpWrites, SAVED_POOL_DRAFT } from '../../../test/controlWorld';
import type { TestWorld } from '../../../test/testWorld';
import type { GroupAction } from '../../domain/groupAction';

const ECO_ACTION: GroupAction = { kind: 'workMode', level: 'eco' };

function runGroup(world: TestWorld, action: GroupAction) {
  const { groups, miners } = world.services;
  const minerIds = [...miners.store.getState().miners.keys()];
  return world.clock.runUntilSettled(groups.startRun('axeos', action, minerIds));
}

function listResults(world: TestWorld) {
  const { run } = world.services.groups.store.getState();
  return run?.members.map(({ id }) => run.results.get(id));
}

/** Calls `callback` once, when the run starts on `minerId`. */
function onMinerStart(world: TestWorld, minerId: string, callback: () => unknown) {
  const unsubscribe = world.services.groups.store.subscribe(({ run }) => {
    if (run?.activeMinerId !== minerId) return;
    unsubscribe();
    callback();
  });
}

it('continues after a refusal, and retries only the failure', async () => {
  const { world, first, second } = await launchControlWorld(
    ['bitaxe', { faults: { refusesWrites: true } }],
    ['nerd'],
  );
  await runGroup(world, ECO_ACTION);
  expect(listResults(world)).toMatchObject([{ outcome: 'rejected' }, { outcome: 'applied' }]);

  first.device.faults.refusesWrites = false;
  await world.clock.runUntilSettled(world.services.groups.retryFailures());

  expect(listResults(world)).toEqual([{ outcome: 'applied' }, { outcome: 'applied' }]);
  expect(listHttpWrites(second.device)).toHaveLength(1);
});

it('switches each miner to the saved pool with its own worker suffix and the pool’s mode', async () => {
  const { world, miners } = await launchControlWorld(
    ['nerd', { hostname: 'desk' }],
    ['nerd', { hostname: 'shelf' }],
  );
  const pool = await world.services.savedPools.savePool({
    ...SAVED_POOL_DRAFT,
    mode: 'pool',
    password: 'd=512',
  });

  await runGroup(world, { kind: 'pool', pool });

  const url = 'stratum+tcp://solo.example:21496';
  expect(miners.map(({ device }) => device.settings.pools[0])).toEqual([
    { url, worker: 'bc1qnew.desk', password: 'd=512' },
    { url, worker: 'bc1qnew.shelf', password: 'd=512' },
  ]);
  expect(miners.map(({ id }) => world.services.miners.getMiner(id)?.mode)).toEqual([
    'pool',
    'pool',
  ]);
});

it('reboots only the miners whose change needs a restart', async () => {
  const { world, miners } = await launchControlWorld(['bitaxe'], ['nerd']);
  const pool = await world.services.savedPools.savePool(SAVED_POOL_DRAFT);
  await runGroup(world, { kind: 'pool', pool });

  await world.clock.runUntilSettled(world.services.groups.rebootPendingMiners());

  expect(miners.map(({ device }) => device.rebootTimes.length)).toEqual([1, 0]);
});

it('sends nothing when the saved password cannot be read', async () => {
  const { world, device } = await launchControlWorld(['nerd']);
  const pool = await world.services.savedPools.savePool({ ...SAVED_POOL_DRAFT, password: 'd=512' });
  world.phone.secrets.clear();

  await runGroup(world, { kind: 'pool', pool });

  expect(listResults(world)).toMatchObject([{ reason: 'credential_unavailable' }]);
  expect(listHttpWrites(device)).toEqual([]);
});

it('skips miners that are deleted or given another coin during the run', async () => {
  const { world, first, second, third } = await launchControlWorld(
    ['nerd', { faults: { replyDelayMs: 100 } }],
    ['nerd'],
    ['nerd'],
  );
  const { miners, savedPools } = world.services;
  const pool = await savedPools.savePool(SAVED_POOL_DRAFT);
  onMinerStart(world, first.id, () =>
    Promise.all([miners.deleteMiner(second.id), miners.updateMiner(third.id, { coin: 'LTC' })]),
  );

  await runGroup(world, { kind: 'pool', pool });

  expect(listResults(world)).toMatchObject([
    { outcome: 'applied' },
    { reason: 'deleted' },
    { reason: 'other_coin' },
  ]);
  expect([second, third].flatMap(({ device }) => listHttpWrites(device))).toEqual([]);
});

it('finishes the miner in progress when it is stopped, and no other', async () => {
  const { world, miners, first } = await launchControlWorld(['bitaxe'], ['bitaxe']);
  onMinerStart(world, first.id, world.services.groups.stopRun);

  await runGroup(world, { kind: 'reboot' });

  expect(listResults(world)).toMatchObject([{ outcome: 'sent' }, { reason: 'stopped' }]);
  expect(miners.map(({ device }) => device.rebootTimes.length)).toEqual([1, 0]);
});

it('ignores a second start while a run is in progress', async () => {
  const { world, id, device } = await launchControlWorld([
    'bitaxe',
    { faults: { ignoresReboot: true } },
  ]);
  const startRun = () => world.services.groups.startRun('axeos', { kind: 'reboot' }, [id]);

  await world.clock.runUntilSettled(Promise.all([startRun(), startRun()]));

  expect(device.rebootTimes).toHaveLength(1);
});

it('sets solo or pool without a write to the device', async () => {
  const { world, id, device } = await launchControlWorld(['bitaxe', { fields: { mode: 'solo' } }]);

  await runGroup(world, { kind: 'mode', mode: 'pool' });

  expect(world.services.miners.getMiner(id)?.mode).toBe('pool');
  expect(listHttpWrites(device)).toEqual([]);
});
