import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Miner } from '../../domain/miner';
import { findDisabledReason } from '../../domain/recovery/availability';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useRules, useSetting } from '../../hooks/useStores';
import { selectRecoveryState } from '../../store/recoveryStore';
import { describeRecovery } from './recoveryText';

export function useRecoveryStatus(miner: Miner) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { recovery } = useServices();
  const state = useStore(recovery.store, (store) => selectRecoveryState(store, miner.id));
  const policy = useRules(({ policies }) => policies[miner.type]);
  const disabledReason = findDisabledReason(miner, policy, useSetting('isAutoRecoveryEnabled'));
  const summary = describeRecovery(state, disabledReason, { t, formatter });
  return { state, disabledReason, summary };
}
