import * as Notifications from 'expo-notifications';

import { notifier } from './notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const foregroundHandler = library.setNotificationHandler.mock.calls[0]?.[0];

const buildResponse = (data: unknown) =>
  ({ notification: { request: { content: { data } } } }) as Notifications.NotificationResponse;

/** Shows an alert, and returns the response that a tap on it produces. */
async function showAlert(minerId: string | null) {
  await notifier.showNotification({
    channel: 'problems',
    title: 'Gamma',
    body: 'Offline',
    minerId,
  });
  return buildResponse(library.scheduleNotificationAsync.mock.lastCall?.[0].content.data);
}

function tapNotification(response: Notifications.NotificationResponse) {
  const listener = jest.fn();
  notifier.onTap(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
  return listener;
}

beforeEach(() => jest.resetAllMocks());

describe('notifier', () => {
  it('creates the Android channels under their translated names', async () => {
    await notifier.configureChannels({ problems: 'Probleme', achievements: 'Erfolge' });

    expect(library.setNotificationChannelAsync.mock.calls).toEqual([
      ['problems', { name: 'Probleme', importance: 6 }],
      ['achievements', { name: 'Erfolge', importance: 5 }],
    ]);
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'unknown'],
  ])('maps permission %s to %s', async (status, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue({
      status,
    } as Notifications.NotificationPermissionsStatus);

    expect(await notifier.readPermission()).toBe(expectedStatus);
  });

  it('delivers an alert at once on its channel', async () => {
    await showAlert('miner-1');

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: expect.objectContaining({ title: 'Gamma', body: 'Offline' }),
      trigger: { channelId: 'problems' },
    });
  });

  it('presents an alert in the foreground', async () => {
    const { notification } = await showAlert('miner-1');

    expect(await foregroundHandler?.handleNotification(notification)).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('lists the ongoing summary without a banner or a sound', async () => {
    expect(
      await foregroundHandler?.handleNotification(buildResponse({}).notification),
    ).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
    });
  });

  it.each(['miner-1', null])('reports a tap with minerId=%s', async (minerId) => {
    expect(tapNotification(await showAlert(minerId))).toHaveBeenCalledWith(minerId);
  });

  it('reports no tap for the ongoing summary', () => {
    expect(tapNotification(buildResponse({}))).not.toHaveBeenCalled();
  });

  it('reports and clears the tap that launched the app', async () => {
    library.getLastNotificationResponse.mockReturnValue(await showAlert('miner-1'));
    const listener = jest.fn();

    notifier.onTap(listener);

    expect(listener).toHaveBeenCalledWith('miner-1');
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
