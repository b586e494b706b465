import Ionicons from '@expo/vector-icons/Ionicons';

import { type Tone, TONE_COLORS } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'body' }: IconProps) {
  return <Ionicons name={name} size={size} color={TONE_COLORS[tone]} aria-hidden />;
}
