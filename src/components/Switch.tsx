import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

/** The 48×28 drawing of a switch. `SwitchRow` makes the whole row its control. */
export function Switch({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  const trackClasses = isOn ? 'border-selected bg-selected' : 'border-secondary bg-screen';
  return (
    <View className={`h-7 w-12 items-start border p-[3px] ${trackClasses}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-5 w-5 ${isOn ? 'bg-screen' : 'bg-secondary'}`} />
      </Animated.View>
    </View>
  );
}
