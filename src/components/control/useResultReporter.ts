import { useTranslation } from 'react-i18next';

import type { ControlFailure } from '../../domain/controlResult';
import { usePlatform } from '../../hooks/usePlatform';
import { showToast } from '../Toast';
import { describeFailure } from './controlText';

/** Reports the end of an operation with a toast and a haptic. */
export function useResultReporter() {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  return {
    reportSuccess(message: string): void {
      haptics.playHaptic('success');
      showToast(message, 'success');
    },
    reportFailure(failure: ControlFailure): void {
      haptics.playHaptic('error');
      showToast(describeFailure(t, failure), 'error');
    },
  };
}
