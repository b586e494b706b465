import { TestApp } from '../../test/testApp';

it.each([
  ['network', 'readNetworkState'],
  ['localNetwork', 'checkAccess'],
] as const)('polls although %s.%s fails at start-up', async (adapter, method) => {
  const app = await TestApp.launch();
  const { id } = await app.addMiner('bitaxe');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  Object.assign(app.platform[adapter], { [method]: () => Promise.reject(new Error(method)) });

  await app.restart(60_000);

  expect(app.getStatus(id).lastSeenAt).toBe(app.clock.getTimeMs());
});
