import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

function renderSheet({ isDirty }: { isDirty: boolean }) {
  const onClose = jest.fn();
  render(
    <BottomSheet visible title="Name" isDirty={isDirty} onClose={onClose}>
      <AppText>Form</AppText>
    </BottomSheet>,
  );
  return onClose;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

it('closes at once when nothing has changed', () => {
  const onClose = renderSheet({ isDirty: false });

  pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes a dirty sheet only after she discards her input', () => {
  const onClose = renderSheet({ isDirty: true });

  pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();

  pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('returns to the form when Android back is pressed on the question', () => {
  const onClose = renderSheet({ isDirty: true });

  pressAndroidBack();
  pressAndroidBack();

  expect(screen.getByText('Form')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('asks without presenting a second modal', () => {
  renderSheet({ isDirty: true });

  pressButton('Close');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
