import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MINUTE_MS } from '../../src/constants/time';
import { advanceApp, createLoopbackApp, pressControl, renderApp } from '../renderApp';
import type { TestApp } from '../testApp';

/** A firmware without a log, at a constant 1 TH/s and 58 °C. */
async function renderWithMiner() {
  const app = await createLoopbackApp();
  const miner = await app.addMiner('bitaxe-2.4', {
    noise: 0,
    hardware: { nominalHashrateHs: 1e12, normalTempC: 58 },
    fields: { name: 'Shelf Supra' },
  });
  await renderApp(app);
  return { app, ...miner };
}

/** `fireGestureHandler` always ends its gesture, which would remove the readout. */
function changeDragState(oldState: State, state: State, x: number): void {
  const { handlerTag } = getByGestureTestId('chart-drag');
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state, x });
  });
}

function recordHistoryReads(app: TestApp): string[] {
  const statements: string[] = [];
  app.database.beforeStatement = (sql) => {
    if (sql.includes('FROM rollups')) statements.push(sql);
  };
  return statements;
}

it('draws each algorithm and each type on Fleet Graph, and follows new readings', async () => {
  const { app, device } = await renderWithMiner();
  await act(() => app.addMiner('goldshell', { noise: 0, hardware: { nominalHashrateHs: 700e6 } }));
  await pressControl(app, 'Fleet graph');
  const graph = within(screen.getByTestId('fleet-graph'));

  await pressControl(app, 'Last 15 minutes', 'radio');
  await pressControl(app, 'Scrypt', 'radio');
  expect(graph.getByLabelText(/Last 15 minutes: from 700 MH\/s to 700 MH\/s/)).toBeOnTheScreen();

  device.faults.tempC = 66;
  await advanceApp(app, 20_000);
  expect(graph.getByLabelText(/AxeOS: from 58°C to 66°C\. Compact ASIC: from/)).toBeOnTheScreen();
  expect(graph.getByLabelText('AxeOS, 66°C')).toBeOnTheScreen();
});

it('lets the phone rotate only while Fleet Graph is open', async () => {
  const { app } = await renderWithMiner();

  await pressControl(app, 'Fleet graph');
  expect(app.phone.isLandscapeAllowed).toBe(true);

  await pressControl(app, 'Back');
  expect(app.phone.isLandscapeAllowed).toBe(false);
});

it('shows an error with a retry when the history cannot be read', async () => {
  const { app } = await renderWithMiner();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  app.database.beforeStatement = (sql) => {
    if (sql.includes('FROM rollups')) throw new Error('disk I/O error');
  };
  await pressControl(app, 'Fleet graph');
  expect(screen.getByText('Couldn’t load the history')).toBeOnTheScreen();
  logError.mockRestore();

  app.database.beforeStatement = () => undefined;
  await pressControl(app, 'Try again');

  expect(screen.getByTestId('fleet-hashrate')).toBeOnTheScreen();
});

it('runs one history query per poll on the dashboard, and none under another screen', async () => {
  const { app } = await renderWithMiner();
  await act(() => app.addMiners([['bitaxe-2.4'], ['bitaxe-2.4']]));
  await advanceApp(app);

  const dashboardReads = recordHistoryReads(app);
  await advanceApp(app, 10_000);
  expect(dashboardReads).toHaveLength(1);

  await pressControl(app, 'Alerts');
  const coveredReads = recordHistoryReads(app);
  await advanceApp(app, 10_000);
  expect(coveredReads).toHaveLength(0);
});

it('replaces the live hashrate on Miner Detail with the value under a drag', async () => {
  const { app, device } = await renderWithMiner();
  await act(() => app.services.settings.updateSettings({ pollS: 60 }));
  await advanceApp(app, 5 * MINUTE_MS);
  device.faults.hashrateFactor = 1.5;
  await advanceApp(app, MINUTE_MS);
  await pressControl(app, /^Shelf Supra/);
  const detail = within(screen.getByTestId('miner-detail'));

  changeDragState(State.BEGAN, State.ACTIVE, 205);
  expect(detail.getByLabelText('1.00 TH/s')).toBeOnTheScreen();

  changeDragState(State.ACTIVE, State.END, 205);
  expect(detail.getByLabelText('1.50 TH/s')).toBeOnTheScreen();
});

it('marks an alert on the chart of Miner Detail', async () => {
  const { app, device } = await renderWithMiner();
  await pressControl(app, /^Shelf Supra/);

  device.faults.tempC = 90;
  await advanceApp(app, 30_000);

  const detail = within(screen.getByTestId('miner-detail'));
  expect(detail.getByLabelText(/^Hashrate chart\..* 1 alert mark\.$/)).toBeOnTheScreen();
  expect(detail.getByText('Heat')).toBeOnTheScreen();
});

it('shows "Standby" in place of the hashrate of a paused miner', async () => {
  const app = await createLoopbackApp();
  await app.addMiner('bitaxe', { settings: { isPaused: true }, fields: { name: 'Desk Gamma' } });
  await renderApp(app);

  await pressControl(app, /^Desk Gamma/);

  expect(within(screen.getByTestId('miner-detail')).getByLabelText('Standby')).toBeOnTheScreen();
});
