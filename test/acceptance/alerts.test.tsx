import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/constants/time';
import { listNotificationTitles } from '../alertHarness';
import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';
import type { TestApp } from '../testApp';

const THREE_POLLS_MS = 30_000;

async function openApp(name: string) {
  const app = await createLoopbackApp();
  const miner = await app.addMiner('bitaxe', { fields: { name } });
  await renderApp(app);
  return { app, ...miner };
}

async function enterLimit(app: TestApp, label: string, text: string) {
  const field = screen.getByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await advanceApp(app);
}

it('check 3: a miner that is unresponsive for 60 s gets an offline alert', async () => {
  const { app, device } = await openApp('Porch');

  device.faults.isOffline = true;
  await advanceApp(app, 65_000);
  await pressControl(app, 'Alerts, 1 unread');

  expect(screen.getByText('Porch is offline')).toBeOnTheScreen();
  expect(listNotificationTitles(app)).toEqual(['Porch is offline']);
  await pressControl(app, 'Back');
  expect(screen.getByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
});

it('check 5: a device override of 80 °C wins over the type limit of 70 °C', async () => {
  const app = await createLoopbackApp();
  const miners = await app.addMiners([
    ['bitaxe', { fields: { name: 'Tolerant' } }],
    ['bitaxe', { fields: { name: 'Regular' } }],
  ]);
  await renderApp(app);
  await pressControl(app, 'Alerts');
  await pressControl(app, 'Alert limits');
  expect(screen.getByLabelText('Maximum temperature')).toHaveDisplayValue('70');
  await pressControl(app, 'Set limits for one miner');
  await pressControl(app, /^Tolerant/, 'radio');
  fireEvent.press(within(screen.getByTestId('override-maxTempC')).getByRole('switch'));
  await advanceApp(app);
  await enterLimit(app, 'Maximum temperature', '80');
  await pressControl(app, 'Back');
  expect(screen.getByRole('button', { name: 'Tolerant, 80°C' })).toBeOnTheScreen();
  await pressControl(app, 'Back');

  miners.forEach(({ device }) => (device.faults.tempC = 75));
  await advanceApp(app, THREE_POLLS_MS);

  expect(screen.getByText('Regular is running hot')).toBeOnTheScreen();
  expect(screen.queryByText('Tolerant is running hot')).toBeNull();
});

it('check 9: a block is celebrated with sound, and stays gold until acknowledged', async () => {
  const { app, device } = await openApp('Shelf');

  device.findBlock();
  await advanceApp(app, THREE_POLLS_MS);
  const celebration = within(await screen.findByTestId('celebration'));
  expect(celebration.getByText('reported by Shelf')).toBeOnTheScreen();
  expect(app.phone.celebrationSoundCount).toBe(1);
  expect(app.phone.haptics).toContain('success');

  await pressControl(app, 'Tap anywhere to close');
  const card = within(screen.getByTestId('block-card'));
  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(card.getByLabelText('Height, ~982,417')).toBeOnTheScreen();
  expect(card.getByLabelText('Difficulty, 163T')).toBeOnTheScreen();

  await pressControl(app, 'Got it');
  expect(screen.queryByTestId('block-card')).toBeNull();
});

it('celebrates a block from the background at the next foreground, without sound if off', async () => {
  const { app, device } = await openApp('Shelf');
  await act(async () => {
    await app.services.settings.updateSettings({ sound: false });
    app.phone.setConditions({ isInForeground: false });
    device.findBlock();
    await app.clock.runUntilSettled(app.services.background.runBackgroundCheck());
  });
  await screen.findByTestId('celebration');
  expect(app.phone.haptics).toEqual([]);

  act(() => app.phone.setConditions({ isInForeground: true }));
  await advanceApp(app);

  expect(app.phone.haptics).toEqual(['success']);
  expect(app.phone.celebrationSoundCount).toBe(0);
});

it('check 11: a mute of 1 h records a high temperature without a notification', async () => {
  const { app, device } = await openApp('Desk');
  await pressControl(app, 'Alerts');
  await pressControl(app, '1 h', 'radio');

  device.faults.tempC = 80;
  await advanceApp(app, MINUTE_MS);

  expect(screen.getByText(/^Muted until/)).toBeOnTheScreen();
  expect(screen.getByText('Desk is running hot')).toBeOnTheScreen();
  expect(app.phone.notifications).toEqual([]);
});

it('takes a limit in °F, and keeps it when the next entry is out of range', async () => {
  const { app, miner } = await openApp('Desk');
  await act(() => app.services.settings.updateSettings({ temperatureUnit: 'F' }));
  await pressControl(app, 'Alerts');
  await pressControl(app, 'Alert limits');

  await enterLimit(app, 'Maximum temperature', ' 162,5 °F');
  await enterLimit(app, 'Maximum temperature', '70');

  expect(screen.getByText(/86 to 257/)).toBeOnTheScreen();
  expect(app.services.rules.getThreshold(miner).maxTempC).toBe(72.5);
});

it('filters, exports and clears the history, and links to the system settings', async () => {
  const { app, device } = await openApp('Desk');
  app.phone.setConditions({ notificationPermission: 'denied' });
  device.faults.tempC = 80;
  device.submitShare(1e12);
  await advanceApp(app, THREE_POLLS_MS);
  await pressControl(app, 'Alerts, 2 unread');

  await pressControl(app, 'Open system settings');
  expect(app.phone.systemSettingsOpenCount).toBe(1);

  await pressControl(app, 'Best share', 'radio');
  expect(screen.getByText('New best on Desk')).toBeOnTheScreen();
  expect(screen.queryByText('Desk is running hot')).toBeNull();

  await pressControl(app, 'Export alerts');
  expect(app.phone.sharedFiles[0]?.text).toContain('Desk is running hot');

  await pressControl(app, 'Clear history');
  await pressControl(app, 'Clear all');
  expect(screen.getByText('No alerts')).toBeOnTheScreen();
});

it('shows the old and the new worker until the user accepts the change', async () => {
  const { app, device, id } = await openApp('Desk');
  device.settings.pools.forEach((pool) => (pool.worker = 'other.1'));
  await advanceApp(app, THREE_POLLS_MS);
  await pressControl(app, /^Desk/);
  const notice = within(screen.getByTestId('pool-change-notice'));
  expect(notice.getByText(`bc1qexample.${device.hostname}`)).toBeOnTheScreen();
  expect(notice.getByText('other.1')).toBeOnTheScreen();

  await pressControl(app, 'Accept change');
  await advanceApp(app, THREE_POLLS_MS);

  expect(screen.queryByTestId('pool-change-notice')).toBeNull();
  expect(app.services.poolWatch.getAcceptedWorkers(id)).toEqual(['other.1']);
});

it('discards a half-typed override when the user returns to the type default', async () => {
  const { app, id, miner } = await openApp('Desk');
  await act(() => app.services.rules.updateOverride(id, { maxTempC: 80 }));
  await pressControl(app, 'Alerts');
  await pressControl(app, 'Alert limits');
  await pressControl(app, 'Desk, 80°C');
  fireEvent.changeText(screen.getByLabelText('Maximum temperature'), '85');

  fireEvent.press(within(screen.getByTestId('override-maxTempC')).getByRole('switch'));
  await advanceApp(app);

  expect(app.services.rules.getThreshold(miner).maxTempC).toBe(70);
});

it('shows older alerts on request', async () => {
  const { app, miner } = await openApp('Desk');
  const { database, alerts } = app.services;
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
  await pressControl(app, 'Alerts, 17 unread');
  expect(screen.queryByText('Hashing again after 1 reboot.')).toBeNull();

  await pressControl(app, 'Show older (2 more)');

  expect(await screen.findByText('Hashing again after 1 reboot.')).toBeOnTheScreen();
});
