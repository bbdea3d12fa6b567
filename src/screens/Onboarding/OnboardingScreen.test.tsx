import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProfile } from '@test/factories/account';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { OnboardingScreen } from './OnboardingScreen';

const pressText = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));
const typeText = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function renderOnboarding() {
  const phone = new TestPhone();
  await renderScreen(() => <OnboardingScreen onFinish={jest.fn()} />, { phone });
  typeText('Name', 'Ada');
  await pressText('Continue');
  return phone;
}

it('asks for a choice before leaving the goal step', async () => {
  await renderOnboarding();

  await pressText('Continue');

  expect(screen.getByText('Choose one to continue.')).toBeOnTheScreen();
});

it('continues at the next question after termination, with earlier answers behind it', async () => {
  const phone = await renderOnboarding();
  await pressText('Burn fat');
  await pressText('Continue');
  screen.unmount();

  await phone.restart();
  await renderScreen(() => <OnboardingScreen onFinish={jest.fn()} />, { phone });

  expect(screen.getByRole('radio', { name: /Beginner/ })).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back' })));
  expect(screen.getByRole('radio', { name: /Burn fat/ })).toBeChecked();
});

it('saves every answer in metric units, and keeps them for a retry after a failed save', async () => {
  const phone = await renderOnboarding();
  for (const text of ['Burn fat', 'Continue', 'Beginner', 'Continue', 'Yes, low impact', 'Continue'])
    await pressText(text);
  for (const text of ['Yes', 'Switch to Mobility', 'Continue']) await pressText(text);
  typeText('Year of birth', '1992');
  await pressText('Continue');
  await pressText('Imperial');
  typeText('Feet', '5');
  typeText('Inches', '2');
  await pressText('Continue');
  typeText('Weight', '153');
  await pressText('Continue');
  typeText('Target weight', '140');
  for (const text of ['Continue', 'Continue', 'Not now']) await pressText(text);

  phone.server.respond('PUT /me/profile', new FakeError(503, 'service_unavailable'));
  await pressText('Not now');
  phone.server.respond('PUT /me/profile', buildProfile({ displayName: 'Ada' }));
  await pressText('Not now');

  expect(await screen.findByText('Your plan is ready, Ada')).toBeOnTheScreen();
  expect(
    phone.server.requests.findLast(({ method, path }) => method === 'PUT' && path === '/me/profile')?.body,
  ).toEqual({
    displayName: 'Ada',
    goal: 'mobility',
    level: 'beginner',
    lowImpact: true,
    isPregnantOrBreastfeeding: true,
    birthYear: 1992,
    unitSystem: 'imperial',
    heightCm: 157,
    weightKg: 69.4,
    targetWeightKg: 63.5,
    waterTargetMl: 1893,
    healthSync: false,
    waterRemindersEnabled: false,
    timeZone: phone.services.clock.getTimeZone(),
  });
});
