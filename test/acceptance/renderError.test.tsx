import { screen } from '@testing-library/react-native';

import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';

/** Opens Settings, whose render reads the version and throws. */
async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await createLoopbackApp();
  const miner = await app.addMiner('bitaxe', { fields: { name: 'Desk' } });
  Object.defineProperty(app.platform.device, 'appVersion', {
    get() {
      throw new Error('appVersion is unavailable');
    },
  });
  await renderApp(app);
  await pressControl(app, 'Settings');
  return { app, miner };
}

afterEach(() => jest.mocked(console.error).mockRestore());

it('keeps polling after a render error', async () => {
  const { app, miner } = await causeRenderError();

  await advanceApp(app, 10_000);

  expect(screen.getByText('This screen couldn’t be shown')).toBeOnTheScreen();
  expect(app.getStatus(miner.id).lastSeenAt).toBe(app.clock.getTimeMs());
});

it('returns to the fleet after a render error', async () => {
  const { app } = await causeRenderError();

  await pressControl(app, 'Try again');

  expect(await screen.findByRole('button', { name: /^Desk/ })).toBeOnTheScreen();
});
