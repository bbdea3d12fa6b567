import { act, fireEvent, screen } from '@testing-library/react-native';

import { queueProfileChange } from '@/sync/areas/profile';
import { buildProfile } from '@test/factories/account';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { SyncIssuesScreen } from './SyncIssuesScreen';

async function renderRefusedChange() {
  const phone = new TestPhone();
  phone.server.respond('PATCH /me/profile', new FakeError(422, 'validation_failed'));
  await queueProfileChange(await phone.signIn(), { lowImpact: true });
  await renderScreen(SyncIssuesScreen, { phone });
  await screen.findByText('A change to your settings');
  return phone;
}

it('sends a refused change again on Retry', async () => {
  const phone = await renderRefusedChange();
  phone.server.respond('PATCH /me/profile', buildProfile({ lowImpact: true }));

  await act(async () => fireEvent.press(screen.getByText('Retry')));
  await act(() => phone.member.outbox.flush());

  expect(phone.server.requests.filter(({ method }) => method === 'PATCH')).toHaveLength(2);
});

it('discards a refused change once she confirms', async () => {
  await renderRefusedChange();

  fireEvent.press(screen.getByText('Discard'));
  await screen.findByText('Discard this entry?');
  fireEvent.press(screen.getAllByText('Discard').at(-1)!);

  expect(await screen.findByText('All sorted')).toBeOnTheScreen();
});
