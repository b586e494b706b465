import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, pressControl, renderApp } from '../../../test/renderApp';
import { TestApp } from '../../../test/testApp';

const REPLY_DELAY_MS = 500;
const CONNECTION_TEST_DURATION_MS = 5000;

async function startAddingSlowMiner() {
  // In-memory transports, because a delayed reply on a real socket would race the manual clock.
  const app = await TestApp.create();
  const device = app.addDevice('bitaxe', { faults: { replyDelayMs: REPLY_DELAY_MS } });
  await renderApp(app);
  await pressControl(app, 'Add manually');
  fireEvent.changeText(screen.getByLabelText('IP address or host'), device.address);
  await pressControl(app, 'Add miner');
  return app;
}

const countMiners = (app) => app.services.miners.store.getState().miners.size;

it('adds nothing when the form is discarded during the connection test', async () => {
  const app = await startAddingSlowMiner();

  await pressControl(app, 'Back');
  await pressControl(app, /^Discard/);
  await advanceApp(app, CONNECTION_TEST_DURATION_MS);

  expect(countMiners(app)).toBe(0);
});

it('adds nothing when the address is edited during the connection test', async () => {
  const app = await startAddingSlowMiner();

  fireEvent.changeText(screen.getByLabelText('IP address or host'), '192.168.1.9');
  await advanceApp(app, CONNECTION_TEST_DURATION_MS);

  expect(countMiners(app)).toBe(0);
});

it('leaves a screen open that a notification tap opened during the save', async () => {
  const app = await startAddingSlowMiner();

  act(() => app.phone.tapNotification({ minerId: null }));
  await advanceApp(app, CONNECTION_TEST_DURATION_MS);

  expect(countMiners(app)).toBe(1);
  expect(screen.getByTestId('alerts-screen')).toBeOnTheScreen();
});

it('takes the coin from the device that takes over a miner, and keeps the name', async () => {
  const app = await TestApp.create();
  const { id } = await app.addMiner('bitaxe', { fields: { name: 'Desk' } });
  const { address } = app.addDevice('goldshell');
  await renderApp(app);
  await pressControl(app, /^Desk/);
  await pressControl(app, /^Edit/);
  fireEvent.changeText(screen.getByLabelText('IP address or host'), address);
  await pressControl(app, /^Type/);
  await pressControl(app, 'Detect automatically', 'radio');
  await pressControl(app, 'Save');
  await advanceApp(app, CONNECTION_TEST_DURATION_MS);

  await pressControl(app, 'Use this miner');

  expect(app.services.miners.getMiner(id)).toMatchObject({ name: 'Desk', coin: 'LTC' });
});

it.each([
  { profileId: 'kbox', label: /API key$/, expectedPlaceholder: 'unchanged' },
  { profileId: 'bitaxe', label: /password$/, expectedPlaceholder: undefined },
])(
  'says "unchanged" only for a stored credential: $profileId',
  async ({ profileId, label, expectedPlaceholder }) => {
    const app = await TestApp.create();
    await app.addMiner(profileId, { fields: { name: 'Desk' } });
    await renderApp(app);

    await pressControl(app, /^Desk/);
    await pressControl(app, /^Edit/);

    expect(screen.getByLabelText(label).props.placeholder).toBe(expectedPlaceholder);
  },
);
