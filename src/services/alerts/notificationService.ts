import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../../constants/time';
import type { Transaction } from '../../db/database';
import {
  insertPendingNotifications,
  takePendingNotifications,
  type PendingNotification,
} from '../../db/notificationRepository';
import { isMuted } from '../../domain/alerts/alert';
import { isWithinWindow } from '../../domain/timeWindow';
import type { LocalNotification, PermissionStatus } from '../../platform/adapters';
import type { Unsubscribe } from '../../platform/clock';
import { logError, runDetached } from '../../utils/runDetached';
import { createSerialQueue } from '../../utils/serialQueue';
import type { CoreServices } from '../createCoreServices';
import { buildNotifications } from './notificationContent';

const MAX_NOTIFICATIONS_PER_MINUTE = 6;

export type NotificationService = ReturnType<typeof createNotificationService>;

export function createNotificationService(core: CoreServices) {
  const { database, platform, settings, locale, miners } = core;
  const { notifier, clock, lifecycle, pushGateway } = platform;
  /** `permission` is null until it has been read. */
  const store = createStore<{ permission: PermissionStatus | null }>(() => ({ permission: null }));
  const enqueue = createSerialQueue();
  // The app may have been killed between a commit and its delivery.
  let mayHavePending = true;
  let channelLanguage: string | null = null;
  let recentShowTimes: number[] = [];

  async function configureChannels(): Promise<void> {
    const { t, preferences } = locale.store.getState();
    if (preferences.language === channelLanguage) return;
    await notifier.configureChannels({
      problems: t('alerts.channels.problems'),
      achievements: t('alerts.channels.achievements'),
    });
    channelLanguage = preferences.language;
  }

  async function refreshPermission(): Promise<PermissionStatus> {
    const permission = await notifier.readPermission();
    store.setState({ permission });
    return permission;
  }

  /** Only in the foreground, where a later poll delivers what has gathered as one summary. */
  function isRateLimited(): boolean {
    const now = clock.getTimeMs();
    recentShowTimes = recentShowTimes.filter((shownAt) => isWithinWindow(shownAt, MINUTE_MS, now));
    return lifecycle.isInForeground() && recentShowTimes.length >= MAX_NOTIFICATIONS_PER_MINUTE;
  }

  async function deliverPending(): Promise<void> {
    if (!mayHavePending || isRateLimited()) return;
    await configureChannels();
    const willBeShown = (await refreshPermission()) === 'granted';
    // The removal commits first, so a kill at any point cannot repeat a notification.
    const pending = await database.runTransaction((transaction) => {
      transaction.afterCommit(() => (mayHavePending = false));
      return takePendingNotifications(transaction, { willBeShown });
    });
    if (!willBeShown) return;
    const getMinerName = (minerId: string) => miners.getMiner(minerId)?.name;
    for (const notification of buildNotifications(pending, getMinerName, locale.store.getState())) {
      recentShowTimes.push(clock.getTimeMs());
      await notifier.showNotification(notification).catch(logError);
    }
  }

  const deliverNotifications = () => enqueue(deliverPending);

  async function showPushMessage(message: LocalNotification): Promise<void> {
    if (isMuted(settings.store.getState().muteUntil, clock.getTimeMs())) return;
    await configureChannels();
    await notifier.showNotification(message);
  }

  function handleLifecycleChange(isInForeground: boolean): void {
    if (isInForeground) runDetached(refreshPermission());
    runDetached(deliverNotifications());
  }

  return {
    store,
    deliverNotifications,

    async queueNotifications(transaction: Transaction, notifications: PendingNotification[]) {
      if (notifications.length === 0) return;
      await insertPendingNotifications(transaction, notifications);
      transaction.afterCommit(() => (mayHavePending = true));
    },

    async requestPermission(): Promise<PermissionStatus> {
      // Android 13 shows the prompt only once a channel exists.
      await configureChannels();
      const permission = await notifier.requestPermission();
      store.setState({ permission });
      return permission;
    },

    start(): Unsubscribe {
      const subscriptions = [
        lifecycle.onChange(handleLifecycleChange),
        locale.store.subscribe(() => runDetached(configureChannels())),
        pushGateway?.onMessage((message) => runDetached(showPushMessage(message))),
      ];
      if (pushGateway) runDetached(pushGateway.register());
      handleLifecycleChange(true);
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
  };
}
