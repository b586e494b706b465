import { useTranslation } from 'react-i18next';

import type { Miner } from '../../domain/miner';
import type { MinerProblem } from '../../domain/minerCondition';
import { useRecoveryStatus } from '../recovery/useRecoveryStatus';
import { joinDetails } from './minerText';

/** The advice for these is a reboot, which auto-recovery has already sent or is withholding. */
const REBOOT_ADVICE_KINDS: MinerProblem['kind'][] = [
  'no_hashrate',
  'frozen_uptime',
  'frozen_reading',
];

/** The next step for a problem, with the status of auto-recovery unless that is off or idle. */
export function useProblemAdvice({ kind }: MinerProblem, miner: Miner): string {
  const { t } = useTranslation();
  const { value, valueTone, description } = useRecoveryStatus(miner).summary;
  const advice = t(`miner.advice.${kind}`);
  if (!valueTone) return advice;
  const recoveryStatus = `${joinDetails([t('recovery.title'), value])}. ${description}`;
  return REBOOT_ADVICE_KINDS.includes(kind) ? recoveryStatus : `${advice}\n${recoveryStatus}`;
}
