import { buildMiner } from '../../test/builders';
import { TestWorld } from '../../test/testWorld';
import { MinerLimitError } from './minerService';

it('prefills a temperature override for a model that runs hot', async () => {
  const world = await TestWorld.launch();

  const { miner } = await world.addMiner('avalon-nano3s');

  expect(world.services.rules.getThreshold(miner).maxTempC).toBe(102);
});

it('raises syncVersion with each edit', async () => {
  const world = await TestWorld.launch();
  const { id } = await world.addMiner('bitaxe');

  await world.services.miners.updateMiner(id, { name: 'Desk' });

  expect(world.services.miners.getMiner(id)).toMatchObject({ name: 'Desk', syncVersion: 2 });
});

it('stores a name with SQL and JSON syntax as text', async () => {
  const world = await TestWorld.launch();
  const name = `'); DROP TABLE miners; -- "\\ 🔥`;
  const { id } = await world.addMiner('bitaxe', { fields: { name } });

  await world.restart();

  expect(world.services.miners.getMiner(id)?.name).toBe(name);
});

it('removes the status, the override and the credential with the miner', async () => {
  const world = await TestWorld.launch();
  const { id } = await world.addMiner('avalon-nano3s');

  await world.services.miners.deleteMiner(id);
  await world.restart();

  expect(world.services.miners.store.getState().statuses.size).toBe(0);
  expect(world.services.rules.store.getState().overrides.size).toBe(0);
  expect(world.phone.secrets.size).toBe(0);
});

it('deletes a miner although the secure store fails', async () => {
  const world = await TestWorld.launch();
  const { id } = await world.addMiner('bitaxe');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  world.phone.setConditions({ isSecretStoreLocked: true });

  await world.services.miners.deleteMiner(id);

  expect(world.services.miners.getMiner(id)).toBeUndefined();
});

it('adds none of a batch that would exceed 500 miners', async () => {
  const { miners } = (await TestWorld.create()).services;
  await miners.addMiners(Array.from({ length: 499 }, () => buildMiner()));

  await expect(miners.addMiners([buildMiner(), buildMiner()])).rejects.toThrow(MinerLimitError);
  expect(miners.store.getState().miners.size).toBe(499);
});
