import { SAVED_POOL_DRAFT } from '../../../test/controlApp';
import { TestApp } from '../../../test/testApp';
import { MAX_SAVED_POOL_COUNT } from '../../domain/savedPool';

const PASSWORD = 'saved-pool-secret';

async function launchWithPool() {
  const app = await TestApp.launch();
  const { savedPools } = app.services;
  return {
    app,
    savedPools,
    pool: await savedPools.savePool({ ...SAVED_POOL_DRAFT, password: PASSWORD }),
  };
}

it('keeps pools in name order across a restart', async () => {
  const { app, savedPools } = await launchWithPool();
  await savedPools.savePool({ ...SAVED_POOL_DRAFT, name: 'backup' });

  await app.restart();

  const { pools } = app.services.savedPools.store.getState();
  expect(pools.map(({ name }) => name)).toEqual(['backup', 'Solo lottery']);
});

it('stores the password outside the database', async () => {
  const { app, savedPools, pool } = await launchWithPool();

  expect(await savedPools.readPassword(pool)).toBe(PASSWORD);
  expect(Buffer.from(app.database.exportFile()).includes(PASSWORD)).toBe(false);
});

it.each([
  [undefined, PASSWORD],
  [null, 'x'],
  ['changed', 'changed'],
])('after an edit with password=%s sends %s', async (password, expected) => {
  const { savedPools, pool } = await launchWithPool();

  const editedPool = await savedPools.savePool({ ...SAVED_POOL_DRAFT, id: pool.id, password });

  expect(await savedPools.readPassword(editedPool)).toBe(expected);
});

it('deletes the password with its pool', async () => {
  const { app, savedPools, pool } = await launchWithPool();

  await savedPools.deletePool(pool.id);

  expect(savedPools.store.getState().pools).toEqual([]);
  expect([...app.phone.secrets.values()]).not.toContain(PASSWORD);
});

it('leaves a pool unchanged when the secure store is locked', async () => {
  const { app, savedPools, pool } = await launchWithPool();
  app.phone.setConditions({ isSecretStoreLocked: true });

  const save = savedPools.savePool({ ...pool, name: 'Renamed', password: 'changed' });

  await expect(save).rejects.toThrow('locked');
  expect(savedPools.store.getState().pools).toEqual([pool]);
});

it('refuses a pool beyond the limit', async () => {
  const { savedPools } = await launchWithPool();
  for (let count = 1; count < MAX_SAVED_POOL_COUNT; count += 1)
    await savedPools.savePool(SAVED_POOL_DRAFT);

  await expect(savedPools.savePool(SAVED_POOL_DRAFT)).rejects.toThrow(RangeError);
});
