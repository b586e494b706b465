import { buildMiner } from '../../test/builders';
import { TestApp } from '../../test/testApp';
import { MinerLimitError } from './minerService';

it('prefills a temperature override for a model that runs hot', async () => {
  const app = await TestApp.launch();

  const { miner } = await app.addMiner('avalon-nano3s');

  expect(app.services.rules.getThreshold(miner).maxTempC).toBe(102);
});

it('raises syncVersion with each edit', async () => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner('bitaxe');

  await app.services.miners.updateMiner(id, { name: 'Desk' });

  expect(app.services.miners.getMiner(id)).toMatchObject({ name: 'Desk', syncVersion: 2 });
});

it('stores a name with SQL and JSON syntax as text', async () => {
  const app = await TestApp.launch();
  const name = `'); DROP TABLE miners; -- "\\ 🔥`;
  const { id } = await app.addMiner('bitaxe', { fields: { name } });

  await app.restart();

  expect(app.services.miners.getMiner(id)?.name).toBe(name);
});

it('removes the status, the override and the credential with the miner', async () => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner('avalon-nano3s');

  await app.services.miners.deleteMiner(id);
  await app.restart();

  expect(app.services.miners.store.getState().statuses.size).toBe(0);
  expect(app.services.rules.store.getState().overrides.size).toBe(0);
  expect(app.phone.secrets.size).toBe(0);
});

it('deletes a miner although the secure store fails', async () => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner('bitaxe');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  app.phone.setConditions({ isSecretStoreLocked: true });

  await app.services.miners.deleteMiner(id);

  expect(app.services.miners.getMiner(id)).toBeUndefined();
});

it('adds none of a batch that would exceed 500 miners', async () => {
  const { miners } = (await TestApp.create()).services;
  await miners.addMiners(Array.from({ length: 499 }, () => buildMiner()));

  await expect(miners.addMiners([buildMiner(), buildMiner()])).rejects.toThrow(MinerLimitError);
  expect(miners.store.getState().miners.size).toBe(499);
});
