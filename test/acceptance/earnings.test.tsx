import { setTimeout as waitForDelay } from 'node:timers/promises';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/constants/time';
import { buildReading, buildStatus } from '../builders';
import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';
import { addDevices } from '../syncHarness';
import type { TestApp } from '../testApp';

/** The tab navigator and Legend List finish on real timers, which must fire inside `act`. */
async function openEarningsTab(app: TestApp) {
  fireEvent.press(screen.getByRole('tab', { name: 'Earnings' }));
  await act(() => waitForDelay(100));
  await advanceApp(app);
  await act(() => waitForDelay(100));
}

async function typeFigure(app: TestApp, label: string, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await advanceApp(app);
}

async function renderSoloMiner() {
  const app = await createLoopbackApp();
  const options = { noise: 0, hardware: { nominalHashrateHs: 1e12 } };
  await app.addMiner('bitaxe', { ...options, fields: { name: 'Desk Gamma' } });
  await renderApp(app);
  return app;
}

/** 100 TH/s of 1,000 EH/s earn 0.000045 BTC, or $4.50, and 1,500 W cost 7.20. */
async function renderPoolMiner(currency: string) {
  const app = await createLoopbackApp();
  const hardware = { nominalHashrateHs: 1e14, nominalPowerW: 1500 };
  await app.addMiner('bitaxe', { noise: 0, hardware, fields: { mode: 'pool' } });
  const { earnings, settings } = app.services;
  await settings.updateSettings({ kwhRate: 0.2, currency });
  await earnings.setNetworkHashrate('BTC', 1e21);
  await earnings.setBlockReward('BTC', 3.125);
  await earnings.setPrice('BTC', 100_000);
  await renderApp(app);
  await openEarningsTab(app);
  return app;
}

it('check 8: 1 TH/s of 700 EH/s has a daily chance of 0.0000206%', async () => {
  const app = await renderSoloMiner();
  await pressControl(app, /^Desk Gamma/);
  await pressControl(app, 'Enter network figures in Settings');

  await typeFigure(app, 'Network hashrate', '700 EH/s');
  await pressControl(app, 'Back');

  expect(await screen.findByText('0.0000206% a day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today, 1 in 4.9M')).toBeOnTheScreen();
  expect(screen.getByLabelText('Avg wait, 13K years')).toBeOnTheScreen();
});

it('asks for the unit of a bare 700, and keeps the stored hashrate', async () => {
  const app = await renderSoloMiner();
  await pressControl(app, 'Settings');
  await pressControl(app, /^Bitcoin/);
  await typeFigure(app, 'Network hashrate', '7e20');

  await typeFigure(app, 'Network hashrate', '700');

  expect(screen.getByText(/without a unit.*700 EH\/s/)).toBeOnTheScreen();
  expect(app.services.earnings.store.getState().BTC.networkHashHs).toBe(7e20);
});

it("shows the fleet's odds from the miners' own figures", async () => {
  const app = await renderSoloMiner();
  await openEarningsTab(app);

  await pressControl(app, 'Use figures from my miners');

  expect(screen.getByText('0.0000123% a day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Rank 1, Desk Gamma/ })).toBeOnTheScreen();
});

it('subtracts a cost in USD from the payout', async () => {
  await renderPoolMiner('USD');

  expect(screen.getByText('0.0000450 BTC a day')).toBeOnTheScreen();
  const balance = within(screen.getByTestId('fleet-balance'));
  expect(balance.getByLabelText('-$2.70 a day')).toBeOnTheScreen();
});

it('does not subtract a cost in another currency', async () => {
  await renderPoolMiner('EUR');

  const balance = within(screen.getByTestId('fleet-balance'));
  expect(balance.getByLabelText('€7.20 a day')).toBeOnTheScreen();
  expect(balance.getByLabelText('Payout, $4.50')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Net,/)).toBeNull();
});

it('shows the coin amount alone after an hour, until the price is confirmed', async () => {
  const app = await renderPoolMiner('USD');
  app.clock.jumpWallClock(HOUR_MS);
  await advanceApp(app, 10_000);
  expect(screen.getByText('0.0000450 BTC a day')).toBeOnTheScreen();
  expect(screen.queryByText('$4.50')).toBeNull();

  await pressControl(app, /^Price unavailable/);
  await pressControl(app, 'Still right');
  await pressControl(app, 'Back');

  expect(screen.getByLabelText('Net, -$2.70')).toBeOnTheScreen();
});

it('mounts only the visible part of a ranking of 500 miners', async () => {
  const app = await createLoopbackApp();
  app.phone.setConditions({ isOnWifi: false });
  const miners = await addDevices(app, 500);
  const statuses = miners.map(
    ({ id }, index) =>
      [id, buildStatus({ reading: buildReading({ bestShare: index + 1 }) })] as const,
  );
  app.services.miners.store.setState({ statuses: new Map(statuses) });
  await renderApp(app);

  await openEarningsTab(app);

  expect(await screen.findByLabelText(/^Rank 1, Garage Gamma 499,/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Rank /).length).toBeLessThan(100);
});

it('reports when a miner seems to mine another chain, and does not offer its figures', async () => {
  const app = await createLoopbackApp();
  const { device } = await app.addMiner('bitaxe', { fields: { name: 'Desk Gamma' } });
  device.networkDifficulty = 800e9;
  await renderApp(app);

  await pressControl(app, /^Desk Gamma/);

  expect(await screen.findByText(/seems to mine another coin/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use figures from my miners' })).toBeNull();
});
