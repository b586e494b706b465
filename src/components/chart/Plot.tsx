import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Pattern, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { Series } from '../../domain/history/series';
import { buildGapPath, buildSeriesPaths, createScales, type PlotFrame } from './plotGeometry';

const HATCH_SIZE = 7;
/** One diagonal, and the two corners that its neighbours cut from the tile. */
const HATCH_PATH = `M0,${HATCH_SIZE}L${HATCH_SIZE},0M-1,1l2,-2M${HATCH_SIZE - 1},${HATCH_SIZE + 1}l2,-2`;

export interface PlotLine {
  series: Series;
  color: string;
  isFilled?: boolean;
}

interface PlotProps {
  frame: PlotFrame;
  lines: readonly PlotLine[];
  gridTicks?: readonly { value: number }[];
  hasHatchedGaps?: boolean;
}

/** Draws the lines of every chart, the totals line and the sparklines. */
export const Plot = memo(function Plot({
  frame,
  lines,
  gridTicks = [],
  hasHatchedGaps = false,
}: PlotProps) {
  const id = useId();
  const { width, height } = frame;
  const { scaleY } = createScales(frame);
  const gridPath = gridTicks.map(({ value }) => `M0,${scaleY(value)}H${width}`).join('');
  const seriesList = lines.map(({ series }) => series);
  const gapPath = hasHatchedGaps ? buildGapPath(seriesList, frame) : '';

  return (
    <Svg width={width} height={height} pointerEvents="none">
      {gridPath ? <Path d={gridPath} stroke={colors.outline} strokeDasharray="3 4" /> : null}
      {gapPath ? (
        <G>
          <Defs>
            <Pattern
              id={`${id}hatch`}
              patternUnits="userSpaceOnUse"
              width={HATCH_SIZE}
              height={HATCH_SIZE}
            >
              <Path d={HATCH_PATH} stroke={colors.outline} />
            </Pattern>
          </Defs>
          <Path d={gapPath} fill={`url(#${id}hatch)`} />
        </G>
      ) : null}
      {lines.map(({ series, color, isFilled = false }, index) => {
        const { linePath, areaPath, dotPath } = buildSeriesPaths(series, frame, isFilled);
        const fillId = `${id}fill${index}`;
        return (
          <G key={color}>
            {areaPath ? (
              <>
                <Defs>
                  <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={color} stopOpacity={0.2} />
                    <Stop offset="1" stopColor={color} stopOpacity={0} />
                  </LinearGradient>
                </Defs>
                <Path d={areaPath} fill={`url(#${fillId})`} />
              </>
            ) : null}
            {linePath ? (
              <Path
                d={linePath}
                fill="none"
                stroke={color}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            ) : null}
            {dotPath ? <Path d={dotPath} fill={color} /> : null}
          </G>
        );
      })}
    </Svg>
  );
});
