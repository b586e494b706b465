import { colors } from '../constants/theme';

/** The colour of a text or an icon. Only a status is ever coloured. */
export const TONE_COLORS = {
  strong: colors.strong,
  body: colors.body,
  secondary: colors.secondary,
  inverse: colors.screen,
  online: colors.online,
  caution: colors.caution,
  fault: colors.fault,
  faultText: colors.faultText,
  gold: colors.gold,
} as const;

export type Tone = keyof typeof TONE_COLORS;

export const TEXT_TONE_CLASSES: Record<Tone, string> = {
  strong: 'text-strong',
  body: 'text-body',
  secondary: 'text-secondary',
  inverse: 'text-screen',
  online: 'text-online',
  caution: 'text-caution',
  fault: 'text-fault',
  faultText: 'text-fault-text',
  gold: 'text-gold',
};

/** The border and background of a box. */
export const SURFACE_CLASSES = {
  neutral: 'border-outline bg-panel',
  caution: 'border-caution/50 bg-panel',
  fault: 'border-fault/50 bg-fault-panel',
  gold: 'border-gold bg-gold-panel',
} as const;

export type Surface = keyof typeof SURFACE_CLASSES;
