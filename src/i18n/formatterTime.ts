import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';
import { acceptMissing } from './formatterNumbers';

const JUST_NOW_MS = 5 * SECOND_MS;

function countWholeUnits(spanMs: number, unitMs: number): string {
  return String(Math.floor(Math.max(spanMs, 0) / unitMs));
}

function createDateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return acceptMissing((timeMs) => {
    format ??= new Intl.DateTimeFormat(locale, options);
    return format.format(timeMs);
  });
}

export function createTimeFormatter(clockLocale: string, dateLocale: string, t: TFunction) {
  const formatClockTime = createDateFormat(clockLocale, { hour: 'numeric', minute: '2-digit' });
  const formatDate = createDateFormat(dateLocale, { month: 'short', day: 'numeric' });

  const formatSpan = acceptMissing((spanMs) => {
    const measureSpan = (unitMs: number) => ({ value: countWholeUnits(spanMs, unitMs) });
    if (spanMs >= DAY_MS) return t('common.time.days', measureSpan(DAY_MS));
    if (spanMs >= HOUR_MS) return t('common.time.hours', measureSpan(HOUR_MS));
    if (spanMs >= MINUTE_MS) return t('common.time.minutes', measureSpan(MINUTE_MS));
    return t('common.time.seconds', measureSpan(SECOND_MS));
  });

  return {
    /** "9:41 AM" or "09:41". */
    formatClockTime,
    /** "Jan 6". */
    formatDate,
    /** "Jan 6, 9:41 AM". */
    formatDateTime: acceptMissing((timeMs) => `${formatDate(timeMs)}, ${formatClockTime(timeMs)}`),
    /** "Jan 2027". */
    formatMonth: createDateFormat(dateLocale, { month: 'short', year: 'numeric' }),
    /** Milliseconds in their largest unit: "4 min". */
    formatSpan,

    /** Seconds as an uptime: "3d 4h". */
    formatDuration: acceptMissing((durationS) => {
      const durationMs = durationS * SECOND_MS;
      const days = countWholeUnits(durationMs, DAY_MS);
      const hours = countWholeUnits(durationMs % DAY_MS, HOUR_MS);
      const minutes = countWholeUnits(durationMs % HOUR_MS, MINUTE_MS);
      if (durationMs >= DAY_MS) return t('common.time.daysHours', { days, hours });
      if (durationMs >= HOUR_MS) return t('common.time.hoursMinutes', { hours, minutes });
      if (durationMs >= MINUTE_MS) return t('common.time.shortMinutes', { minutes });
      return t('common.time.shortSeconds', { seconds: countWholeUnits(durationMs, SECOND_MS) });
    }),

    /** "4 min ago", or the date after 24 hours. A time in the future is "just now". */
    formatRelativeTime: acceptMissing((timeMs, nowMs: number) => {
      const ageMs = nowMs - timeMs;
      if (ageMs < JUST_NOW_MS) return t('common.time.justNow');
      return ageMs < DAY_MS ? t('common.time.ago', { age: formatSpan(ageMs) }) : formatDate(timeMs);
    }),

    /** The short form for a list column: "now", "4 min", or the date after 24 hours. */
    formatAge: acceptMissing((timeMs, nowMs: number) => {
      const ageMs = nowMs - timeMs;
      if (ageMs < MINUTE_MS) return t('common.time.now');
      return ageMs < DAY_MS ? formatSpan(ageMs) : formatDate(timeMs);
    }),
  };
}
