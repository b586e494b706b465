import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Miner } from '../../domain/miner';
import { useServices } from '../../hooks/useServices';
import { ConfirmSheet } from '../ConfirmSheet';
import { useControlOperation } from './useControlOperation';
import { useResultReporter } from './useResultReporter';

/** A reboot behind a slide to confirm. Render `rebootSheets`. */
export function useReboot({ id, name }: Miner, onSent?: () => void) {
  const { t } = useTranslation();
  const { control } = useServices();
  const { runOperation, isRunning, promptSheet } = useControlOperation(id);
  const { reportSuccess, reportFailure } = useResultReporter();
  const [isConfirming, setIsConfirming] = useState(false);

  function rebootMiner() {
    runOperation(
      (oneTimeCode) => control.rebootMiner(id, { oneTimeCode }),
      (result) => {
        if (result.outcome === 'failed') {
          reportFailure(result);
          return;
        }
        reportSuccess(t('control.reboot.sent', { name }));
        onSent?.();
      },
    );
  }

  const rebootSheets = (
    <>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('control.reboot.title', { name })}
        message={t('control.reboot.message')}
        confirmLabel={t('control.reboot.slide')}
        requiresSlide
        onClose={() => setIsConfirming(false)}
        onConfirm={rebootMiner}
      />
      {promptSheet}
    </>
  );

  return { requestReboot: () => setIsConfirming(true), isRebooting: isRunning, rebootSheets };
}
