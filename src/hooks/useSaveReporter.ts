import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';

/** Returns a function that takes a save that nobody awaits, and shows a toast if it fails. */
export function useSaveReporter(): (save: Promise<unknown>) => void {
  const { t } = useTranslation();
  return useCallback(
    (save) => void save.catch(() => showToast(t('common.saveFailed'), 'error')),
    [t],
  );
}
