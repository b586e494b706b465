import { View } from 'react-native';

import type { Quantity } from '../i18n/formatter';
import { AppText } from './AppText';
import type { Tone } from './tones';

interface BigNumberProps extends Quantity {
  size?: 'hero' | 'figure';
  tone?: Tone;
}

export function BigNumber({ value, unit, size = 'hero', tone }: BigNumberProps) {
  return (
    <View
      accessible
      aria-label={`${value} ${unit}`.trim()}
      className="flex-row flex-wrap items-baseline gap-x-2"
    >
      <AppText variant={size} tone={tone}>
        {value}
      </AppText>
      <AppText variant={size === 'hero' ? 'unit' : 'detail'}>{unit}</AppText>
    </View>
  );
}
