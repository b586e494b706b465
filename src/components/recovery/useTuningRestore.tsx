import { useTranslation } from 'react-i18next';

import { isStored } from '../../domain/controlResult';
import type { Miner } from '../../domain/miner';
import { useServices } from '../../hooks/useServices';
import type { SettingsResult } from '../../services/control/settingsWriter';
import { describeFieldResult } from '../control/controlText';
import { useControlOperation } from '../control/useControlOperation';
import { useReboot } from '../control/useReboot';
import { useResultReporter } from '../control/useResultReporter';
import { showToast } from '../Toast';

/** Restores the tuning from before a downclock, and offers a restart if needed. Render `sheets`. */
export function useTuningRestore(miner: Miner) {
  const { t } = useTranslation();
  const { recovery } = useServices();
  const { reportSuccess, reportFailure } = useResultReporter();
  const { runOperation, isRunning, promptSheet } = useControlOperation(miner.id);
  const { requestReboot, rebootSheets } = useReboot(miner);

  function reportResult(result: SettingsResult): void {
    if (result.outcome === 'failed') {
      reportFailure(result);
      return;
    }
    const fields = Object.values(result.fields);
    const failedField = fields.find((field) => !isStored(field));
    if (failedField) {
      showToast(describeFieldResult(t, failedField).message, 'error');
    } else if (fields.every(({ outcome }) => outcome === 'applied')) {
      reportSuccess(t('recovery.tuning.restored'));
    } else {
      showToast(t('control.reboot.neededMessage'), 'info');
      requestReboot();
    }
  }

  return {
    isRestoring: isRunning,
    restoreTuning: () =>
      runOperation((oneTimeCode) => recovery.restoreTuning(miner.id, oneTimeCode), reportResult),
    sheets: (
      <>
        {promptSheet}
        {rebootSheets}
      </>
    ),
  };
}
