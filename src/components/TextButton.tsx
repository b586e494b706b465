import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonAction {
  /** `detail` is mono, for a card or section heading; `link` is underlined. */
  variant?: 'body' | 'detail' | 'link';
  tone?: Tone;
  isDisabled?: boolean;
  className?: string;
}

/** A button without a box. Its icon follows the label. */
export function TextButton({
  label,
  onPress,
  icon,
  variant = 'body',
  tone = 'body',
  isDisabled = false,
  className = '',
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1 ${className}`}
    >
      <AppText
        variant={variant === 'detail' ? 'detail' : 'body'}
        tone={tone}
        className={variant === 'link' ? 'shrink underline' : 'shrink'}
      >
        {label}
      </AppText>
      {icon ? <Icon name={icon} size={13} tone={tone} /> : null}
    </Touchable>
  );
}
