import { fireEvent, screen } from '@testing-library/react-native';

import { NERD_ONE_TIME_CODE } from '../../dev/simulators/profiles/axeos/nerdOtp';
import { buildMiner } from '../builders';
import { listHttpWrites, SAVED_POOL_DRAFT } from '../controlWorld';
import { advanceApp, createAppWorld, pressControl, renderApp } from '../renderApp';
import type { TestMinerOptions, TestWorld } from '../testWorld';

async function performAction(world: TestWorld, role: string, name: string, actionName: string) {
  const control = await screen.findByRole(role, { name });
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceApp(world);
}

const slideToConfirm = (world: TestWorld, name: string) =>
  performAction(world, 'button', name, 'activate');

async function fillField(world: TestWorld, label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceApp(world);
}

async function openControl(profileId: string, options: TestMinerOptions = {}) {
  const world = await createAppWorld();
  const testMiner = await world.addMiner(profileId, { ...options, fields: { name: 'Desk' } });
  await renderApp(world);
  await pressControl(world, /^Desk/);
  await pressControl(world, 'Control');
  return { world, ...testMiner };
}

it('check 10: a group work mode on 3 miners, one of which refuses, lists 2 successes and 1 error', async () => {
  const world = await createAppWorld();
  const miners = await world.addMiners([
    ['bitaxe', { fields: { name: 'Attic' } }],
    ['bitaxe', { fields: { name: 'Desk' }, faults: { refusesWrites: true } }],
    ['bitaxe', { fields: { name: 'Shelf' } }],
  ]);
  await renderApp(world);
  await pressControl(world, 'Groups', 'tab');

  await pressControl(world, 'Eco', 'radio');
  expect(screen.getAllByText('Default → Eco · 400 MHz · 1100 mV')).toHaveLength(3);
  await slideToConfirm(world, 'Slide to apply to 3 miners');

  expect(screen.getByLabelText('Succeeded, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attic, Applied')).toBeOnTheScreen();
  expect(screen.getByLabelText('Desk, Miner said: Wrong API input')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shelf, Applied')).toBeOnTheScreen();
  expect(miners.map(({ device }) => device.settings.freqMHz)).toEqual([400, 525, 400]);
});

it('switches only the selected miners of a group to a saved pool', async () => {
  const world = await createAppWorld();
  const miners = await world.addMiners([
    ['nerd', { hostname: 'attic', fields: { name: 'Attic' } }],
    ['nerd', { fields: { name: 'Desk' } }],
    ['nerd', { fields: { name: 'Shelf', coin: 'LTC' } }],
  ]);
  await world.services.savedPools.savePool(SAVED_POOL_DRAFT);
  await renderApp(world);
  await pressControl(world, 'Groups', 'tab');

  await pressControl(world, 'Switch pool', 'radio');
  await pressControl(world, /^Switch to/);
  await pressControl(world, /^Solo lottery/);
  expect(screen.getByText('Mines a different coin')).toBeOnTheScreen();
  await pressControl(world, /^Desk/, 'checkbox');
  await slideToConfirm(world, 'Slide to switch 1 miner');

  expect(miners[0]?.device.settings.pools[0]?.worker).toBe('bc1qnew.attic');
  expect(miners.map(({ device }) => listHttpWrites(device).length)).toEqual([1, 0, 0]);
});

it('refuses a malformed pool URL, then applies a pasted one and offers the restart', async () => {
  const { world, device } = await openControl('bitaxe');

  await fillField(world, 'URL', 'solo.example');
  await slideToConfirm(world, 'Slide to apply 1 change');
  expect(screen.getByText('The URL must start with stratum+tcp://')).toBeOnTheScreen();
  expect(listHttpWrites(device)).toEqual([]);

  await fillField(world, 'URL', ' stratum+tcp://solo.example:21496 ');
  await performAction(world, 'adjustable', 'Frequency', 'increment');
  await slideToConfirm(world, 'Slide to apply 2 changes');
  expect(screen.getByText('Applies after a restart')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2 changes applied')).toBeOnTheScreen();

  await pressControl(world, 'Restart to finish');
  await slideToConfirm(world, 'Slide to reboot');
  expect(device.rebootTimes).toHaveLength(1);
  expect(device.settings.freqMHz).toBe(550);
  expect(device.settings.pools[0]).toMatchObject({
    url: 'stratum+tcp://solo.example:21496',
    password: 'pool-secret',
  });
});

it('shows a frequency above the range and leaves it alone when the fan changes', async () => {
  const { world, device } = await openControl('bitaxe', { settings: { freqMHz: 750 } });
  expect(screen.getByText('750 MHz')).toBeOnTheScreen();

  await pressControl(world, 'Manual', 'radio');
  await slideToConfirm(world, 'Slide to apply 1 change');

  expect(device.settings).toMatchObject({ freqMHz: 750, isFanAuto: false });
});

it('asks for the one-time code and then applies the change', async () => {
  const { world, device } = await openControl('nerd-otp');
  await pressControl(world, 'Eco', 'radio');
  await slideToConfirm(world, 'Slide to apply 1 change');
  expect(listHttpWrites(device)).toEqual([]);

  await fillField(world, '6-digit code', NERD_ONE_TIME_CODE);
  await pressControl(world, 'Send');

  expect(screen.getByText('1 of 1 change applied')).toBeOnTheScreen();
  expect(world.phone.haptics.at(-1)).toBe('success');
});

it('pauses a miner after a confirmation, and then offers to resume it', async () => {
  const { world, device } = await openControl('bitaxe');
  await pressControl(world, 'Back');

  await pressControl(world, 'Pause');
  expect(device.settings.isPaused).toBe(false);
  await pressControl(world, 'Pause mining');

  expect(device.settings.isPaused).toBe(true);
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('asks for a changed password and then shows the settings', async () => {
  const world = await createAppWorld();
  const { device } = await world.addMiner('antminer', { fields: { name: 'Shed' } });
  await renderApp(world);
  await pressControl(world, /^Shed/);
  device.secret = 'changed';
  await pressControl(world, 'Control');

  await pressControl(world, 'Enter password');
  await fillField(world, /^Antminer.* password$/, 'changed');
  await pressControl(world, 'Save');

  expect(screen.getByDisplayValue('stratum+tcp://pool.example')).toBeOnTheScreen();
});

it('renders only the visible rows of a group of 500 miners', async () => {
  const world = await createAppWorld();
  const fleet = Array.from({ length: 500 }, (_, index) =>
    buildMiner({
      name: `Miner ${index}`,
      host: `miner-${index}.lan`,
      hardwareId: null,
      capabilities: ['reboot'],
    }),
  );
  await world.services.miners.addMiners(fleet);
  await renderApp(world);
  await pressControl(world, 'Groups', 'tab');

  await pressControl(world, 'Reboot', 'radio');

  expect(screen.getByLabelText('Slide to reboot 500 miners')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
});
