import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface OneTimeCodeSheetProps {
  /** The device refused the previous code. */
  wasRefused: boolean;
  onSubmit: (code: string) => void;
  onClose: () => void;
}

/** Visible while mounted. */
export function OneTimeCodeSheet({ wasRefused, onSubmit, onClose }: OneTimeCodeSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(wasRefused ? t('control.code.refused') : null);

  function submitCode() {
    const code = text.replace(/[\s-]/g, '');
    if (/^\d{6}$/.test(code)) onSubmit(code);
    else setError(t('control.code.malformed'));
  }

  return (
    <BottomSheet isVisible title={t('control.code.title')} onClose={onClose}>
      <AppText>{t('control.code.message')}</AppText>
      <TextField
        label={t('control.code.label')}
        value={text}
        error={error}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitCode}
      />
      <Button label={t('control.code.submit')} onPress={submitCode} />
    </BottomSheet>
  );
}
