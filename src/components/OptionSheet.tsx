import { View } from 'react-native';

import { AppText } from './AppText';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheet}>
      <Card>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.detail}
              haptic="selection"
              onPress={() => {
                sheet.onClose();
                onSelect(option.value);
              }}
              className="flex-row items-center gap-3 px-3.5 py-3"
            >
              <View className="flex-1 gap-0.5">
                <AppText variant={isSelected ? 'title' : 'body'}>{option.label}</AppText>
                {option.detail ? <AppText variant="detail">{option.detail}</AppText> : null}
              </View>
              {isSelected ? <Icon name="checkmark" tone="strong" /> : null}
            </Touchable>
          );
        })}
      </Card>
    </BottomSheet>
  );
}
