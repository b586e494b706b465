import { HISTORY_RANGES } from './ranges';
import type { Series, SeriesPoint } from './series';

export const SPARKLINE_RANGE_ID = '1h';
export const MAX_SPARKLINE_POINT_COUNT = 20;

/** The index of the inner point whose adjacent points are closest in time. */
function findDensestIndex(points: Series): number {
  let densestIndex = 1;
  let minSpanMs = Infinity;
  for (let index = 1; index < points.length - 1; index += 1) {
    const spanMs = (points[index + 1]?.at ?? Infinity) - (points[index - 1]?.at ?? 0);
    if (spanMs >= minSpanMs) continue;
    minSpanMs = spanMs;
    densestIndex = index;
  }
  return densestIndex;
}

/** Keeps the hour up to `point`, evenly thinned. Later points predate a clock that was set back. */
export function appendSparklinePoint(sparkline: Series, point: SeriesPoint): Series {
  const fromAt = point.at - HISTORY_RANGES[SPARKLINE_RANGE_ID].spanMs;
  const points = sparkline.filter(({ at }) => at >= fromAt && at < point.at);
  points.push(point);
  if (points.length > MAX_SPARKLINE_POINT_COUNT) points.splice(findDensestIndex(points), 1);
  return points;
}

/** Keeps the first point of each equal part of the series' span, and so every isolated point. */
export function downsampleToSparkline(series: Series): Series {
  const fromAt = series[0]?.at ?? 0;
  const slotMs = ((series.at(-1)?.at ?? 0) - fromAt) / (MAX_SPARKLINE_POINT_COUNT - 1);
  const getSlotIndex = ({ at }: SeriesPoint) => Math.round((at - fromAt) / slotMs);
  return series.filter((point, index) => {
    const previous = series[index - 1];
    return !previous || getSlotIndex(previous) !== getSlotIndex(point);
  });
}
