import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { clampNumber } from '../../utils/numbers';
import { createScales, type PlotFrame } from './plotGeometry';

export const MARKER_ROW_HEIGHT = 8;
export const MARKER_SIZE = { width: 8, height: 6 };
const MARKER_HALF_WIDTH = MARKER_SIZE.width / 2;

export interface MarkerGroup {
  color: string;
  times: readonly number[];
}

/** A triangle whose tip is at `x`. */
export function buildMarkerShape(x: number): string {
  return `M${x},0l${MARKER_HALF_WIDTH},${MARKER_SIZE.height}h-${MARKER_SIZE.width}Z`;
}

/** One triangle per occupied position, so the path stays short for any number of times. */
function buildMarkerPath(times: readonly number[], frame: PlotFrame): string {
  const { scaleX } = createScales(frame);
  const positions = times.map((at) =>
    clampNumber(Math.round(scaleX(at)), MARKER_HALF_WIDTH, frame.width - MARKER_HALF_WIDTH),
  );
  return [...new Set(positions)].map(buildMarkerShape).join('');
}

/** Marks on the time axis. A later group covers an earlier one. */
export const ChartMarkers = memo(function ChartMarkers(props: {
  frame: PlotFrame;
  groups: readonly MarkerGroup[];
}) {
  return (
    <Svg width={props.frame.width} height={MARKER_ROW_HEIGHT} pointerEvents="none">
      {props.groups.map(({ color, times }) => (
        <Path key={color} d={buildMarkerPath(times, props.frame)} fill={color} />
      ))}
    </Svg>
  );
});
