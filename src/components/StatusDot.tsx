import { View } from 'react-native';

import { type Tone, TONE_COLORS } from './tones';

/** Decorative: the text or label beside it must name the state. */
export function StatusDot({ tone }: { tone: Tone }) {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: TONE_COLORS[tone] }} />;
}
