import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native';

// React Native requires its components lazily, so a screen's first render can take seconds.
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup first yields to the event loop outside `act`, where the timers of lists,
// animations and queries would update components that are still mounted.
afterEach(() => cleanupAsync());

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./ModalMock.js').ModalMock,
}));
