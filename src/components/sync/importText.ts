import type { TFunction } from 'i18next';

import { MAX_MINER_COUNT } from '../../constants/limits';
import type { ImportProblem } from '../../services/sync/fileTransfer';

export function describeImportProblem(t: TFunction, problem: ImportProblem): string {
  if (problem.reason === 'invalid_record') {
    return t('sync.file.problems.invalid_record', { path: problem.path });
  }
  if (problem.reason === 'miner_limit') {
    return t('sync.file.problems.miner_limit', { limit: String(MAX_MINER_COUNT) });
  }
  return t(`sync.file.problems.${problem.reason}`);
}
