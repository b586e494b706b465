import type { PendingNotification } from '../../db/notificationRepository';
import { describeAlert, type Locale } from '../../i18n/alertText';
import type { LocalNotification } from '../../platform/adapters';

const MAX_SEPARATE_COUNT = 3;
const MAX_SUMMARY_LINE_COUNT = 4;

type GetMinerName = (minerId: string) => string | undefined;

function buildNotification(
  { minerId, details }: PendingNotification,
  getMinerName: GetMinerName,
  locale: Locale,
): LocalNotification | [] {
  if (details.kind === 'fleet_unreachable') {
    const title = locale.t('alerts.unreachable.title');
    return { channel: 'problems', title, body: locale.t('alerts.unreachable.body'), minerId: null };
  }
  const minerName = minerId === null ? undefined : getMinerName(minerId);
  if (minerName === undefined) return [];
  const isAchievement = details.kind === 'best_share' || details.kind === 'block_found';
  const channel = isAchievement ? 'achievements' : 'problems';
  return { channel, minerId, ...describeAlert(details, minerName, locale) };
}

function limitNotifications(notifications: LocalNotification[], { t }: Locale) {
  if (notifications.length <= MAX_SEPARATE_COUNT) return notifications;
  const lines = notifications.slice(0, MAX_SUMMARY_LINE_COUNT).map(({ title }) => title);
  const omittedCount = notifications.length - lines.length;
  if (omittedCount > 0) lines.push(t('alerts.summary.more', { count: omittedCount }));
  const hasProblem = notifications.some(({ channel }) => channel === 'problems');
  const summary: LocalNotification = {
    channel: hasProblem ? 'problems' : 'achievements',
    title: t('alerts.summary.title', { count: notifications.length }),
    body: lines.join('\n'),
    minerId: null,
  };
  return [summary];
}

/** Many alerts at once become one summary. A block never shares a summary with other kinds. */
export function buildNotifications(
  pending: PendingNotification[],
  getMinerName: GetMinerName,
  locale: Locale,
): LocalNotification[] {
  const otherAlerts = pending.filter(({ details }) => details.kind !== 'block_found');
  const blocks = pending.filter(({ details }) => details.kind === 'block_found');
  return [otherAlerts, blocks].flatMap((group) =>
    limitNotifications(
      group.flatMap((item) => buildNotification(item, getMinerName, locale)),
      locale,
    ),
  );
}
