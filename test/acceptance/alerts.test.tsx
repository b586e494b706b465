import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/constants/time';
import { listNotificationTitles } from '../alertHarness';
import { advanceApp, createAppWorld, pressControl, renderApp } from '../renderApp';
import type { TestWorld } from '../testWorld';

const THREE_POLLS_MS = 30_000;

async function openApp(name: string) {
  const world = await createAppWorld();
  const miner = await world.addMiner('bitaxe', { fields: { name } });
  await renderApp(world);
  return { world, ...miner };
}

async function enterLimit(world: TestWorld, label: string, text: string) {
  const field = screen.getByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await advanceApp(world);
}

it('check 3: a miner that is silent for 60 s gets an offline alert', async () => {
  const { world, device } = await openApp('Porch');

  device.faults.isOffline = true;
  await advanceApp(world, 65_000);
  await pressControl(world, 'Alerts, 1 unread');

  expect(screen.getByText('Porch is offline')).toBeOnTheScreen();
  expect(listNotificationTitles(world)).toEqual(['Porch is offline']);
  await pressControl(world, 'Back');
  expect(screen.getByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

it('check 5: a device override of 80 °C wins over the type limit of 70 °C', async () => {
  const world = await createAppWorld();
  const miners = await world.addMiners([
    ['bitaxe', { fields: { name: 'Tolerant' } }],
    ['bitaxe', { fields: { name: 'Regular' } }],
  ]);
  await renderApp(world);
  await pressControl(world, 'Alerts');
  await pressControl(world, 'Alert limits');
  expect(screen.getByLabelText('Maximum temperature')).toHaveDisplayValue('70');
  await pressControl(world, 'Set limits for one miner');
  await pressControl(world, /^Tolerant/, 'radio');
  fireEvent.press(within(screen.getByTestId('override-maxTempC')).getByRole('switch'));
  await advanceApp(world);
  await enterLimit(world, 'Maximum temperature', '80');
  await pressControl(world, 'Back');
  expect(screen.getByRole('button', { name: 'Tolerant, 80°C' })).toBeOnTheScreen();
  await pressControl(world, 'Back');

  miners.forEach(({ device }) => (device.faults.tempC = 75));
  await advanceApp(world, THREE_POLLS_MS);

  expect(screen.getByText('Regular is running hot')).toBeOnTheScreen();
  expect(screen.queryByText('Tolerant is running hot')).toBeNull();
});

it('check 9: a block is celebrated with sound, and stays gold until acknowledged', async () => {
  const { world, device } = await openApp('Shelf');

  device.findBlock();
  await advanceApp(world, THREE_POLLS_MS);
  const celebration = within(await screen.findByTestId('celebration'));
  expect(celebration.getByText('reported by Shelf')).toBeOnTheScreen();
  expect(world.phone.celebrationSoundCount).toBe(1);
  expect(world.phone.haptics).toContain('success');

  await pressControl(world, 'Tap anywhere to close');
  const card = within(screen.getByTestId('block-card'));
  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(card.getByLabelText('Height, ~982,417')).toBeOnTheScreen();
  expect(card.getByLabelText('Difficulty, 163T')).toBeOnTheScreen();

  await pressControl(world, 'Got it');
  expect(screen.queryByTestId('block-card')).toBeNull();
});

it('celebrates a block from the background at the next foreground, without sound if off', async () => {
  const { world, device } = await openApp('Shelf');
  await act(async () => {
    await world.services.settings.updateSettings({ sound: false });
    world.phone.setConditions({ isInForeground: false });
    device.findBlock();
    await world.clock.runUntilSettled(world.services.background.runBackgroundCheck());
  });
  await screen.findByTestId('celebration');
  expect(world.phone.haptics).toEqual([]);

  act(() => world.phone.setConditions({ isInForeground: true }));
  await advanceApp(world);

  expect(world.phone.haptics).toEqual(['success']);
  expect(world.phone.celebrationSoundCount).toBe(0);
});

it('check 11: a mute of 1 h records a high temperature without a notification', async () => {
  const { world, device } = await openApp('Desk');
  await pressControl(world, 'Alerts');
  await pressControl(world, '1 h', 'radio');

  device.faults.tempC = 80;
  await advanceApp(world, MINUTE_MS);

  expect(screen.getByText(/^Muted until/)).toBeOnTheScreen();
  expect(screen.getByText('Desk is running hot')).toBeOnTheScreen();
  expect(world.phone.notifications).toEqual([]);
});

it('takes a limit in °F, and keeps it when the next entry is out of range', async () => {
  const { world, miner } = await openApp('Desk');
  await act(() => world.services.settings.updateSettings({ temperatureUnit: 'F' }));
  await pressControl(world, 'Alerts');
  await pressControl(world, 'Alert limits');

  await enterLimit(world, 'Maximum temperature', ' 162,5 °F');
  await enterLimit(world, 'Maximum temperature', '70');

  expect(screen.getByText(/86 to 257/)).toBeOnTheScreen();
  expect(world.services.rules.getThreshold(miner).maxTempC).toBe(72.5);
});

it('filters, exports and clears the history, and links to the system settings', async () => {
  const { world, device } = await openApp('Desk');
  world.phone.setConditions({ notificationPermission: 'denied' });
  device.faults.tempC = 80;
  device.submitShare(1e12);
  await advanceApp(world, THREE_POLLS_MS);
  await pressControl(world, 'Alerts, 2 unread');

  await pressControl(world, 'Open system settings');
  expect(world.phone.systemSettingsOpenCount).toBe(1);

  await pressControl(world, 'Best share', 'radio');
  expect(screen.getByText('New best on Desk')).toBeOnTheScreen();
  expect(screen.queryByText('Desk is running hot')).toBeNull();

  await pressControl(world, 'Export alerts');
  expect(world.phone.sharedFiles[0]?.text).toContain('Desk is running hot');

  await pressControl(world, 'Clear history');
  await pressControl(world, 'Clear all');
  expect(screen.getByText('No alerts')).toBeOnTheScreen();
});

it('shows the old and the new worker until the user accepts the change', async () => {
  const { world, device, id } = await openApp('Desk');
  device.settings.pools.forEach((pool) => (pool.worker = 'other.1'));
  await advanceApp(world, THREE_POLLS_MS);
  await pressControl(world, /^Desk/);
  const notice = within(screen.getByTestId('pool-change-notice'));
  expect(notice.getByText(`bc1qexample.${device.hostname}`)).toBeOnTheScreen();
  expect(notice.getByText('other.1')).toBeOnTheScreen();

  await pressControl(world, 'Accept change');
  await advanceApp(world, THREE_POLLS_MS);

  expect(screen.queryByTestId('pool-change-notice')).toBeNull();
  expect(world.services.poolWatch.getAcceptedWorkers(id)).toEqual(['other.1']);
});

it('discards a half-typed override when the user returns to the type default', async () => {
  const { world, id, miner } = await openApp('Desk');
  await act(() => world.services.rules.updateOverride(id, { maxTempC: 80 }));
  await pressControl(world, 'Alerts');
  await pressControl(world, 'Alert limits');
  await pressControl(world, 'Desk, 80°C');
  fireEvent.changeText(screen.getByLabelText('Maximum temperature'), '85');

  fireEvent.press(within(screen.getByTestId('override-maxTempC')).getByRole('switch'));
  await advanceApp(world);

  expect(world.services.rules.getThreshold(miner).maxTempC).toBe(70);
});

it('shows older alerts on request', async () => {
  const { world, miner } = await openApp('Desk');
  const { database, alerts } = world.services;
  await act(() =>
    database.runTransaction(async (transaction) => {
      for (let attempts = 1; attempts <= 17; attempts += 1) {
        await alerts.recordAlert(transaction, miner, {
          kind: 'recovery',
          event: 'recovered',
          attempts,
        });
      }
    }),
  );
  await pressControl(world, 'Alerts, 17 unread');
  expect(screen.queryByText('Hashing again after 1 reboot.')).toBeNull();

  await pressControl(world, 'Show older (2 more)');

  expect(await screen.findByText('Hashing again after 1 reboot.')).toBeOnTheScreen();
});
