import { Text, type TextProps, type TextStyle } from 'react-native';

import { TEXT_TONE_CLASSES, type Tone } from './tones';

interface VariantStyle {
  classes: string;
  tone: Tone;
  /** Large type scales less than body text, as the platforms' own type ramps do. */
  maxScale?: number;
}

const VARIANTS = {
  display: {
    classes: 'font-sans-bold text-size-display leading-[40px]',
    tone: 'strong',
    maxScale: 1.3,
  },
  screenTitle: { classes: 'font-sans-bold text-size-screen-title', tone: 'strong', maxScale: 1.3 },
  stackTitle: {
    classes: 'font-sans-semibold text-size-stack-title',
    tone: 'strong',
    maxScale: 1.6,
  },
  title: { classes: 'font-sans-semibold text-size-body', tone: 'strong' },
  tab: { classes: 'font-sans-semibold text-size-label', tone: 'secondary', maxScale: 1.4 },
  body: { classes: 'font-sans text-size-body', tone: 'body' },
  note: { classes: 'font-sans text-size-note leading-[19px]', tone: 'secondary' },
  giant: { classes: 'font-mono-bold text-size-giant leading-[124px]', tone: 'strong', maxScale: 1 },
  hero: { classes: 'font-mono-bold text-size-hero leading-[52px]', tone: 'strong', maxScale: 1.3 },
  figure: { classes: 'font-mono-bold text-size-figure', tone: 'strong', maxScale: 1.5 },
  unit: { classes: 'font-mono text-size-stack-title', tone: 'secondary', maxScale: 1.5 },
  value: { classes: 'font-mono-bold text-size-body', tone: 'body' },
  detail: { classes: 'font-mono text-size-detail', tone: 'secondary' },
  detailBold: { classes: 'font-mono-bold text-size-detail', tone: 'strong' },
  label: { classes: 'font-mono text-size-label uppercase tracking-[1px]', tone: 'secondary' },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof VARIANTS;

export const MAX_FONT_SCALE = 2;

/** JetBrains Mono draws "://" and "++" as contextual ligatures, which disguise addresses. */
export const NO_LIGATURES: TextStyle = { fontVariant: ['no-contextual', 'no-common-ligatures'] };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function AppText({ variant = 'body', tone, className = '', style, ...props }: AppTextProps) {
  const variantStyle: VariantStyle = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={variantStyle.maxScale ?? MAX_FONT_SCALE}
      className={`min-w-0 ${variantStyle.classes} ${TEXT_TONE_CLASSES[tone ?? variantStyle.tone]} ${className}`}
      style={[NO_LIGATURES, style]}
      {...props}
    />
  );
}
