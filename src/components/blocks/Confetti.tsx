import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

const PIECE_COUNT = 56;
/** The pieces slow to a stop, so that an unattended tablet does not animate for days. */
const DURATION_MS = 20_000;
/** The pieces fade out above the text, at this fraction of the window's height. */
const FALL_FRACTION = 0.45;

/** Multiples of an irrational number spread evenly over 0 to 1, and need no random source. */
const getFraction = (index: number, prime: number) => (index * index * Math.sqrt(prime)) % 1;

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  left: (index + 0.5) / PIECE_COUNT,
  phase: getFraction(index + 1, 2),
  size: 4 + Math.round(7 * getFraction(index + 1, 3)),
  fallCount: 4 + Math.round(5 * getFraction(index + 1, 5)),
  halfTurnCount: Math.round(24 * getFraction(index + 1, 7)) - 12,
}));

interface PieceProps {
  piece: (typeof PIECES)[number];
  progress: SharedValue<number>;
  fallHeight: number;
}

function Piece({ piece, progress, fallHeight }: PieceProps) {
  const { left, phase, size, fallCount, halfTurnCount } = piece;
  const motionStyle = useAnimatedStyle(() => {
    const position = (phase + progress.get() * fallCount) % 1;
    return {
      opacity: 1 - position,
      transform: [
        { translateY: position * fallHeight - size },
        { rotate: `${progress.get() * halfTurnCount * 180}deg` },
      ],
    };
  });
  const boxStyle = { left: `${left * 100}%`, width: size, height: size } as const;
  return <Animated.View style={[styles.piece, boxStyle, motionStyle]} />;
}

/** With Reduce Motion, the pieces appear at their final positions. */
export function Confetti({ isRunning }: { isRunning: boolean }) {
  const { height } = useLayout();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isRunning) return;
    const easing = Easing.out(Easing.cubic);
    progress.set(
      withTiming(1, { duration: DURATION_MS, easing, reduceMotion: ReduceMotion.System }),
    );
  }, [isRunning, progress]);

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      {PIECES.map((piece) => (
        <Piece
          key={piece.left}
          piece={piece}
          progress={progress}
          fallHeight={height * FALL_FRACTION}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: 0, backgroundColor: colors.gold },
});
