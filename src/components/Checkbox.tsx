import { View } from 'react-native';

import { Icon } from './Icon';

/** The drawing of a checkbox. `CheckboxRow` makes the whole row its control. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  const boxClasses = isChecked ? 'border-selected bg-selected' : 'border-secondary';
  return (
    <View className={`h-[22px] w-[22px] items-center justify-center border ${boxClasses}`}>
      {isChecked ? <Icon name="checkmark" size={16} tone="inverse" /> : null}
    </View>
  );
}
