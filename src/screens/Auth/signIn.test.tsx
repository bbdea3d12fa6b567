import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories/account';
import { FakeError } from '@test/FakeServer';
import { renderApp } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { permissionSetting } from '../../../dev/settings/general';

async function requestCode(phone: TestPhone) {
  await renderApp(phone);
  fireEvent.press(screen.getByText('Continue with email'));
  fireEvent.changeText(screen.getByLabelText('Email address'), ' Member@Example.com ');
  fireEvent.press(screen.getByText('Send code'));
}

async function openCodeStep(phone: TestPhone) {
  phone.server.respond('POST /auth/code', null);
  await requestCode(phone);
  return screen.findByLabelText('6-digit code');
}

const listBodies = (phone: TestPhone, path: string) =>
  phone.server.requests.filter((request) => request.path === path).map(({ body }) => body);

it('sends a pasted code without its space, for the trimmed lower-case address', async () => {
  const phone = new TestPhone();
  phone.server.respond('POST /auth/verify', new FakeError(400, 'code_invalid'));

  fireEvent.changeText(await openCodeStep(phone), '123 456');

  await screen.findByText(/That code isn't right/);
  expect(listBodies(phone, '/auth/verify')).toEqual([{ email: 'member@example.com', code: '123456' }]);
});

it('opens Onboarding for a new account', async () => {
  const phone = new TestPhone();
  phone.server.respond('POST /auth/verify', { token: buildUser().id, user: buildUser() });
  phone.server.respond('GET /me/profile', new FakeError(404, 'profile_not_found'));

  fireEvent.changeText(await openCodeStep(phone), '123456');

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

it('lets her enter an earlier code when no more can be sent', async () => {
  const phone = new TestPhone();
  phone.server.respond('POST /auth/code', new FakeError(429, 'too_many_codes'));
  await requestCode(phone);

  fireEvent.press(await screen.findByText('Enter a code I already have'));

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

it('spends one attempt on a wrong code, even when she keeps typing', async () => {
  const phone = new TestPhone();
  phone.server.respond('POST /auth/verify', new FakeError(400, 'code_invalid'));
  const codeInput = await openCodeStep(phone);

  fireEvent.changeText(codeInput, '123456');
  await screen.findByText(/That code isn't right/);
  fireEvent.changeText(codeInput, '1234567');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  expect(listBodies(phone, '/auth/verify')).toHaveLength(1);
});

it('shows no error when she cancels the provider sheet', async () => {
  const phone = new TestPhone();
  await phone.settings.set(permissionSetting.key, 'denied');
  await renderApp(phone);

  fireEvent.press(screen.getByText('Apple'));

  expect(await screen.findByText('Apple')).toBeOnTheScreen();
  expect(screen.queryByText(/didn't work/)).not.toBeOnTheScreen();
});

it('offers email when the server refuses the identity token', async () => {
  const phone = new TestPhone();
  phone.server.respond('POST /dev/identity-token', { identityToken: 'token' });
  phone.server.respond('POST /auth/social', new FakeError(400, 'identity_token_invalid'));
  await renderApp(phone);

  fireEvent.press(screen.getByText('Google'));

  expect(await screen.findByText(/continue with email\./)).toBeOnTheScreen();
});

it.each([
  ['Terms of use', 'Your health comes first'],
  ['Privacy policy', 'What we store'],
])('opens %s before sign-in', async (link, expectedHeading) => {
  await renderApp();

  fireEvent.press(screen.getByRole('link', { name: link }));

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});
