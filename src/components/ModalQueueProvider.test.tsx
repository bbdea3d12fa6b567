import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { ModalQueueProvider } from './ModalQueueProvider';
import { Overlay } from './Overlay';

function Overlays({ openName }: { openName: string }) {
  return (
    <ModalQueueProvider>
      {['dialog', 'sheet'].map((name) => (
        <Overlay key={name} visible={name === openName} label={name} onClose={jest.fn()}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </ModalQueueProvider>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delays the next overlay until the previous one is dismissed, on iOS only', () => {
  render(<Overlays openName="sheet" />);

  screen.rerender(<Overlays openName="dialog" />);

  expect(screen.queryAllByText('dialog')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByText('dialog')).toBeOnTheScreen();
});
