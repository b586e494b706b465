import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { MAX_MINER_COUNT } from '../constants/limits';
import type { Miner } from '../domain/miner';
import { suggestMaxTempC } from '../domain/thresholds';
import { MinerLimitError } from '../services/minerService';
import { useFormatter } from './useFormatter';

/** The toasts that follow adding miners, from Scan or from the form. */
export function useAddedNotice() {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return {
    showAdded(miners: Miner[]): void {
      const added = t('scan.added', { count: miners.length });
      const [hotMiner, ...otherHotMiners] = miners.filter((miner) => suggestMaxTempC(miner));
      if (!hotMiner) {
        showToast(added);
        return;
      }
      const limit = formatter.formatTemp(suggestMaxTempC(hotMiner));
      const note =
        otherHotMiners.length > 0
          ? t('scan.hotModels')
          : t('scan.hotModel', { name: hotMiner.name, limit });
      showToast(`${added} ${note}`, 'info');
    },
    showSaveFailure(error: unknown): void {
      const limit = formatter.formatInteger(MAX_MINER_COUNT);
      const isLimit = error instanceof MinerLimitError;
      showToast(isLimit ? t('scan.limitReached', { limit }) : t('common.saveFailed'), 'error');
    },
  };
}
