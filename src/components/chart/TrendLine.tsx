import { useMemo } from 'react';

import type { Series } from '../../domain/history/series';
import { calculateValueDomain } from './axes';
import { Plot } from './Plot';

/** Less than on a labelled axis: this line shows only a shape. */
const MIN_SPAN_FRACTION = 0.12;

interface TrendLineProps {
  series: Series;
  maxGapMs: number;
  width: number;
  height: number;
  color: string;
  /** Adds the fill and hatches the gaps. */
  isDetailed?: boolean;
}

/** A line without axes, stretched from its first to its last point. */
export function TrendLine({
  series,
  maxGapMs,
  width,
  height,
  color,
  isDetailed = false,
}: TrendLineProps) {
  const plot = useMemo(() => {
    // A single point fills the whole time axis, and so is a level line.
    const points =
      series.length === 1
        ? series.flatMap((point) => [point, { ...point, at: point.at + 1 }])
        : series;
    const span = { fromAt: points[0]?.at ?? 0, toAt: points.at(-1)?.at ?? 0, maxGapMs };
    const [min, max] = calculateValueDomain(series, (peak) => peak * MIN_SPAN_FRACTION);
    // The fill needs room under the line.
    const valueDomain = [isDetailed ? Math.max(min - (max - min) / 3, 0) : min, max] as const;
    return {
      frame: { width, height, span, valueDomain },
      lines: [{ series: points, color, isFilled: isDetailed }],
    };
  }, [series, maxGapMs, width, height, color, isDetailed]);

  return <Plot {...plot} hasHatchedGaps={isDetailed} />;
}
