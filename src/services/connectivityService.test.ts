import { TestWorld } from '../../test/testWorld';

it.each([
  ['network', 'readNetworkState'],
  ['localNetwork', 'checkAccess'],
] as const)('polls although %s.%s fails at start-up', async (adapter, method) => {
  const world = await TestWorld.launch();
  const { id } = await world.addMiner('bitaxe');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  Object.assign(world.platform[adapter], { [method]: () => Promise.reject(new Error(method)) });

  await world.restart(60_000);

  expect(world.getStatus(id).lastSeenAt).toBe(world.clock.getTimeMs());
});
