import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { findPointAt } from './cursor';
import type { PlotLine } from './Plot';
import { createScales, type PlotFrame } from './plotGeometry';

const HANDLE_SIZE = 8;

interface ChartCursorProps {
  frame: PlotFrame;
  lines: readonly PlotLine[];
  cursorAt: number;
}

/** Separate from the plot, so that a drag moves views and redraws no line. */
export function ChartCursor({ frame, lines, cursorAt }: ChartCursorProps) {
  const { scaleX, scaleY } = createScales(frame);
  return (
    <>
      <View className="absolute top-0" style={{ left: scaleX(cursorAt) - 0.5 }}>
        <Svg width={1} height={frame.height}>
          <Path d={`M0.5,0V${frame.height}`} stroke={colors.secondary} strokeDasharray="3 3" />
        </Svg>
      </View>
      {lines.map(({ series, color }) => {
        const point = findPointAt(series, cursorAt, frame.span);
        if (!point) return null;
        const style = {
          left: scaleX(point.at) - HANDLE_SIZE / 2,
          top: scaleY(point.value) - HANDLE_SIZE / 2,
          width: HANDLE_SIZE,
          height: HANDLE_SIZE,
          backgroundColor: color,
        };
        return <View key={color} className="absolute" style={style} />;
      })}
    </>
  );
}
