import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle } from 'react-native';

import { fontSizes } from '../../constants/theme';
import type { HistoryWindow } from '../../domain/history/ranges';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { getTimeFormat, type ValueAxis } from './axes';
import { createScales, type PlotFrame } from './plotGeometry';
import { listTimeTicks } from './timeTicks';

const MAX_LABEL_SCALE = 1.3;
/** The advance of every JetBrains Mono glyph, in em. */
const GLYPH_WIDTH_EM = 0.6;
const LINE_HEIGHT = 14;
const LABEL_GAP = 6;

/** The sizes of axis labels at the user's font scale, in points. */
export function useLabelMetrics() {
  const scale = Math.min(useLayout().fontScale, MAX_LABEL_SCALE);
  return {
    lineHeight: LINE_HEIGHT * scale,
    measureLabel: (glyphCount: number) =>
      Math.ceil(glyphCount * fontSizes.label * GLYPH_WIDTH_EM * scale) + LABEL_GAP,
  };
}

function AxisLabel({ text, style }: { text: string; style: TextStyle }) {
  return (
    <AppText
      variant="detail"
      numberOfLines={1}
      selectable={false}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={{ position: 'absolute', fontSize: fontSizes.label, lineHeight: LINE_HEIGHT, ...style }}
    >
      {text}
    </AppText>
  );
}

/** Positioned at the right of the plot. */
export const ValueLabels = memo(function ValueLabels(props: { frame: PlotFrame; axis: ValueAxis }) {
  const { lineHeight } = useLabelMetrics();
  const { scaleY } = createScales(props.frame);
  const left = props.frame.width + LABEL_GAP - 1;
  return props.axis.ticks.map(({ value, label }) => (
    <AxisLabel key={value} text={label} style={{ left, top: scaleY(value) - lineHeight / 2 }} />
  ));
});

export const TimeLabels = memo(function TimeLabels(props: {
  window: HistoryWindow;
  width: number;
}) {
  const { window, width } = props;
  const { t } = useTranslation();
  const { measureLabel } = useLabelMetrics();
  const formatTime = getTimeFormat(useFormatter(), window.rangeId, 'tick');
  const nowText = t('common.time.now');
  const nowWidth = measureLabel(nowText.length);
  const msPerPoint = (window.toAt - window.fromAt) / width;
  // One spare glyph for a label with more digits.
  const minSpacingMs = measureLabel(formatTime(window.fromAt).length + 1) * msPerPoint;

  function renderTick(tickAt: number) {
    const text = formatTime(tickAt);
    const labelWidth = measureLabel(text.length);
    const left = (tickAt - window.fromAt) / msPerPoint - labelWidth / 2;
    if (left < -LABEL_GAP || left + labelWidth > width - nowWidth) return null;
    const style = { width: labelWidth, left: Math.max(left, 0), textAlign: 'center' } as const;
    return <AxisLabel key={tickAt} text={text} style={style} />;
  }

  return (
    <>
      {listTimeTicks(window, minSpacingMs).map(renderTick)}
      <AxisLabel
        text={nowText}
        style={{ width: nowWidth, left: width - nowWidth, textAlign: 'right' }}
      />
    </>
  );
});
