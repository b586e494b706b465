import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout, WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { colors } from '../constants/theme';
import type { WidgetSnapshot } from './widgetSnapshot';

/** Every field is optional, because the widget gallery renders the layout from `{}`. */
export type IosLayoutProps = Partial<WidgetSnapshot> & {
  isStale?: boolean;
  colors?: typeof colors;
};

/**
 * The `'widget'` directive turns this function into a string that runs in the widget extension,
 * where only @expo/ui exists: no module variable, imported helper or renamed import. One function
 * therefore renders both the widget and the Live Activity, so that they share their parts.
 */
export function renderIosLayout(props: IosLayoutProps, environment: WidgetEnvironment): JSX.Element;
export function renderIosLayout(
  props: IosLayoutProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout;
export function renderIosLayout(
  props: IosLayoutProps,
  environment: { widgetFamily?: WidgetEnvironment['widgetFamily']; isStale?: boolean },
): JSX.Element | LiveActivityLayout {
  'widget';
  const family = environment.widgetFamily;
  const isEmpty = props.isEmpty ?? true;
  const isStale = props.isStale ?? environment.isStale ?? false;
  const screenColor = props.colors?.screen ?? 'black';
  const labelColor = props.colors?.secondary ?? 'gray';
  const strongColor = props.colors?.strong ?? 'white';
  const valueColor = isStale ? labelColor : strongColor;
  const statusColor = props.hasFault ? props.colors?.fault : props.colors?.online;
  const onlineColor = isStale ? labelColor : (statusColor ?? valueColor);
  const hashrateText = `${props.hashrateValue ?? '—'} ${props.hashrateUnit ?? ''}`.trim();

  const renderText = (text: string | undefined, size: number, color: string, isBold = false) => (
    <Text
      modifiers={[
        font({ size, design: 'monospaced', weight: isBold ? 'bold' : 'regular' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.6),
      ]}
    >
      {text ?? '—'}
    </Text>
  );
  const renderLabel = (text: string | undefined) => renderText(text?.toUpperCase(), 11, labelColor);
  const renderRow = (label: string | undefined, value: string | undefined, color: string) => (
    <HStack spacing={4} alignment="firstTextBaseline">
      {renderLabel(label)}
      <Spacer minLength={0} />
      {renderText(value, family === 'systemSmall' ? 12 : 15, color, true)}
    </HStack>
  );
  const renderHashrate = (size: number) => (
    <VStack alignment="leading" spacing={0}>
      {renderLabel(props.hashrateLabel)}
      <HStack spacing={4} alignment="firstTextBaseline">
        {renderText(props.hashrateValue, size, valueColor, true)}
        {props.hashrateUnit ? renderText(props.hashrateUnit, 12, labelColor) : null}
      </HStack>
      {props.otherHashratesText ? renderText(props.otherHashratesText, 11, valueColor) : null}
    </VStack>
  );

  const freshness = isStale
    ? renderText(props.staleText, 11, props.colors?.caution ?? labelColor)
    : renderText(props.updatedText, 11, labelColor);
  const statistics = (
    <VStack spacing={family === 'systemSmall' ? 1 : 8}>
      {renderRow(props.onlineLabel, props.onlineValue, onlineColor)}
      {renderRow(props.hottestLabel, props.hottestValue, valueColor)}
      {renderRow(props.costLabel, props.costValue, valueColor)}
    </VStack>
  );
  const emptyState = (
    <VStack alignment="leading" spacing={4}>
      {renderLabel('Hashhearth')}
      <Text modifiers={[font({ size: 14, weight: 'semibold' }), foregroundStyle(strongColor)]}>
        {props.emptyText ?? '—'}
      </Text>
    </VStack>
  );
  const wideSummary = (
    <VStack alignment="leading" spacing={10}>
      <HStack spacing={16}>
        {renderHashrate(40)}
        <Spacer minLength={0} />
        <VStack modifiers={[frame({ maxWidth: 160 })]}>{statistics}</VStack>
      </HStack>
      {freshness}
    </VStack>
  );
  const smallSummary = (
    <VStack alignment="leading" spacing={2}>
      {renderHashrate(28)}
      <Spacer minLength={0} />
      {statistics}
      {freshness}
    </VStack>
  );
  const lockScreenSummary = (
    <VStack alignment="leading" spacing={1}>
      {renderText(hashrateText, 17, valueColor, true)}
      {renderText([props.onlineValue, props.hottestValue].join(' · '), 13, valueColor)}
      {freshness}
    </VStack>
  );
  const onlineCount = renderText(isEmpty ? '—' : props.onlineValue, 14, onlineColor, true);

  if (family === undefined) {
    const summary = isEmpty ? emptyState : wideSummary;
    return {
      banner: (
        <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(screenColor)]}>
          {summary}
        </VStack>
      ),
      bannerSmall: isEmpty ? emptyState : lockScreenSummary,
      compactLeading: renderText(hashrateText, 14, valueColor, true),
      compactTrailing: onlineCount,
      minimal: onlineCount,
      expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{summary}</VStack>,
    };
  }

  // From iOS 17, a widget without a container background shows an error in place of its content.
  const accessoryModifiers = [containerBackground('clear', 'widget')];
  if (family === 'accessoryInline') {
    // The system draws this line in its own colour, so only the text can mark it as stale.
    const summaryText = isStale ? props.staleText : [hashrateText, props.onlineValue].join(' · ');
    return <Text modifiers={accessoryModifiers}>{isEmpty ? 'Hashhearth' : summaryText}</Text>;
  }
  if (family === 'accessoryCircular') {
    return (
      <VStack spacing={0} modifiers={accessoryModifiers}>
        {renderText(props.hashrateValue, 17, valueColor, true)}
        {props.hashrateUnit ? renderText(props.hashrateUnit, 11, valueColor) : null}
        {isEmpty ? null : onlineCount}
      </VStack>
    );
  }
  if (family === 'accessoryRectangular') {
    return (
      <VStack modifiers={accessoryModifiers}>{isEmpty ? emptyState : lockScreenSummary}</VStack>
    );
  }

  // iOS 16 has neither content margins nor a container background.
  const hasContainer = 'widgetContentMargins' in environment;
  const homeScreenSummary = family === 'systemSmall' ? smallSummary : wideSummary;
  return (
    <VStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        padding({ all: hasContainer ? 0 : 14 }),
        background(hasContainer ? 'clear' : screenColor),
        containerBackground(screenColor, 'widget'),
      ]}
    >
      {isEmpty ? emptyState : homeScreenSummary}
    </VStack>
  );
}
