import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { ControlFailure } from '../../domain/controlResult';
import { useIsMounted } from '../../hooks/useIsMounted';
import { runDetached } from '../../utils/runDetached';
import { CredentialSheet } from '../minerForm/CredentialSheet';
import { OneTimeCodeSheet } from './OneTimeCodeSheet';

interface Prompt {
  kind: 'credential' | 'code' | 'refused_code';
  repeatOperation: (oneTimeCode?: string) => void;
}

function isFailure(result: { outcome: string }): result is ControlFailure {
  return result.outcome === 'failed';
}

/**
 * Runs control operations on one miner. When the device asks for a password or a one-time code, it
 * has changed nothing, so the operation runs again once the user has entered it. Render
 * `promptSheet`. `onResult` is not called if the user dismisses a prompt.
 */
export function useControlOperation(minerId: string) {
  const [isRunning, setIsRunning] = useState(false);
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  // State alone would let a second press through before the next render.
  const isLocked = useRef(false);
  const isMounted = useIsMounted();
  const navigation = useNavigation();

  function runOperation<Result extends { outcome: string }>(
    operation: (oneTimeCode?: string) => Promise<Result>,
    onResult: (result: Result) => void,
  ): void {
    async function attemptOperation(hasNewCredential: boolean, oneTimeCode?: string) {
      if (isLocked.current) return;
      isLocked.current = true;
      setPrompt(null);
      setIsRunning(true);
      const result = await operation(oneTimeCode).finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });

      // A closed or covered screen shows no prompt, so the failure goes to `onResult`.
      const canPrompt = isMounted() && navigation.isFocused();
      const reason = canPrompt && isFailure(result) ? result.reason : null;
      if (reason === 'unauthorized' && !hasNewCredential) {
        setPrompt({
          kind: 'credential',
          repeatOperation: () => runDetached(attemptOperation(true)),
        });
      } else if (reason === 'one_time_code') {
        setPrompt({
          kind: oneTimeCode ? 'refused_code' : 'code',
          repeatOperation: (code) => runDetached(attemptOperation(hasNewCredential, code)),
        });
      } else {
        onResult(result);
      }
    }
    runDetached(attemptOperation(false));
  }

  const closePrompt = () => setPrompt(null);
  let promptSheet = null;
  if (prompt?.kind === 'credential') {
    promptSheet = (
      <CredentialSheet
        minerId={minerId}
        isVisible
        onClose={closePrompt}
        onSaved={() => prompt.repeatOperation()}
      />
    );
  } else if (prompt) {
    promptSheet = (
      <OneTimeCodeSheet
        wasRefused={prompt.kind === 'refused_code'}
        onSubmit={prompt.repeatOperation}
        onClose={closePrompt}
      />
    );
  }

  return { runOperation, isRunning, promptSheet };
}
