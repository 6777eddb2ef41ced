import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
// The bottom sheet passes dependency arrays, and Reanimated warns about each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('./global.css', () => ({}));
jest.mock(
  'react-native-file-access',
  () => require('./test-utils/fakeFileAccess').fakeFileAccess,
);
