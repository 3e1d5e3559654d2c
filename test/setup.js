import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// React Native requires its components lazily, so a screen's first render can take seconds.
configure({ asyncUtilTimeout: 10_000 });

// TanStack Query notifies components from a timer, which is outside any `act` scope.
notifyManager.setNotifyFunction((notify) => act(notify));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
