import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../adapters';

/** `inactive` on iOS means that a system prompt or the app switcher covers the running app. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),

  onChange(listener) {
    let wasInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === wasInForeground) return;
      wasInForeground = !wasInForeground;
      listener(wasInForeground);
    });
    return () => subscription.remove();
  },
};
