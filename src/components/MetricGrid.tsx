import { View } from 'react-native';

import { layout } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { calculateColumnWidths } from './metricColumns';
import type { Tone } from './tones';

export interface Metric {
  label: string;
  value: string;
  tone?: Tone;
}

interface MetricGridProps {
  metrics: readonly Metric[];
  /** The grid uses fewer columns when the text does not fit. */
  columnCount?: number;
  /** `figure` is for short values in wide cells. */
  valueVariant?: 'value' | 'figure';
}

export function MetricGrid({ metrics, columnCount = 3, valueVariant = 'value' }: MetricGridProps) {
  const { width: windowWidth, fontScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(windowWidth - 2 * layout.gutter - 2);
  const columnWidths = calculateColumnWidths(
    metrics,
    Math.min(columnCount, metrics.length),
    width,
    Math.min(fontScale, MAX_FONT_SCALE),
  );
  const rows = Array.from(
    { length: Math.ceil(metrics.length / columnWidths.length) || 0 },
    (_, row) => metrics.slice(row * columnWidths.length, (row + 1) * columnWidths.length),
  );

  return (
    <View onLayout={handleLayout}>
      {rows.map((rowMetrics, row) => (
        <View key={row} className={`flex-row ${row > 0 ? 'border-t border-divider' : ''}`}>
          {columnWidths.map((flex, column) => {
            const metric = rowMetrics[column];
            return (
              <View key={column} style={{ flex }}>
                {metric ? (
                  <View
                    accessible
                    aria-label={`${metric.label}, ${metric.value}`}
                    className={`grow gap-0.5 py-2.5 pr-2 ${column > 0 ? 'border-l border-divider pl-3' : 'pl-3.5'}`}
                  >
                    <AppText variant="label">{metric.label}</AppText>
                    <AppText variant={valueVariant} tone={metric.tone}>
                      {metric.value}
                    </AppText>
                  </View>
                ) : null}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
