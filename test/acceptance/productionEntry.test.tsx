import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import { MINUTE_MS } from '../../src/constants/time';
import { systemClock } from '../../src/platform/clock';
import { readAndroidWidget } from '../androidWidgetTree';
import { TestApp } from '../testApp';

// index.ts runs with its real adapters and services. The device libraries are mocks, and the
// database, clock and miner are those of `mockApp`.
let mockApp: TestApp;
const mockUpdateTimeline = jest.fn();

jest.mock('../../global.css', () => ({}));
jest.mock('../../App', () => ({}));
jest.mock('../../src/platform/native/httpTransport', () => ({
  createHttpTransport: () => mockApp.platform.http,
}));
jest.mock('../../src/widgets/iosLayout', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockApp.database }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-cloud-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => ({ type: 'wifi', details: { ipAddress: '192.168.1.50' } }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'granted' }),
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: mockUpdateTimeline }),
  createLiveActivity: () => ({ getInstances: () => [] }),
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

async function readWidgetTexts(): Promise<unknown[]> {
  if (Platform.OS === 'ios') return Object.values(mockUpdateTimeline.mock.lastCall[0][0].props);
  const { renderWidget } = jest.mocked(requestWidgetUpdate).mock.lastCall?.[0] ?? {};
  const layout = await renderWidget?.({ width: 320 } as WidgetInfo);
  return Object.keys(readAndroidWidget(layout as React.JSX.Element).textColors);
}

it('notifies and updates the widget when the registered task runs from a cold start', async () => {
  mockApp = await TestApp.launch();
  const { id, device } = await mockApp.addMiner('bitaxe', { fields: { name: 'Desk Gamma' } });
  mockApp.stop();
  device.faults.tempC = 84;
  await mockApp.clock.advanceTime(15 * MINUTE_MS);
  jest.spyOn(systemClock, 'getTimeMs').mockImplementation(mockApp.clock.getTimeMs);
  jest.spyOn(systemClock, 'startTimer').mockImplementation(mockApp.clock.startTimer);
  AppState.currentState = 'background';

  jest.requireActual('../../index');
  const [taskName = '', executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
  const body = { data: undefined, error: null, executionInfo: { eventId: '1', taskName } };
  await mockApp.clock.runUntilSettled(Promise.resolve(executeTask?.(body)));

  expect(await readWidgetTexts()).toEqual(expect.arrayContaining(['1/1', '84°C']));
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { body: expect.stringContaining('84°C'), data: { minerId: id } } }],
  ]);
});
