import { ActivityIndicator, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'border-selected bg-selected', tone: 'inverse' },
  secondary: { classes: 'border-outline bg-panel', tone: 'strong' },
  danger: { classes: 'border-fault/50 bg-fault-panel', tone: 'fault' },
  gold: { classes: 'border-gold', tone: 'gold' },
} satisfies Record<string, { classes: string; tone: Tone }>;

/** A labelled callback that a notice or an empty state shows as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** `small` draws a 32 pt box inside the 44 pt target. */
  size?: 'regular' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const { classes, tone } = VARIANTS[variant];
  const isSmall = size === 'small';
  const boxClasses = `flex-row items-center justify-center gap-2 border ${classes}`;
  const content = (
    <>
      {isLoading ? <ActivityIndicator size="small" color={TONE_COLORS[tone]} /> : null}
      {icon && !isLoading ? <Icon name={icon} size={isSmall ? 14 : 18} tone={tone} /> : null}
      <AppText
        variant={isSmall ? 'detailBold' : 'title'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </>
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`max-w-full ${isSmall ? 'justify-center' : `px-3 py-[13px] ${boxClasses}`} ${className}`}
    >
      {isSmall ? <View className={`min-h-8 px-2.5 py-1 ${boxClasses}`}>{content}</View> : content}
    </Touchable>
  );
}
