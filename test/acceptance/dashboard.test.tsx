import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';

const getTotals = () => within(screen.getByTestId('fleet-totals'));

async function renderWithMiner(name: string) {
  const app = await createLoopbackApp();
  const miner = await app.addMiner('bitaxe', { noise: 0, fields: { name } });
  await renderApp(app);
  return { app, ...miner };
}

it('check 1: the empty dashboard offers Scan and Add', async () => {
  const app = await createLoopbackApp();
  await renderApp(app);

  await pressControl(app, 'Not now');

  expect(screen.getByText('No miners yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan network' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add manually' })).toBeOnTheScreen();
});

it('check 3: a miner that is unresponsive for 60 s is pinned in red as offline', async () => {
  const { app, device } = await renderWithMiner('Porch Ultra');
  device.faults.isOffline = true;
  await advanceApp(app, 50_000);
  expect(screen.queryByText(/^Needs attention/)).toBeNull();

  await advanceApp(app, 20_000);

  const redCard = within(await screen.findByTestId('miner-item-fault'));
  expect(redCard.getByRole('button', { name: /^Porch Ultra, Offline/ })).toBeOnTheScreen();
  expect(screen.getByText('Needs attention · 1')).toBeOnTheScreen();
});

it('check 4: 100 W and 1,400 W at a rate of 0.20 cost 7.20 a day', async () => {
  const app = await createLoopbackApp();
  await app.addMiners([
    ['bitaxe', { noise: 0, hardware: { nominalPowerW: 100 } }],
    ['avalon-q', { noise: 0, hardware: { nominalPowerW: 1400 } }],
  ]);
  await app.services.settings.updateSettings({ kwhRate: 0.2 });

  await renderApp(app);

  expect(getTotals().getByLabelText('Cost/day, $7.20')).toBeOnTheScreen();
});

it('shows three families in three sections, with one total per algorithm', async () => {
  const app = await createLoopbackApp();
  await app.addMiners([
    ['bitaxe', { noise: 0, hardware: { nominalHashrateHs: 1.2e12 } }],
    ['goldshell', { noise: 0, hardware: { nominalHashrateHs: 700e6 } }],
    ['antminer-z15', { noise: 0, hardware: { nominalHashrateHs: 420e3 } }],
  ]);

  await renderApp(app);

  for (const title of ['AxeOS · 1', 'Compact ASIC · 1', 'CGMiner ASIC · 1']) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
  expect(getTotals().getByLabelText('420 kSol/s')).toBeOnTheScreen();
  expect(getTotals().getByText('Scrypt 700 MH/s')).toBeOnTheScreen();
  expect(getTotals().getByText('SHA-256 1.20 TH/s')).toBeOnTheScreen();
});

it('keeps the last values with their age while there is no Wi-Fi', async () => {
  const { app } = await renderWithMiner('Desk Gamma');

  await act(async () => app.phone.setConditions({ isOnWifi: false }));
  await advanceApp(app, 250_000);

  expect(
    screen.getByText("Not on a local network — connect to your miners' Wi-Fi"),
  ).toBeOnTheScreen();
  const row = within(screen.getByRole('button', { name: /^Desk Gamma/ }));
  expect(row.getByText('1.20')).toBeOnTheScreen();
  expect(row.getByText('last seen 4 min ago')).toBeOnTheScreen();
});

it('deletes a miner only after the confirmation', async () => {
  const { app, id } = await renderWithMiner('Desk Gamma');
  const row = await screen.findByRole('button', { name: /^Desk Gamma/ });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceApp(app);
  expect(app.services.miners.getMiner(id)).toBeDefined();
  await pressControl(app, 'Delete miner');

  expect(await screen.findByText('No miners yet')).toBeOnTheScreen();
});

it('unpins an offline miner that the user marks as turned off', async () => {
  const { app, device } = await renderWithMiner('Porch Ultra');
  device.faults.isOffline = true;
  await advanceApp(app, 70_000);

  await pressControl(app, /^Porch Ultra/);
  await pressControl(app, 'I turned it off', 'switch');
  await pressControl(app, 'Back');

  expect(await screen.findByRole('button', { name: 'Porch Ultra, Turned off' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Needs attention/)).toBeNull();
});
