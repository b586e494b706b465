import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn() },
}));

describe('appLifecycle', () => {
  it('reports only transitions between foreground and background', () => {
    const listener = jest.fn();
    appLifecycle.onChange(listener);
    const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const) {
      emitState?.(state);
    }

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('is not in the foreground when the system starts the app for a background task', () => {
    AppState.currentState = 'background';

    expect(appLifecycle.isInForeground()).toBe(false);
  });
});
