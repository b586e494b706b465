import type { TimeSpan } from '../../domain/history/ranges';
import type { Series, SeriesPoint } from '../../domain/history/series';

/** Within this fraction of the time axis, the cursor reaches a point at the edge of a gap. */
const SNAP_FRACTION = 0.02;

/** The point that a cursor at `cursorAt` reads, or null in a gap. */
export function findPointAt(series: Series, cursorAt: number, span: TimeSpan): SeriesPoint | null {
  const previous = series.findLast(({ at }) => at <= cursorAt);
  const next = series.find(({ at }) => at > cursorAt);
  const previousDistanceMs = cursorAt - (previous?.at ?? -Infinity);
  const nextDistanceMs = (next?.at ?? Infinity) - cursorAt;
  const isOnLine = previousDistanceMs + nextDistanceMs <= span.maxGapMs;
  const isNearPoint =
    Math.min(previousDistanceMs, nextDistanceMs) <= (span.toAt - span.fromAt) * SNAP_FRACTION;
  if (!isOnLine && !isNearPoint) return null;
  return (previousDistanceMs <= nextDistanceMs ? previous : next) ?? null;
}

/** The time of the first series' point under a touch at `touchedAt`, or `touchedAt` in a gap. */
export function snapCursor(seriesList: readonly Series[], touchedAt: number, span: TimeSpan) {
  const points = seriesList.map((series) => findPointAt(series, touchedAt, span));
  return points.find((point) => point !== null)?.at ?? touchedAt;
}
