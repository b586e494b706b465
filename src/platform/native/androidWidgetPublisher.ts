import * as Notifications from 'expo-notifications';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidLayout } from '../../widgets/androidLayout';
import { formatSummaryLines } from '../../widgets/summaryText';
import { WIDGET_NAME, type WidgetSnapshot } from '../../widgets/widgetSnapshot';
import type { WidgetPublisher } from '../adapters';
import type { Clock } from '../clock';
import { notifier } from './notifier';

/** Identifies both the ongoing notification and its channel. */
const SUMMARY_ID = 'summary';

async function isSummaryShown(): Promise<boolean> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.some(({ request }) => request.identifier === SUMMARY_ID);
}

/** A notification replaces the previous one with the same identifier. */
async function showSummary(snapshot: WidgetSnapshot): Promise<void> {
  const { headline, detail } = formatSummaryLines(snapshot);
  await Notifications.scheduleNotificationAsync({
    identifier: SUMMARY_ID,
    content: { title: headline, body: detail, sticky: true, autoDismiss: false, sound: false },
    trigger: { channelId: SUMMARY_ID },
  });
}

export function createAndroidWidgetPublisher(clock: Clock): WidgetPublisher {
  return {
    liveSummaryKind: 'ongoing_notification',

    async publishSnapshot(snapshot) {
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        // This must be synchronous: requestWidgetUpdate does not wait for it.
        renderWidget: ({ width }) =>
          renderAndroidLayout(snapshot, { widthDp: width, nowMs: clock.getTimeMs() }),
      });
      if (await isSummaryShown()) await showSummary(snapshot);
    },

    isLiveSummaryActive: isSummaryShown,

    async startLiveSummary(snapshot) {
      const channel = await Notifications.setNotificationChannelAsync(SUMMARY_ID, {
        name: snapshot.title,
        importance: Notifications.AndroidImportance.LOW,
        showBadge: false,
      });
      const isChannelDisabled = channel?.importance === Notifications.AndroidImportance.NONE;
      if (isChannelDisabled || (await notifier.requestPermission()) !== 'granted') {
        throw new Error(`Notifications are disabled for channelId=${SUMMARY_ID}`);
      }
      await showSummary(snapshot);
    },

    stopLiveSummary: () => Notifications.dismissNotificationAsync(SUMMARY_ID),
  };
}

/** Android runs the handler with no UI when a widget is added or resized, and every 30 minutes. */
export function registerAndroidWidgetHandler(
  clock: Clock,
  loadSnapshot: () => Promise<WidgetSnapshot>,
): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const snapshot = await loadSnapshot().catch((error: unknown) => {
      console.warn(`Snapshot failed to load for widgetAction=${widgetAction}`, error);
      return null;
    });
    renderWidget(
      renderAndroidLayout(snapshot, { widthDp: widgetInfo.width, nowMs: clock.getTimeMs() }),
    );
  });
}
