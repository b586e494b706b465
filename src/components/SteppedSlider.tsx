import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { usePlatform } from '../hooks/usePlatform';
import { clampNumber } from '../utils/numbers';
import { AppText } from './AppText';

const THUMB_SIZE = 20;

interface SteppedSliderProps {
  label: string;
  /** The selectable values, in ascending order. */
  steps: readonly number[];
  /** May lie between or outside `steps`; it changes only when the user moves the thumb. */
  value: number;
  /** Shown as "old → new" while it differs from `value`. */
  originalValue?: number | null;
  /** Appended as is: " MHz" or "%". */
  unit: string;
  onChange: (value: number) => void;
  isDisabled?: boolean;
  /** Shown under the track, such as a `FieldMessage`. */
  children?: ReactNode;
}

function findNearestStep(steps: readonly number[], target: number): number {
  return steps.reduce(
    (nearest, step) => (Math.abs(step - target) < Math.abs(nearest - target) ? step : nearest),
    steps[0] ?? target,
  );
}

/** A card row: it brings its own padding. */
export function SteppedSlider({
  label,
  steps,
  value,
  originalValue = null,
  unit,
  onChange,
  isDisabled = false,
  children,
}: SteppedSliderProps) {
  const { haptics } = usePlatform();
  const [width, handleLayout] = useMeasuredWidth();
  const min = steps[0] ?? value;
  const max = steps.at(-1) ?? value;
  const travel = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = max > min ? clampNumber((value - min) / (max - min), 0, 1) * travel : 0;

  function selectStep(step: number | undefined) {
    if (isDisabled || step === undefined || step === value) return;
    haptics.playHaptic('selection');
    onChange(step);
  }

  function selectStepAt({ x }: { x: number }) {
    selectStep(findNearestStep(steps, min + ((x - THUMB_SIZE / 2) / travel) * (max - min)));
  }

  // A vertical drag scrolls the form and leaves the value alone.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(selectStepAt),
    Gesture.Tap().runOnJS(true).maxDistance(6).onStart(selectStepAt),
  );

  return (
    <View className={`px-3.5 py-3 ${isDisabled ? 'opacity-50' : ''}`}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText className="shrink">{label}</AppText>
        <View className="flex-row items-baseline gap-2">
          {originalValue !== null && originalValue !== value ? (
            <AppText variant="detail">{`${originalValue} →`}</AppText>
          ) : null}
          <AppText variant="value" tone="strong">{`${value}${unit}`}</AppText>
        </View>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-disabled={isDisabled}
          aria-valuetext={`${value}${unit}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectStep(
              nativeEvent.actionName === 'increment'
                ? steps.find((step) => step > value)
                : steps.findLast((step) => step < value),
            )
          }
          onLayout={handleLayout}
          className="-my-1 h-touch flex-row items-center"
        >
          <View className="h-0.5 bg-strong" style={{ width: thumbOffset }} />
          <View className="h-5 w-5 bg-selected" />
          <View className="h-0.5 flex-1 bg-strong/25" />
        </View>
      </GestureDetector>
      <View className="flex-row justify-between gap-4">
        <AppText variant="detail">{min}</AppText>
        <View className="flex-1 items-center">{children}</View>
        <AppText variant="detail">{max}</AppText>
      </View>
    </View>
  );
}
