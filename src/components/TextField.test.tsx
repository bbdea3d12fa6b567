import { render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

it('counts an emoji as one character', () => {
  render(<TextField label="Post" value="Hi 💪" maxCharacters={1000} />);

  expect(screen.getByText('4 / 1,000')).toBeOnTheScreen();
});

it('replaces the hint with the error', () => {
  render(<TextField label="Name" value="" hint="Shown on your posts" error="Enter your name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
  expect(screen.queryByText('Shown on your posts')).not.toBeOnTheScreen();
});
