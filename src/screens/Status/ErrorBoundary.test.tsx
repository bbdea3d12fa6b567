import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failed');

function renderFailingChild() {
  const Child = jest.fn((): React.ReactNode => {
    throw renderError;
  });
  const reportError = jest.fn();
  render(
    <ErrorBoundary crashReporter={{ reportError }}>
      <Child />
    </ErrorBoundary>,
  );
  return { Child, reportError };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

it('reports an error that a screen throws', () => {
  const { reportError } = renderFailingChild();

  expect(reportError).toHaveBeenCalledWith(renderError);
});

it('renders the app again on Retry', async () => {
  const { Child } = renderFailingChild();
  Child.mockImplementation(() => <Text>Today</Text>);

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});
