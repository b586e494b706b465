import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync } from 'expo-screen-orientation';
import { AppState } from 'react-native';

import { createDisplay } from './display';

let mockScreen: { width: number; height: number };
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn() },
  Dimensions: { get: () => mockScreen, addEventListener: jest.fn() },
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { DEFAULT: 'free', PORTRAIT_UP: 'portrait' },
  lockAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const getOrientationLock = () => jest.mocked(lockAsync).mock.lastCall?.[0];

beforeEach(() => {
  jest.clearAllMocks();
  mockScreen = { width: 390, height: 844 };
  AppState.currentState = 'active';
});

describe('display', () => {
  it('locks a phone to portrait, also when it starts in landscape', () => {
    mockScreen = { width: 844, height: 390 };

    createDisplay();

    expect(getOrientationLock()).toBe('portrait');
  });

  it('lets a tablet rotate', () => {
    mockScreen = { width: 744, height: 1133 };

    createDisplay().allowLandscape()();

    expect(getOrientationLock()).toBe('free');
  });

  it('lets a phone rotate until the last landscape request is released', () => {
    const display = createDisplay();
    const releaseFirst = display.allowLandscape();
    const releaseSecond = display.allowLandscape();

    releaseFirst();
    expect(getOrientationLock()).toBe('free');
    releaseSecond();
    expect(getOrientationLock()).toBe('portrait');
  });

  it('defers the lock from a background start to the first foreground', () => {
    AppState.currentState = 'background';
    createDisplay();
    expect(lockAsync).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    expect(getOrientationLock()).toBe('portrait');
  });

  it('releases only its own keep-awake tag', () => {
    const display = createDisplay();
    const releaseFirst = display.keepAwake();
    display.keepAwake();

    releaseFirst();

    const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
    expect(firstCall).not.toEqual(secondCall);
    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
  });
});
