import { ScrollView, View } from 'react-native';

import { layout } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Drawn in place of `label`, which screen readers still read. */
  icon?: IconName;
  accessibilityLabel?: string;
}

interface SelectionProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** A value outside `options` selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

interface SegmentProps<Value> {
  option: SegmentOption<Value>;
  selection: SelectionProps<Value>;
  className?: string;
}

/** A 32 pt box inside a 44 pt target. */
function Segment<Value>({ option, selection, className = '' }: SegmentProps<Value>) {
  const isSelected = option.value === selection.value;
  const tone = isSelected ? 'inverse' : 'secondary';
  const boxClasses = isSelected ? 'border-selected bg-selected' : 'border-outline bg-screen';
  return (
    <Touchable
      role="radio"
      aria-label={option.accessibilityLabel ?? option.label}
      aria-checked={isSelected}
      haptic="selection"
      disabled={selection.isDisabled}
      onPress={() => selection.onChange(option.value)}
      className={`max-w-full py-1.5 ${className}`}
    >
      <View className={`grow items-center justify-center border px-2.5 py-1 ${boxClasses}`}>
        {option.icon ? (
          <Icon name={option.icon} size={16} tone={tone} />
        ) : (
          <AppText variant="detailBold" tone={tone} className="text-center">
            {option.label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** Fills a column and hugs its content in a row. Segments that do not fit wrap. */
export function SegmentedControl<const Value>(selection: SelectionProps<Value>) {
  return (
    // Without the outer column, Yoga stretches a row of growing children across its parent row.
    <View role="radiogroup" aria-label={selection.label} className="max-w-full">
      <View className="flex-row flex-wrap pl-px">
        {selection.options.map((option) => (
          <Segment
            key={option.label}
            option={option}
            selection={selection}
            className="-ml-px grow"
          />
        ))}
      </View>
    </View>
  );
}

/** One scrolling line of chips, which extends under the screen's gutters. */
export function FilterChips<const Value>(selection: SelectionProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter }}
    >
      <View role="radiogroup" aria-label={selection.label} className="flex-row gap-1.5 px-gutter">
        {selection.options.map((option) => (
          <Segment key={option.label} option={option} selection={selection} />
        ))}
      </View>
    </ScrollView>
  );
}
