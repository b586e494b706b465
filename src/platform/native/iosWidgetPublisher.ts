import { createLiveActivity, createWidget } from 'expo-widgets';

import { colors } from '../../constants/theme';
import { type IosLayoutProps, renderIosLayout } from '../../widgets/iosLayout';
import { WIDGET_NAME, type WidgetSnapshot } from '../../widgets/widgetSnapshot';
import type { WidgetPublisher } from '../adapters';
import type { Clock } from '../clock';

/** The widget only replays its timeline, so the stale look is an entry of its own. */
function buildTimelineEntries(snapshot: WidgetSnapshot, nowMs: number) {
  const createEntry = (timeMs: number) => ({
    date: new Date(timeMs),
    props: { ...snapshot, colors, isStale: timeMs >= snapshot.staleAt },
  });
  return (snapshot.staleAt > nowMs ? [nowMs, snapshot.staleAt] : [nowMs]).map(createEntry);
}

/** Call at startup: creating the widget stores its layout for the extension. A tap opens the app. */
export function createIosWidgetPublisher(clock: Clock): WidgetPublisher {
  const widget = createWidget<IosLayoutProps>(WIDGET_NAME, renderIosLayout);
  const activityFactory = createLiveActivity<IosLayoutProps>(WIDGET_NAME, renderIosLayout);

  async function updateActivities(snapshot: WidgetSnapshot) {
    const updates = activityFactory
      .getInstances()
      .map((activity) => activity.update({ ...snapshot, colors }, new Date(snapshot.staleAt)));
    await Promise.all(updates);
  }

  // An activity outlives the process, so the system is asked each time.
  const hasActivity = () => activityFactory.getInstances().length > 0;

  return {
    liveSummaryKind: 'live_activity',

    async publishSnapshot(snapshot) {
      widget.updateTimeline(buildTimelineEntries(snapshot, clock.getTimeMs()));
      await updateActivities(snapshot);
    },

    isLiveSummaryActive: () => Promise.resolve(hasActivity()),

    async startLiveSummary(snapshot) {
      if (hasActivity()) await updateActivities(snapshot);
      else activityFactory.start({ ...snapshot, colors }, undefined, new Date(snapshot.staleAt));
    },

    async stopLiveSummary() {
      await Promise.all(
        activityFactory.getInstances().map((activity) => activity.end('immediate')),
      );
    },
  };
}
