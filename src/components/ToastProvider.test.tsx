import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { ToastProvider, useToast } from './ToastProvider';

function RemoveButton({ onUndo }: { onUndo: () => void }) {
  const { showToast } = useToast();
  return <Button label="Remove" onPress={() => showToast({ message: 'Apple removed', onUndo })} />;
}

function showUndoToast() {
  const onUndo = jest.fn();
  render(
    <ToastProvider>
      <RemoveButton onUndo={onUndo} />
    </ToastProvider>,
  );
  fireEvent.press(screen.getByText('Remove'));
  return onUndo;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs onUndo and closes when Undo is pressed', () => {
  const onUndo = showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Apple removed')).not.toBeOnTheScreen();
});

it('restarts its timeout when the same message is shown again', () => {
  showUndoToast();
  act(() => jest.advanceTimersByTime(5000));

  fireEvent.press(screen.getByText('Remove'));

  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByText('Apple removed')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Apple removed')).not.toBeOnTheScreen();
});
