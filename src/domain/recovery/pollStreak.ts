import { MINUTE_MS } from '../../constants/time';

/** Several times the longest poll interval, and less than the time between background runs. */
export const MAX_POLL_GAP_MS = 5 * MINUTE_MS;

/** Consecutive polls without a gap. It is not stored, so a restart of the app is a gap. */
export interface PollStreak {
  polledAt: number;
  readingCount: number;
  hotReadingCount: number;
}

export function extendStreak(
  previous: PollStreak | undefined,
  poll: { polledAt: number; hasReading: boolean; isHot: boolean },
): PollStreak {
  const { polledAt, hasReading, isHot } = poll;
  const base =
    previous && Math.abs(polledAt - previous.polledAt) <= MAX_POLL_GAP_MS ? previous : null;
  return {
    polledAt,
    readingCount: hasReading ? (base?.readingCount ?? 0) + 1 : 0,
    hotReadingCount: isHot ? (base?.hotReadingCount ?? 0) + 1 : 0,
  };
}
