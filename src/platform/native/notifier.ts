import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Notifier, PermissionStatus } from '../adapters';

/** The data of an alert notification. The ongoing summary notification has none. */
const alertDataSchema = z.object({ isAlert: z.literal(true), minerId: z.string().optional() });

function parseAlertData(notification: Notifications.Notification) {
  return alertDataSchema.safeParse(notification.request.content.data).data;
}

// In the foreground, a notification is dropped unless a handler answers within 3 s.
Notifications.setNotificationHandler({
  handleNotification(notification) {
    const isAlert = parseAlertData(notification) !== undefined;
    return Promise.resolve({
      shouldShowBanner: isAlert,
      shouldShowList: true,
      shouldPlaySound: isAlert,
      shouldSetBadge: false,
    });
  },
});

/** Android 13 reports `denied` before the first prompt too. */
function toPermissionStatus(
  permission: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (permission.status === Notifications.PermissionStatus.UNDETERMINED) return 'unknown';
  return permission.status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

export const notifier: Notifier = {
  async configureChannels(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync('problems', {
      name: names.problems,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync('achievements', {
      name: names.achievements,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  readPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),

  async showNotification({ channel, title, body, minerId }) {
    const data = minerId === null ? { isAlert: true } : { isAlert: true, minerId };
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data, sound: true },
      // A trigger with only a channel delivers at once.
      trigger: { channelId: channel },
    });
  },

  onTap(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      const alertData = parseAlertData(response.notification);
      if (alertData) listener(alertData.minerId ?? null);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
