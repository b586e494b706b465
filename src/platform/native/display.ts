import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState, Dimensions } from 'react-native';

import type { Display } from '../adapters';

/** Android's threshold for a large screen. Every iPad exceeds it and no iPhone reaches it. */
const TABLET_MIN_SIDE_POINTS = 600;

function logDisplayError(error: unknown): void {
  console.warn('Display request failed', error);
}

export function createDisplay(): Display {
  const landscapeRequests = new Set<symbol>();
  let keepAwakeCount = 0;

  function applyOrientationLock() {
    // On Android the lock belongs to the activity, and a background run has none.
    if (AppState.currentState !== 'active') return;
    const { width, height } = Dimensions.get('screen');
    const canRotate =
      Math.min(width, height) >= TABLET_MIN_SIDE_POINTS || landscapeRequests.size > 0;
    lockAsync(canRotate ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP).catch(
      logDisplayError,
    );
  }

  applyOrientationLock();
  AppState.addEventListener('change', applyOrientationLock);
  // A foldable changes between phone and tablet size.
  Dimensions.addEventListener('change', applyOrientationLock);

  return {
    keepAwake() {
      keepAwakeCount += 1;
      const tag = `keep-awake-${keepAwakeCount}`;
      activateKeepAwakeAsync(tag).catch(logDisplayError);
      return () => void deactivateKeepAwake(tag).catch(logDisplayError);
    },

    allowLandscape() {
      const request = Symbol('landscape request');
      landscapeRequests.add(request);
      applyOrientationLock();
      return () => {
        landscapeRequests.delete(request);
        applyOrientationLock();
      };
    },
  };
}
