import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MINUTE_MS } from '../../src/constants/time';
import { advanceApp, createAppWorld, pressControl, renderApp } from '../renderApp';
import type { TestWorld } from '../testWorld';

/** A firmware without a log, at a constant 1 TH/s and 58 °C. */
async function renderWithMiner() {
  const world = await createAppWorld();
  const miner = await world.addMiner('bitaxe-2.4', {
    noise: 0,
    hardware: { nominalHashrateHs: 1e12, normalTempC: 58 },
    fields: { name: 'Shelf Supra' },
  });
  await renderApp(world);
  return { world, ...miner };
}

/** `fireGestureHandler` always ends its gesture, which would remove the readout. */
function changeDragState(oldState: State, state: State, x: number): void {
  const { handlerTag } = getByGestureTestId('chart-drag');
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state, x });
  });
}

function recordHistoryReads(world: TestWorld): string[] {
  const statements: string[] = [];
  world.database.beforeStatement = (sql) => {
    if (sql.includes('FROM rollups')) statements.push(sql);
  };
  return statements;
}

it('draws each algorithm and each type on Fleet Graph, and follows new readings', async () => {
  const { world, device } = await renderWithMiner();
  await act(() =>
    world.addMiner('goldshell', { noise: 0, hardware: { nominalHashrateHs: 700e6 } }),
  );
  await pressControl(world, 'Fleet graph');
  const graph = within(screen.getByTestId('fleet-graph'));

  await pressControl(world, 'Last 15 minutes', 'radio');
  await pressControl(world, 'Scrypt', 'radio');
  expect(graph.getByLabelText(/Last 15 minutes: from 700 MH\/s to 700 MH\/s/)).toBeOnTheScreen();

  device.faults.tempC = 66;
  await advanceApp(world, 20_000);
  expect(graph.getByLabelText(/AxeOS: from 58°C to 66°C\. Compact ASIC: from/)).toBeOnTheScreen();
  expect(graph.getByLabelText('AxeOS, 66°C')).toBeOnTheScreen();
});

it('lets the phone rotate only while Fleet Graph is open', async () => {
  const { world } = await renderWithMiner();

  await pressControl(world, 'Fleet graph');
  expect(world.phone.isLandscapeAllowed).toBe(true);

  await pressControl(world, 'Back');
  expect(world.phone.isLandscapeAllowed).toBe(false);
});

it('shows an error with a retry when the history cannot be read', async () => {
  const { world } = await renderWithMiner();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  world.database.beforeStatement = (sql) => {
    if (sql.includes('FROM rollups')) throw new Error('disk I/O error');
  };
  await pressControl(world, 'Fleet graph');
  expect(screen.getByText('Couldn’t load the history')).toBeOnTheScreen();
  logError.mockRestore();

  world.database.beforeStatement = () => undefined;
  await pressControl(world, 'Try again');

  expect(screen.getByTestId('fleet-hashrate')).toBeOnTheScreen();
});

it('runs one history query per poll on the dashboard, and none under another screen', async () => {
  const { world } = await renderWithMiner();
  await act(() => world.addMiners([['bitaxe-2.4'], ['bitaxe-2.4']]));
  await advanceApp(world);

  const dashboardReads = recordHistoryReads(world);
  await advanceApp(world, 10_000);
  expect(dashboardReads).toHaveLength(1);

  await pressControl(world, 'Alerts');
  const coveredReads = recordHistoryReads(world);
  await advanceApp(world, 10_000);
  expect(coveredReads).toHaveLength(0);
});

it('replaces the live hashrate on Miner Detail with the value under a drag', async () => {
  const { world, device } = await renderWithMiner();
  await act(() => world.services.settings.updateSettings({ pollS: 60 }));
  await advanceApp(world, 5 * MINUTE_MS);
  device.faults.hashrateFactor = 1.5;
  await advanceApp(world, MINUTE_MS);
  await pressControl(world, /^Shelf Supra/);
  const detail = within(screen.getByTestId('miner-detail'));

  changeDragState(State.BEGAN, State.ACTIVE, 205);
  expect(detail.getByLabelText('1.00 TH/s')).toBeOnTheScreen();

  changeDragState(State.ACTIVE, State.END, 205);
  expect(detail.getByLabelText('1.50 TH/s')).toBeOnTheScreen();
});

it('marks an alert on the chart of Miner Detail', async () => {
  const { world, device } = await renderWithMiner();
  await pressControl(world, /^Shelf Supra/);

  device.faults.tempC = 90;
  await advanceApp(world, 30_000);

  const detail = within(screen.getByTestId('miner-detail'));
  expect(detail.getByLabelText(/^Hashrate chart\..* 1 alert mark\.$/)).toBeOnTheScreen();
  expect(detail.getByText('Heat')).toBeOnTheScreen();
});

it('shows "Standby" in place of the hashrate of a paused miner', async () => {
  const world = await createAppWorld();
  await world.addMiner('bitaxe', { settings: { isPaused: true }, fields: { name: 'Desk Gamma' } });
  await renderApp(world);

  await pressControl(world, /^Desk Gamma/);

  expect(within(screen.getByTestId('miner-detail')).getByLabelText('Standby')).toBeOnTheScreen();
});
