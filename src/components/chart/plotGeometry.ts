import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { TimeSpan } from '../../domain/history/ranges';
import type { Series, SeriesPoint } from '../../domain/history/series';
import { clampNumber } from '../../utils/numbers';

/** Keeps a stroke or a dot at the end of the value axis inside the drawing. In points. */
const VERTICAL_INSET = 4;
const DOT_SIZE = 4;
/** A point this far from both neighbours gets a dot, which shows that the line is interpolated. */
const SPARSE_DISTANCE = 24;

export interface PlotFrame {
  width: number;
  height: number;
  span: TimeSpan;
  valueDomain: readonly [min: number, max: number];
}

interface Pixel {
  x: number;
  y: number;
}

const buildLinePath = line<Pixel>()
  .x(({ x }) => x)
  .y(({ y }) => y)
  .digits(1);

export function createScales({ width, height, span, valueDomain }: PlotFrame) {
  return {
    scaleX: scaleLinear([span.fromAt, span.toAt], [0, width]),
    scaleY: scaleLinear(valueDomain, [height - VERTICAL_INSET, VERTICAL_INSET]),
  };
}

/** Splits at every gap longer than `maxGapMs`. */
function splitSegments(series: Series, maxGapMs: number): SeriesPoint[][] {
  const segments: SeriesPoint[][] = [];
  let previousAt = -Infinity;
  for (const point of series) {
    if (point.at - previousAt > maxGapMs) segments.push([]);
    segments.at(-1)?.push(point);
    previousAt = point.at;
  }
  return segments;
}

function listDots(segment: Pixel[]): Pixel[] {
  const segmentWidth = (segment.at(-1)?.x ?? 0) - (segment[0]?.x ?? 0);
  if (segmentWidth < DOT_SIZE) return segment.slice(0, 1);
  return segment.filter(
    ({ x }, index) =>
      // A point at x=0 is where the line enters the window, and not a sample.
      x > 0 &&
      x - (segment[index - 1]?.x ?? -Infinity) >= SPARSE_DISTANCE &&
      (segment[index + 1]?.x ?? Infinity) - x >= SPARSE_DISTANCE,
  );
}

function buildDotPath({ x, y }: Pixel, width: number): string {
  const left = clampNumber(x - DOT_SIZE / 2, 0, width - DOT_SIZE);
  return `M${left.toFixed(1)},${(y - DOT_SIZE / 2).toFixed(1)}h${DOT_SIZE}v${DOT_SIZE}h-${DOT_SIZE}Z`;
}

/** The SVG paths of one series. `areaPath` is empty unless `isFilled`. */
export function buildSeriesPaths(series: Series, frame: PlotFrame, isFilled: boolean) {
  const { scaleX, scaleY } = createScales(frame);
  const segments = splitSegments(series, frame.span.maxGapMs).map((segment) =>
    segment.map(({ at, value }) => ({ x: scaleX(at), y: scaleY(value) })),
  );
  const lines = segments.filter((segment) => segment.length > 1);
  const linePaths = lines.map((segment) => buildLinePath(segment) ?? '');
  const areaPaths = linePaths.map(
    (path, index) => `${path}V${frame.height}H${lines[index]?.[0]?.x.toFixed(1) ?? 0}Z`,
  );
  return {
    linePath: linePaths.join(''),
    areaPath: isFilled ? areaPaths.join('') : '',
    dotPath: segments
      .flatMap(listDots)
      .map((dot) => buildDotPath(dot, frame.width))
      .join(''),
  };
}

/**
 * The periods longer than `maxGapMs` in which no series has a point. Any time before the first
 * point is a gap, because a line that continues from earlier starts at `fromAt`.
 */
export function findGaps(seriesList: readonly Series[], { fromAt, toAt, maxGapMs }: TimeSpan) {
  const times = [...new Set(seriesList.flat().map(({ at }) => at))];
  const gaps: { fromAt: number; toAt: number }[] = [];
  let previousAt = -Infinity;
  for (const at of [...times.sort((first, second) => first - second), toAt]) {
    if (at > fromAt && at - previousAt > maxGapMs) {
      gaps.push({ fromAt: Math.max(previousAt, fromAt), toAt: at });
    }
    previousAt = at;
  }
  return gaps;
}

/** One rectangle per gap, to be filled with the hatch pattern. */
export function buildGapPath(seriesList: readonly Series[], frame: PlotFrame): string {
  const { scaleX } = createScales(frame);
  const bottom = frame.height - VERTICAL_INSET;
  return findGaps(seriesList, frame.span)
    .map(({ fromAt, toAt }) => {
      const [left, right] = [scaleX(fromAt).toFixed(1), scaleX(toAt).toFixed(1)];
      return `M${left},${VERTICAL_INSET}H${right}V${bottom}H${left}Z`;
    })
    .join('');
}
