import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { DeleteAccountScreen } from './DeleteAccountScreen';

const pressText = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));

it('stays signed in when the server cannot delete the account', async () => {
  const phone = new TestPhone();
  phone.server.respond('DELETE /me', new FakeError(503, 'service_unavailable'));
  await renderScreen(DeleteAccountScreen, { phone });

  await pressText('Delete my account');
  await pressText('Delete for good');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(phone.sessions.member).not.toBeNull();
});
