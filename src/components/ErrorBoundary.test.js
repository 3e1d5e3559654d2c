import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary.js';
import { Text } from './ui/index.js';

afterEach(() => jest.restoreAllMocks());

test('content that failed to render can be tried again', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary renderPage={(content) => content}>
      <Content />
    </ErrorBoundary>,
  );
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
