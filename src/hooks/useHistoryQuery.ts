import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { logError } from '../utils/runDetached';
import { useServices } from './useServices';

interface QueryState<Result> {
  /** The last result, which stays until the next arrives. Null while the first loads. */
  result: Result | null;
  hasFailed: boolean;
}

/**
 * Runs `readResult`, which must be memoized, again after each change of the history, but only
 * while the screen is focused and the app is in the foreground.
 */
export function useHistoryQuery<Result>(readResult: () => Promise<Result>) {
  const { history, platform } = useServices();
  const [state, setState] = useState<QueryState<Result>>({ result: null, hasFailed: false });

  useFocusEffect(
    useCallback(() => {
      let isActive = true;
      function runQuery(): void {
        if (!platform.lifecycle.isInForeground()) return;
        readResult().then(
          (result) => {
            if (isActive) setState({ result, hasFailed: false });
          },
          (error: unknown) => {
            logError(error);
            if (isActive) setState({ result: null, hasFailed: true });
          },
        );
      }
      runQuery();
      const subscriptions = [
        history.store.subscribe(runQuery),
        platform.lifecycle.onChange(runQuery),
      ];
      return () => {
        isActive = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    }, [readResult, history, platform]),
  );

  return { ...state, retryQuery: history.invalidateQueries };
}
