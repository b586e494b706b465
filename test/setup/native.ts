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

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
