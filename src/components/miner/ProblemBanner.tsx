import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MinerProblem } from '../../domain/minerCondition';
import type { MinerView } from '../../hooks/useMinerView';
import { Banner } from '../Banner';
import { CredentialSheet } from '../minerForm/CredentialSheet';
import { FindMinerButton } from '../scan/FindMinerButton';
import { useProblemAdvice } from './useProblemAdvice';
import { useProblemSentence } from './useProblemSentence';

export function ProblemBanner({ problem, view }: { problem: MinerProblem; view: MinerView }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLocked = problem.kind === 'unauthorized';
  return (
    <>
      <Banner
        surface={view.stateTone === 'fault' ? 'fault' : 'caution'}
        icon={isLocked ? 'lock-closed-outline' : undefined}
        title={useProblemSentence(problem, view)}
        message={useProblemAdvice(problem, view.miner)}
        actions={
          isLocked ? [{ label: t('miner.unlock'), onPress: () => setIsSheetVisible(true) }] : []
        }
      >
        <FindMinerButton minerId={view.miner.id} />
      </Banner>
      <CredentialSheet
        minerId={view.miner.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
