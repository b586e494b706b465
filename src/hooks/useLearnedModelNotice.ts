import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import { suggestMaxTempC } from '../domain/thresholds';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/** Announces the temperature limit that is prefilled when a stored miner's model becomes known. */
export function useLearnedModelNotice(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { miners, rules } = useServices();

  useEffect(
    () =>
      miners.store.subscribe((state, previous) => {
        if (state.miners === previous.miners) return;
        for (const miner of state.miners.values()) {
          const previousMiner = previous.miners.get(miner.id) ?? miner;
          if (previousMiner.model === miner.model) continue;
          const { maxTempC } = rules.getThreshold(miner);
          if (maxTempC !== suggestMaxTempC(miner) || maxTempC === suggestMaxTempC(previousMiner)) {
            continue;
          }
          const limit = formatter.formatTemp(maxTempC);
          showToast(t('scan.hotModel', { name: miner.name, limit }), 'info');
        }
      }),
    [miners, rules, t, formatter],
  );
}
