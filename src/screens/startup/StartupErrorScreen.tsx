import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { usePlatform } from '../../hooks/usePlatform';
import { createTranslator, resolveLanguage } from '../../i18n';
import { isNewerDatabaseError } from '../../services/serviceContext';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown when the database does not open. It offers no reset, so the data stays recoverable. */
export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps) {
  const { device } = usePlatform();
  const [i18n] = useState(() => createTranslator(resolveLanguage(device.getLocales())));
  const cause = isNewerDatabaseError(error) ? 'newerData' : 'unreadableData';

  return (
    <I18nextProvider i18n={i18n}>
      <View className="flex-1 justify-center bg-screen px-gutter">
        <EmptyState
          icon="alert-circle-outline"
          iconTone="fault"
          title={i18n.t('onboarding.startupError.title')}
          message={i18n.t(`onboarding.startupError.${cause}`)}
          actions={[{ label: i18n.t('common.retry'), onPress: onRetry }]}
        />
      </View>
    </I18nextProvider>
  );
}
