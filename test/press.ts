import { fireEvent, screen } from '@testing-library/react-native';

export async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}
