import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../constants/time';
import type { MinerProblem } from '../../domain/minerCondition';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import type { MinerView } from '../../hooks/useMinerView';
import { describeProblem, joinDetails, joinFigures } from './minerText';

/** "84°C, above your 80°C limit · 2 h". It starts a timer, so only a miner with a problem uses it. */
export function useProblemSentence(problem: MinerProblem, view: MinerView): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useCurrentTime();
  const { sinceAt } = problem;
  return joinDetails([
    describeProblem(problem, view, t, formatter),
    sinceAt !== null &&
      nowMs - sinceAt >= MINUTE_MS &&
      joinFigures([formatter.formatAge(sinceAt, nowMs)]),
  ]);
}
