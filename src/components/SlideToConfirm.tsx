import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors } from '../constants/theme';
import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { usePlatform } from '../hooks/usePlatform';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The thumb, and the track's padding and border on both sides. */
const THUMB_OUTER_WIDTH = 58;
const CONFIRM_FRACTION = 0.85;

interface SlideToConfirmProps {
  label: string;
  onConfirm: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** Screen readers and switch control confirm with the `activate` action. */
export function SlideToConfirm({
  label,
  onConfirm,
  isDisabled = false,
  isLoading = false,
}: SlideToConfirmProps) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const [width, handleLayout] = useMeasuredWidth();
  const offset = useSharedValue(0);
  const travel = Math.max(width - THUMB_OUTER_WIDTH, 0);
  const isEnabled = !isDisabled && !isLoading;

  function confirmAction() {
    if (!isEnabled) return;
    haptics.playHaptic('press');
    onConfirm();
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-4, 4])
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(Math.max(translationX, 0), travel));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && offset.get() > travel * CONFIRM_FRACTION) scheduleOnRN(confirmAction);
    })
    .onFinalize(() => {
      offset.set(withTiming(0, { duration: 180 }));
    });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled={!isEnabled}
      aria-busy={isLoading}
      accessibilityActions={[{ name: 'activate', label: t('common.confirm') }]}
      onAccessibilityAction={confirmAction}
      onLayout={handleLayout}
      className="min-h-14 flex-row items-center border border-outline bg-panel p-1"
    >
      <GestureDetector gesture={gesture}>
        <Animated.View style={[{ zIndex: 1 }, thumbStyle]}>
          <View
            className={`h-12 w-12 items-center justify-center ${isDisabled ? 'bg-raised' : 'bg-selected'}`}
          >
            {isLoading ? (
              <ActivityIndicator color={colors.screen} />
            ) : (
              <Icon name="arrow-forward" tone={isDisabled ? 'secondary' : 'inverse'} />
            )}
          </View>
        </Animated.View>
      </GestureDetector>
      <AppText
        variant="title"
        tone={isDisabled ? 'secondary' : 'strong'}
        className="flex-1 pl-2 pr-8 text-center"
      >
        {label}
      </AppText>
    </View>
  );
}
