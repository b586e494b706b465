import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { HistoryWindow } from '../../domain/history/ranges';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { usePlatform } from '../../hooks/usePlatform';
import type { ValueAxis } from './axes';
import { TimeLabels, useLabelMetrics, ValueLabels } from './AxisLabels';
import { ChartCursor } from './ChartCursor';
import { ChartMarkers, MARKER_ROW_HEIGHT, type MarkerGroup } from './ChartMarkers';
import { snapCursor } from './cursor';
import { Plot, type PlotLine } from './Plot';
import { createScales } from './plotGeometry';

/** Fits "0.25T". The same for every chart, so that stacked charts share one time axis. */
const VALUE_LABEL_GLYPH_COUNT = 5;
const LONG_PRESS_MS = 200;
/** Until the first layout. */
const INITIAL_WIDTH = 256;

export interface CursorProps {
  /** Null while no chart is being dragged. */
  cursorAt: number | null;
  onCursorChange: (cursorAt: number | null) => void;
}

interface ChartProps extends CursorProps {
  window: HistoryWindow;
  /** `lines`, `axis` and `markers` keep their identity during a drag, or every move redraws. */
  lines: readonly PlotLine[];
  axis: ValueAxis;
  markers: readonly MarkerGroup[];
  /** Includes the time axis. */
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
}

export function Chart({
  window,
  lines,
  axis,
  markers,
  height,
  summary,
  cursorAt,
  onCursorChange,
}: ChartProps) {
  const { haptics } = usePlatform();
  const [totalWidth, handleLayout] = useMeasuredWidth(INITIAL_WIDTH);
  const { lineHeight, measureLabel } = useLabelMetrics();
  const plotHeight = height - MARKER_ROW_HEIGHT - lineHeight;
  const width = totalWidth - measureLabel(VALUE_LABEL_GLYPH_COUNT);
  const frame = useMemo(
    () => ({ width, height: plotHeight, span: window, valueDomain: axis.valueDomain }),
    [width, plotHeight, window, axis],
  );

  const gesture = useMemo(() => {
    const scaleX = createScales(frame).scaleX.clamp(true);
    const seriesList = lines.map(({ series }) => series);
    const moveCursor = ({ x }: { x: number }) =>
      onCursorChange(snapCursor(seriesList, scaleX.invert(x), frame.span));
    const createPan = () =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart((event) => {
          haptics.playHaptic('selection');
          moveCursor(event);
        })
        .onUpdate(moveCursor)
        .onEnd(() => onCursorChange(null));
    // A horizontal drag or a long press reads values; a vertical drag scrolls the screen.
    return Gesture.Race(
      createPan().activeOffsetX([-6, 6]).failOffsetY([-12, 12]).withTestId('chart-drag'),
      createPan().activateAfterLongPress(LONG_PRESS_MS),
    );
  }, [frame, lines, haptics, onCursorChange]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={{ height }}>
        {/* Absolute, so that the drawing's width does not keep the chart from shrinking. */}
        <View className="absolute inset-0">
          <Plot frame={frame} lines={lines} gridTicks={axis.ticks} hasHatchedGaps />
          <ChartMarkers frame={frame} groups={markers} />
          <View>
            <TimeLabels window={window} width={width} />
          </View>
          <ValueLabels frame={frame} axis={axis} />
          {cursorAt === null ? null : (
            <ChartCursor frame={frame} lines={lines} cursorAt={cursorAt} />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}
