import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { View, type MeasureOnSuccessCallback } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Legend List ignores presses on a row until `measure` has reported the row's size.
Object.assign(View.prototype, {
  measure: (reportSize: MeasureOnSuccessCallback) => reportSize(0, 0, 358, 64, 0, 0),
});

// The timers of animations and navigation then fire only inside act(). The app's own timers use the
// manual clock, and the simulators' sockets need the real event loop.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
