import { View } from 'react-native';

import type { Quantity } from '../i18n/formatter';
import { AppText } from './AppText';
import type { Tone } from './tones';

const UNIT_VARIANTS = { giant: 'figure', hero: 'unit', figure: 'detail' } as const;

interface BigNumberProps extends Quantity {
  size?: keyof typeof UNIT_VARIANTS;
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
      <AppText variant={UNIT_VARIANTS[size]} tone="secondary">
        {unit}
      </AppText>
    </View>
  );
}
