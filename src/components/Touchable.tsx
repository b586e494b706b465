import { Pressable, type PressableProps } from 'react-native';

import { usePlatform } from '../hooks/usePlatform';
import type { HapticPattern } from '../platform/adapters';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  haptic?: HapticPattern;
}

/** The base of every control: a 44 pt target with a pressed state and a light haptic. */
export function Touchable({
  onPress,
  haptic = 'press',
  role = 'button',
  className = '',
  ...props
}: TouchableProps) {
  const { haptics } = usePlatform();
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      role={role}
      className={`min-h-touch min-w-touch active:opacity-60 ${isDimmed ? 'opacity-50' : ''} ${className}`}
      onPress={() => {
        haptics.playHaptic(haptic);
        onPress();
      }}
      {...props}
    />
  );
}
