import * as Notifications from 'expo-notifications';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { ManualClock, START_TIME_MS } from '../../../test/manualClock';
import { buildWidgetSnapshot } from '../../../test/widgetSnapshots';
import type { WidgetSnapshot } from '../../widgets/widgetSnapshot';
import {
  createAndroidWidgetPublisher,
  registerAndroidWidgetHandler,
} from './androidWidgetPublisher';
import { notifier } from './notifier';

const mockPresented = new Map<string, Notifications.NotificationRequestInput>();
jest.mock('./notifier', () => ({ notifier: { requestPermission: jest.fn() } }));
jest.mock('../../widgets/androidLayout', () => ({
  renderAndroidLayout: (snapshot: unknown, options: object) => ({ snapshot, ...options }),
}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4 },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: async (request: Required<Notifications.NotificationRequestInput>) =>
    mockPresented.set(request.identifier, request),
  dismissNotificationAsync: async (identifier: string) => mockPresented.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    [...mockPresented.values()].map((request) => ({ request })),
}));

const clock = new ManualClock();
const publisher = createAndroidWidgetPublisher(clock);
const snapshot = buildWidgetSnapshot();
const widgetInfo = { width: 300 } as WidgetInfo;

async function runWidgetHandler(
  widgetAction: WidgetTaskHandlerProps['widgetAction'],
  loadSnapshot: () => Promise<WidgetSnapshot>,
) {
  const renderWidget = jest.fn();
  registerAndroidWidgetHandler(clock, loadSnapshot);
  await jest
    .mocked(registerWidgetTaskHandler)
    .mock.lastCall?.[0]({ widgetAction, widgetInfo, renderWidget });
  return renderWidget.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  mockPresented.clear();
  jest.mocked(notifier.requestPermission).mockResolvedValue('granted');
});

describe('Android widget', () => {
  it('renders a published snapshot synchronously', async () => {
    await publisher.publishSnapshot(snapshot);

    const layout = jest.mocked(requestWidgetUpdate).mock.lastCall?.[0].renderWidget(widgetInfo);
    expect(layout).toEqual({ snapshot, widthDp: 300, nowMs: START_TIME_MS });
  });

  it('renders the current snapshot in a new widget', async () => {
    expect(await runWidgetHandler('WIDGET_ADDED', async () => snapshot)).toMatchObject({
      snapshot,
    });
  });

  it('renders without a snapshot when loading fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    const layout = await runWidgetHandler('WIDGET_UPDATE', () =>
      Promise.reject(new Error('Corrupt')),
    );

    expect(layout).toMatchObject({ snapshot: null });
  });

  it('loads nothing for a deleted widget', async () => {
    const loadSnapshot = jest.fn();

    await runWidgetHandler('WIDGET_DELETED', loadSnapshot);

    expect(loadSnapshot).not.toHaveBeenCalled();
  });
});

describe('ongoing notification', () => {
  it('is one silent, sticky notification that follows the published snapshot', async () => {
    await publisher.startLiveSummary(snapshot);
    await publisher.publishSnapshot(buildWidgetSnapshot({ hashrateValue: '9.80' }));

    expect([...mockPresented.values()]).toMatchObject([
      {
        content: { title: '9.80 TH/s · Scrypt 700 MH/s · Online 5/6', sticky: true, sound: false },
      },
    ]);
  });

  it('stays off after it was stopped', async () => {
    await publisher.startLiveSummary(snapshot);
    await publisher.stopLiveSummary();
    await publisher.publishSnapshot(snapshot);

    expect(await publisher.isLiveSummaryActive()).toBe(false);
  });

  it('rejects when notifications are denied', async () => {
    jest.mocked(notifier.requestPermission).mockResolvedValue('denied');

    await expect(publisher.startLiveSummary(snapshot)).rejects.toThrow('disabled');
  });

  it('rejects when the user has disabled its channel', async () => {
    const channel = {
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel;
    jest.mocked(Notifications.setNotificationChannelAsync).mockResolvedValue(channel);

    await expect(publisher.startLiveSummary(snapshot)).rejects.toThrow('disabled');
  });
});
