import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';
import { showToast } from './Toast';

interface SettingFieldProps extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur' | 'onSubmitEditing'
> {
  /** The stored value, as text. */
  value: string;
  /** Validates and stores `text`. Returns the error to show, or null once it is stored. */
  onCommit: (text: string) => Promise<string | null> | string | null;
}

/** A field without a Save button: it commits on blur, on submit and when its screen closes. */
export function SettingField({ value, onCommit, ...fieldProps }: SettingFieldProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  // Submitting also blurs, so the text is taken from here once.
  const uncommittedText = useRef<string | null>(null);

  async function commitText(): Promise<string | null> {
    const text = uncommittedText.current;
    if (text === null) return null;
    uncommittedText.current = null;
    let message: string | null = null;
    try {
      if (text !== value) message = await onCommit(text);
    } catch {
      message = t('common.saveFailed');
      uncommittedText.current ??= text;
    }
    setError(message);
    if (message === null) setDraft((current) => (current === text ? null : current));
    return message;
  }

  const commitOnUnmount = useEffectEvent(async () => {
    const message = await commitText();
    if (message !== null) showToast(`${fieldProps.label}: ${message}`, 'error');
  });
  useEffect(() => () => void commitOnUnmount(), []);

  return (
    <TextField
      keyboardType="decimal-pad"
      {...fieldProps}
      value={draft ?? value}
      error={error}
      onChangeText={(text) => {
        uncommittedText.current = text;
        setDraft(text);
        setError(null);
      }}
      onBlur={() => void commitText()}
      onSubmitEditing={() => void commitText()}
    />
  );
}
