import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '../constants/theme';
import { AppText, MAX_FONT_SCALE, NO_LIGATURES } from './AppText';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'secureTextEntry' | 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** A unit inside the box. */
  suffix?: string;
  /** A button inside the box. */
  accessory?: ReactNode;
  isSecure?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  suffix,
  accessory,
  isSecure = false,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const idleBorder = isFocused ? 'border-strong' : 'border-outline';

  return (
    <View className={`gap-1.5 ${className}`}>
      {isLabelHidden ? null : (
        <AppText variant="label" accessibilityElementsHidden importantForAccessibility="no">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center border bg-panel ${error ? 'border-fault' : idleBorder}`}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance="dark"
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.strong}
          selectionColor={colors.secondary}
          secureTextEntry={isSecure && !isRevealed}
          className="min-h-touch w-0 flex-1 px-3 py-2 font-mono text-size-note text-strong outline-none"
          style={NO_LIGATURES}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="detail" className="pr-3">
            {suffix}
          </AppText>
        ) : null}
        {accessory}
        {isSecure && inputProps.value ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            size={18}
            tone="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
      </View>
      {error ? <FieldMessage kind="error" message={error} /> : null}
      {hint && !error ? <AppText variant="note">{hint}</AppText> : null}
    </View>
  );
}
