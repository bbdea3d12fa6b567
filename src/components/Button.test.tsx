import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('calls onPress', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy and disabled while loading, so that a second tap submits nothing', () => {
  render(<Button label="Save" loading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save', busy: true })).toBeDisabled();
});
