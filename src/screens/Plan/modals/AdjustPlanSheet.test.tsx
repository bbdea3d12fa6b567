import { screen, userEvent } from '@testing-library/react-native';

import { buildProfile } from '@test/factories/account';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { AdjustPlanSheet } from './AdjustPlanSheet';

const OpenSheet = () => <AdjustPlanSheet visible onClose={() => undefined} />;
const getUpdateButton = () => screen.getByRole('button', { name: 'Update my plan' });

async function chooseMobility(patchResponse: object = buildProfile()) {
  const phone = new TestPhone();
  phone.server.respond('GET /me/profile', buildProfile({ goal: 'core' }));
  phone.server.respond('PATCH /me/profile', patchResponse);
  await renderScreen(OpenSheet, { phone });
  await userEvent.press(await screen.findByRole('radio', { name: 'Mobility' }));
  return phone;
}

it('sends only the field that she changed', async () => {
  const { server } = await chooseMobility();

  await userEvent.press(getUpdateButton());

  await screen.findByText('Your plan is updated');
  expect(server.requests.find(({ body }) => body && 'goal' in (body as object))?.body).toEqual({
    goal: 'mobility',
  });
});

it('has nothing to update after she returns to her goal', async () => {
  await chooseMobility();

  await userEvent.press(screen.getByRole('radio', { name: 'Abs and core' }));

  expect(getUpdateButton()).toBeDisabled();
});

it('keeps her choice when the request fails', async () => {
  await chooseMobility(new FakeError(503, 'unavailable'));

  await userEvent.press(getUpdateButton());

  await screen.findByText(/went wrong/);
  expect(screen.getByRole('radio', { name: 'Mobility' })).toBeChecked();
});
