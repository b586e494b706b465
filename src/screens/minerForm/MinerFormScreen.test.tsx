import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceApp, pressControl, renderApp } from '../../../test/renderApp';
import { TestWorld } from '../../../test/testWorld';

const REPLY_DELAY_MS = 500;
const CONNECTION_TEST_DURATION_MS = 5000;

async function startAddingSlowMiner() {
  // In-memory transports, because a delayed reply on a real socket would race the manual clock.
  const world = await TestWorld.create();
  const device = world.addDevice('bitaxe', { faults: { replyDelayMs: REPLY_DELAY_MS } });
  await renderApp(world);
  await pressControl(world, 'Add manually');
  fireEvent.changeText(screen.getByLabelText('IP address or host'), device.address);
  await pressControl(world, 'Add miner');
  return world;
}

const countMiners = (world) => world.services.miners.store.getState().miners.size;

it('adds nothing when the form is discarded during the connection test', async () => {
  const world = await startAddingSlowMiner();

  await pressControl(world, 'Back');
  await pressControl(world, /^Discard/);
  await advanceApp(world, CONNECTION_TEST_DURATION_MS);

  expect(countMiners(world)).toBe(0);
});

it('adds nothing when the address is edited during the connection test', async () => {
  const world = await startAddingSlowMiner();

  fireEvent.changeText(screen.getByLabelText('IP address or host'), '192.168.1.9');
  await advanceApp(world, CONNECTION_TEST_DURATION_MS);

  expect(countMiners(world)).toBe(0);
});

it('leaves a screen open that a notification tap opened during the save', async () => {
  const world = await startAddingSlowMiner();

  act(() => world.phone.tapNotification({ minerId: null }));
  await advanceApp(world, CONNECTION_TEST_DURATION_MS);

  expect(countMiners(world)).toBe(1);
  expect(screen.getByTestId('alerts-screen')).toBeOnTheScreen();
});

it('takes the coin from the device that takes over a miner, and keeps the name', async () => {
  const world = await TestWorld.create();
  const { id } = await world.addMiner('bitaxe', { fields: { name: 'Desk' } });
  const { address } = world.addDevice('goldshell');
  await renderApp(world);
  await pressControl(world, /^Desk/);
  await pressControl(world, /^Edit/);
  fireEvent.changeText(screen.getByLabelText('IP address or host'), address);
  await pressControl(world, /^Type/);
  await pressControl(world, 'Detect automatically', 'radio');
  await pressControl(world, 'Save');
  await advanceApp(world, CONNECTION_TEST_DURATION_MS);

  await pressControl(world, 'Use this miner');

  expect(world.services.miners.getMiner(id)).toMatchObject({ name: 'Desk', coin: 'LTC' });
});
