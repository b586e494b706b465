import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../Icon';

const MAX_TRAVEL = 80;
const TRIGGER_TRAVEL = 64;

/** The row springs back, and `onSwipe` asks for confirmation. `children` must be opaque. */
export function SwipeToDelete({ onSwipe, children }: { onSwipe: () => void; children: ReactNode }) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(Math.max(translationX, -MAX_TRAVEL), 0));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && offset.get() <= -TRIGGER_TRAVEL) scheduleOnRN(onSwipe);
    })
    .onFinalize(() => {
      offset.set(withTiming(0, { duration: 180 }));
    });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const markStyle = useAnimatedStyle(() => ({ opacity: -offset.get() / MAX_TRAVEL }));

  return (
    <View className="overflow-hidden">
      <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
        <View className="w-20 flex-1 items-center justify-center self-end bg-fault">
          <Icon name="trash-outline" tone="inverse" />
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
