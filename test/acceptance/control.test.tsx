import { fireEvent, screen } from '@testing-library/react-native';

import { NERD_ONE_TIME_CODE } from '../../dev/simulators/profiles/axeos/nerdOtp';
import { buildMiner } from '../builders';
import { SAVED_POOL_DRAFT } from '../controlApp';
import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';
import { listHttpWrites } from '../requestLog';
import type { TestMinerOptions, TestApp } from '../testApp';

async function performAction(app: TestApp, role: string, name: string, actionName: string) {
  const control = await screen.findByRole(role, { name });
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceApp(app);
}

const slideToConfirm = (app: TestApp, name: string) =>
  performAction(app, 'button', name, 'activate');

async function fillField(app: TestApp, label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceApp(app);
}

async function openControl(profileId: string, options: TestMinerOptions = {}) {
  const app = await createLoopbackApp();
  const testMiner = await app.addMiner(profileId, { ...options, fields: { name: 'Desk' } });
  await renderApp(app);
  await pressControl(app, /^Desk/);
  await pressControl(app, 'Control');
  return { app, ...testMiner };
}

it('check 10: a group work mode on 3 miners, one of which refuses, lists 2 successes and 1 error', async () => {
  const app = await createLoopbackApp();
  const miners = await app.addMiners([
    ['bitaxe', { fields: { name: 'Attic' } }],
    ['bitaxe', { fields: { name: 'Desk' }, faults: { refusesWrites: true } }],
    ['bitaxe', { fields: { name: 'Shelf' } }],
  ]);
  await renderApp(app);
  await pressControl(app, 'Groups', 'tab');

  await pressControl(app, 'Eco', 'radio');
  expect(screen.getAllByText('Default → Eco · 400 MHz · 1100 mV')).toHaveLength(3);
  await slideToConfirm(app, 'Slide to apply to 3 miners');

  expect(screen.getByLabelText('Succeeded, 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attic, Applied')).toBeOnTheScreen();
  expect(screen.getByLabelText('Desk, Miner said: Wrong API input')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shelf, Applied')).toBeOnTheScreen();
  expect(miners.map(({ device }) => device.settings.freqMHz)).toEqual([400, 525, 400]);
});

it('switches only the selected miners of a group to a saved pool', async () => {
  const app = await createLoopbackApp();
  const miners = await app.addMiners([
    ['nerd', { hostname: 'attic', fields: { name: 'Attic' } }],
    ['nerd', { fields: { name: 'Desk' } }],
    ['nerd', { fields: { name: 'Shelf', coin: 'LTC' } }],
  ]);
  await app.services.savedPools.savePool(SAVED_POOL_DRAFT);
  await renderApp(app);
  await pressControl(app, 'Groups', 'tab');

  await pressControl(app, 'Switch pool', 'radio');
  await pressControl(app, /^Switch to/);
  await pressControl(app, /^Solo lottery/);
  expect(screen.getByText('Mines a different coin')).toBeOnTheScreen();
  await pressControl(app, /^Desk/, 'checkbox');
  await slideToConfirm(app, 'Slide to switch 1 miner');

  expect(miners[0]?.device.settings.pools[0]?.worker).toBe('bc1qnew.attic');
  expect(miners.map(({ device }) => listHttpWrites(device).length)).toEqual([1, 0, 0]);
});

it('refuses a malformed pool URL, then applies a pasted one and offers the restart', async () => {
  const { app, device } = await openControl('bitaxe');

  await fillField(app, 'URL', 'solo.example');
  await slideToConfirm(app, 'Slide to apply 1 change');
  expect(screen.getByText('The URL must start with stratum+tcp://')).toBeOnTheScreen();
  expect(listHttpWrites(device)).toEqual([]);

  await fillField(app, 'URL', ' stratum+tcp://solo.example:21496 ');
  await performAction(app, 'adjustable', 'Frequency', 'increment');
  await slideToConfirm(app, 'Slide to apply 2 changes');
  expect(screen.getByText('Applies after a restart')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2 changes applied')).toBeOnTheScreen();

  await pressControl(app, 'Restart to finish');
  await slideToConfirm(app, 'Slide to reboot');
  expect(device.rebootTimes).toHaveLength(1);
  expect(device.settings.freqMHz).toBe(550);
  expect(device.settings.pools[0]).toMatchObject({
    url: 'stratum+tcp://solo.example:21496',
    password: 'pool-secret',
  });
});

it('shows a frequency above the range and does not write it when the fan changes', async () => {
  const { app, device } = await openControl('bitaxe', { settings: { freqMHz: 750 } });
  expect(screen.getByText('750 MHz')).toBeOnTheScreen();

  await pressControl(app, 'Manual', 'radio');
  await slideToConfirm(app, 'Slide to apply 1 change');

  expect(device.settings).toMatchObject({ freqMHz: 750, isFanAuto: false });
});

it('asks for the one-time code and then applies the change', async () => {
  const { app, device } = await openControl('nerd-otp');
  await pressControl(app, 'Eco', 'radio');
  await slideToConfirm(app, 'Slide to apply 1 change');
  expect(listHttpWrites(device)).toEqual([]);

  await fillField(app, '6-digit code', NERD_ONE_TIME_CODE);
  await pressControl(app, 'Send');

  expect(screen.getByText('1 of 1 change applied')).toBeOnTheScreen();
  expect(app.phone.haptics.at(-1)).toBe('success');
});

it('pauses a miner after a confirmation, and then offers to resume it', async () => {
  const { app, device } = await openControl('bitaxe');
  await pressControl(app, 'Back');

  await pressControl(app, 'Pause');
  expect(device.settings.isPaused).toBe(false);
  await pressControl(app, 'Pause mining');

  expect(device.settings.isPaused).toBe(true);
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('asks for a changed password and then shows the settings', async () => {
  const app = await createLoopbackApp();
  const { device } = await app.addMiner('antminer', { fields: { name: 'Shed' } });
  await renderApp(app);
  await pressControl(app, /^Shed/);
  device.secret = 'changed';
  await pressControl(app, 'Control');

  await pressControl(app, 'Enter password');
  await fillField(app, /^Antminer.* password$/, 'changed');
  await pressControl(app, 'Save');

  expect(screen.getByDisplayValue('stratum+tcp://pool.example')).toBeOnTheScreen();
});

it('renders only the visible rows of a group of 500 miners', async () => {
  const app = await createLoopbackApp();
  const fleet = Array.from({ length: 500 }, (_, index) =>
    buildMiner({
      name: `Miner ${index}`,
      host: `miner-${index}.lan`,
      hardwareId: null,
      capabilities: ['reboot'],
    }),
  );
  await app.services.miners.addMiners(fleet);
  await renderApp(app);
  await pressControl(app, 'Groups', 'tab');

  await pressControl(app, 'Reboot', 'radio');

  expect(screen.getByLabelText('Slide to reboot 500 miners')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
});
