import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// React Native requires its components lazily, so a screen's first render can take seconds.
configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./ModalMock.js').ModalMock,
}));
