import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../Icon';

function renderDeleteMark() {
  return (
    <View className="w-20 items-center justify-center bg-fault">
      <Icon name="trash-outline" tone="inverse" />
    </View>
  );
}

/** The row springs back, and `onSwipe` asks for confirmation. `children` must be opaque. */
export function SwipeToDelete({ onSwipe, children }: { onSwipe: () => void; children: ReactNode }) {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={64}
      renderRightActions={renderDeleteMark}
      onSwipeableWillOpen={onSwipe}
      onSwipeableOpen={() => swipeable.current?.close()}
    >
      {children}
    </Swipeable>
  );
}
