import type { JSX } from 'react';
import { type ColorProp, FlexWidget, TextWidget } from 'react-native-android-widget';

import { colors, fontFamilies, fontSizes } from '../constants/theme';
import { formatSummaryLines } from './summaryText';
import type { WidgetSnapshot } from './widgetSnapshot';

/** From this width, the statistics are beside the hashrate instead of below it. */
const WIDE_LAYOUT_MIN_WIDTH_DP = 300;
const STATISTICS_WIDTH_DP = 140;

// The library calls these functions outside React, so they use no hook and no fragment.

function renderText(text: string, fontSize: number, color: ColorProp, isBold = false) {
  const fontFamily = isBold ? fontFamilies.monoBold : fontFamilies.mono;
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      // The launcher fixes the widget's size, and nothing in it scrolls.
      allowFontScaling={false}
      style={{ fontSize, color, fontFamily }}
    />
  );
}

function renderLabel(text: string) {
  return renderText(text.toUpperCase(), fontSizes.label, colors.secondary);
}

function renderFrame(accessibilityLabel: string, content: JSX.Element, footer: JSX.Element) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-around',
        paddingHorizontal: 14,
        paddingVertical: 8,
        backgroundColor: colors.screen,
      }}
    >
      {content}
      {footer}
    </FlexWidget>
  );
}

function renderEmptyState(message: string) {
  return renderFrame(
    `Hashhearth. ${message}`,
    renderLabel('Hashhearth'),
    <TextWidget
      text={message}
      style={{ fontSize: fontSizes.note, color: colors.strong, fontFamily: fontFamilies.mono }}
    />,
  );
}

function renderHashrate(snapshot: WidgetSnapshot, fontSize: number, color: ColorProp) {
  return (
    <FlexWidget>
      {renderLabel(snapshot.hashrateLabel)}
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: 4 }}>
        {renderText(snapshot.hashrateValue, fontSize, color, true)}
        <FlexWidget style={{ paddingBottom: 5 }}>
          {renderText(snapshot.hashrateUnit, fontSizes.detail, colors.secondary)}
        </FlexWidget>
      </FlexWidget>
      {snapshot.otherHashratesText !== '' &&
        renderText(snapshot.otherHashratesText, fontSizes.label, color)}
    </FlexWidget>
  );
}

function renderStatistics(snapshot: WidgetSnapshot, isStale: boolean, isWide: boolean) {
  const statusColor = snapshot.hasFault ? colors.fault : colors.online;
  const renderRow = (label: string, value: string, color: ColorProp) => (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: 0, flex: 1 }}>{renderLabel(label)}</FlexWidget>
      {renderText(
        value,
        isWide ? fontSizes.body : fontSizes.detail,
        isStale ? colors.secondary : color,
        true,
      )}
    </FlexWidget>
  );
  return (
    <FlexWidget
      style={isWide ? { width: STATISTICS_WIDTH_DP, flexGap: 6 } : { width: 'match_parent' }}
    >
      {renderRow(snapshot.onlineLabel, snapshot.onlineValue, statusColor)}
      {renderRow(snapshot.hottestLabel, snapshot.hottestValue, colors.strong)}
      {renderRow(snapshot.costLabel, snapshot.costValue, colors.strong)}
    </FlexWidget>
  );
}

/** `snapshot` is null when the app's data could not be loaded. */
export function renderAndroidLayout(
  snapshot: WidgetSnapshot | null,
  { widthDp, nowMs }: { widthDp: number; nowMs: number },
): JSX.Element {
  if (snapshot === null) return renderEmptyState('—');
  if (snapshot.isEmpty) return renderEmptyState(snapshot.emptyText);

  const isStale = nowMs >= snapshot.staleAt;
  const isWide = widthDp >= WIDE_LAYOUT_MIN_WIDTH_DP;
  const hashrate = renderHashrate(
    snapshot,
    isWide ? fontSizes.display : fontSizes.figure,
    isStale ? colors.secondary : colors.strong,
  );
  const statistics = renderStatistics(snapshot, isStale, isWide);
  const freshness = isStale
    ? renderText(snapshot.staleText, fontSizes.label, colors.caution)
    : renderText(snapshot.updatedText, fontSizes.label, colors.secondary);
  const { headline, detail } = formatSummaryLines(snapshot);

  const summary = isWide ? (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: 0, flex: 1 }}>{hashrate}</FlexWidget>
      {statistics}
    </FlexWidget>
  ) : (
    <FlexWidget style={{ width: 'match_parent', flexGap: 4 }}>
      {hashrate}
      {statistics}
    </FlexWidget>
  );
  return renderFrame(`${headline}. ${detail}`, summary, freshness);
}
