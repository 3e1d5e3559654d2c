import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { createLazyScreen } from './screenList.js';
import { StackNavigator } from './StackNavigator.js';
import { pressButton } from '../../test/actions.js';
import { Text } from '../components/ui/index.js';

afterEach(() => jest.restoreAllMocks());

test('a screen whose code failed to load is loaded again on request', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const importModule = jest
    .fn()
    .mockRejectedValueOnce(new Error('import failed'))
    .mockResolvedValue({ Screen: () => <Text>Loaded</Text> });
  const component = createLazyScreen(importModule, 'Screen');
  render(
    <NavigationContainer>
      <StackNavigator screens={[{ name: 'Lazy', title: 'Lazy', component }]} />
    </NavigationContainer>,
  );

  await pressButton('Try again');

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});
