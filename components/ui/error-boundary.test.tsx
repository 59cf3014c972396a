import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ErrorBoundary } from './error-boundary';
import { Text } from './text';

it('mounts its children again on "Try again"', () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content(): ReactElement {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
