import { render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { Stepper } from './Stepper';

const handlers = { onDecrement: jest.fn(), onIncrement: jest.fn() };

it('shows its child in place of valueText', () => {
  render(
    <Stepper label="Weight" valueText="80 g" {...handlers}>
      <TextInput aria-label="Grams" />
    </Stepper>,
  );

  expect(screen.getByLabelText('Grams')).toBeOnTheScreen();
  expect(screen.queryByText('80 g')).not.toBeOnTheScreen();
});

it('names its buttons after a hidden label', () => {
  render(<Stepper label="Daily water" hideLabel valueText="2 L" {...handlers} />);

  expect(screen.getByRole('button', { name: 'Increase Daily water' })).toBeOnTheScreen();
});
