import { useState } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { OptionSheet } from '../OptionSheet';
import { NavigationRow } from '../Rows';
import { SegmentedControl, type SegmentOption } from '../SegmentedControl';

interface ChoiceRowProps<Value> {
  label: string;
  /** One array for each line of segments. */
  optionLines: SegmentOption<Value>[][];
  value: Value;
  onChange: (value: Value) => void;
}

/** A card row of segments. Where they would wrap, it opens a sheet instead. */
export function ChoiceRow<Value>({ label, optionLines, value, onChange }: ChoiceRowProps<Value>) {
  const { isCompact } = useLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = optionLines.flat();

  if (isCompact) {
    return (
      <>
        <NavigationRow
          label={label}
          value={options.find((option) => option.value === value)?.label}
          onPress={() => setIsSheetVisible(true)}
        />
        <OptionSheet
          isVisible={isSheetVisible}
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      </>
    );
  }
  return (
    <View className="px-3.5 pb-1.5 pt-2.5">
      <AppText variant="label">{label}</AppText>
      {optionLines.map((line, index) => (
        <SegmentedControl
          key={index}
          label={label}
          options={line}
          value={value}
          onChange={onChange}
        />
      ))}
    </View>
  );
}
