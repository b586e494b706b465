import { TestWorld } from '../../../test/testWorld';

it('shows a new miner’s reading without waiting for the next cycle', async () => {
  const world = await TestWorld.launch();

  const { id } = await world.addMiner('bitaxe');

  expect(world.services.miners.store.getState().statuses.get(id)?.state).toBe('online');
});
