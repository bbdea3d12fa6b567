import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import { buildProfile } from '@test/factories/account';
import { servePlan } from '@test/factories/plan';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { OnboardingScreen } from './OnboardingScreen';
import { permissionSetting } from '../../../dev/settings/general';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), getLocales: jest.fn() }));

const typeText = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const setLocale = (locale: Partial<Locale>) => jest.mocked(getLocales).mockReturnValue([locale as Locale]);

async function pressTexts(...texts: string[]) {
  for (const text of texts) await act(async () => fireEvent.press(screen.getByText(text)));
}

function renderOnboarding(phone: TestPhone) {
  return renderScreen(() => <OnboardingScreen onFinish={jest.fn()} />, { phone });
}

async function openGoalStep() {
  const phone = new TestPhone();
  phone.server.respond('PUT /me/profile', buildProfile());
  await renderOnboarding(phone);
  typeText('Name', 'Member');
  await pressTexts('Continue');
  return phone;
}

async function openHeightStep() {
  const phone = await openGoalStep();
  await pressTexts('Burn fat', 'Continue', 'Beginner', 'Continue', 'Yes, low impact', 'Continue');
  await pressTexts('Yes', 'Switch to Mobility', 'Continue');
  typeText('Year of birth', '1992');
  await pressTexts('Continue');
  return phone;
}

/** Answers as a pregnant member, in imperial units. */
async function openHealthStep() {
  const phone = await openHeightStep();
  await pressTexts('Imperial');
  typeText('Feet', '5');
  typeText('Inches', '2');
  await pressTexts('Continue');
  typeText('Weight', '153');
  await pressTexts('Continue');
  typeText('Target weight', '140');
  await pressTexts('Continue', 'Continue');
  return phone;
}

async function openNotificationsStep() {
  const phone = await openHealthStep();
  await pressTexts('Not now');
  return phone;
}

function getSavedProfile({ server }: TestPhone) {
  return server.requests.findLast(({ method, path }) => method === 'PUT' && path === '/me/profile')?.body;
}

beforeEach(() => setLocale({ measurementSystem: 'metric', regionCode: 'DE' }));

it('asks for a choice before leaving the goal step', async () => {
  await openGoalStep();

  await pressTexts('Continue');

  expect(screen.getByText('Choose one to continue.')).toBeOnTheScreen();
});

it.each([
  ['us', 'US', 'Imperial'],
  ['uk', 'GB', 'Metric'],
  ['metric', 'US', 'Metric'],
  [null, 'US', 'Imperial'],
] as const)('with %p measures in %s, defaults to %s', async (measurementSystem, regionCode, name) => {
  setLocale({ measurementSystem, regionCode });

  await openHeightStep();

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

describe('after termination', () => {
  beforeEach(async () => {
    const phone = await openGoalStep();
    await pressTexts('Burn fat', 'Continue');
    screen.unmount();
    await phone.restart();
    await renderOnboarding(phone);
  });

  it('continues at the next question', () => {
    expect(screen.getByRole('radio', { name: /Beginner/ })).toBeOnTheScreen();
  });

  it('goes back to an earlier answer', async () => {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back' })));

    expect(screen.getByRole('radio', { name: /Burn fat/ })).toBeChecked();
  });
});

it('shows Mobility on the goal step after she switched to it on the pregnancy step', async () => {
  await openHeightStep();

  for (let stepCount = 0; stepCount < 5; stepCount++)
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back' })));

  expect(screen.getByRole('radio', { name: /Mobility/ })).toBeChecked();
});

it('shows no fasting reminder to a pregnant member', async () => {
  await openNotificationsStep();

  expect(screen.getByText('Time for some water')).toBeOnTheScreen();
  expect(screen.queryByText('Your fast is complete')).not.toBeOnTheScreen();
});

it('saves every answer in metric units', async () => {
  const phone = await openNotificationsStep();

  await pressTexts('Not now');

  expect(getSavedProfile(phone)).toEqual({
    displayName: 'Member',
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

it.each([
  ['granted', true],
  ['denied', false],
])('when both permissions are %s, saves health sync and reminders as %p', async (answer, isEnabled) => {
  const phone = await openHealthStep();
  await phone.settings.set(permissionSetting.key, answer);

  await pressTexts('Connect', 'Turn on reminders');

  expect(getSavedProfile(phone)).toMatchObject({ healthSync: isEnabled, waterRemindersEnabled: isEnabled });
});

it('keeps her answers for a retry after a failed save', async () => {
  const phone = await openNotificationsStep();
  phone.server.respond('PUT /me/profile', new FakeError(503, 'service_unavailable'));
  await pressTexts('Not now');

  phone.server.respond('PUT /me/profile', ({ body }) => buildProfile(body as object));
  await pressTexts('Not now');

  expect(await screen.findByText('Mobility · Beginner · Low impact')).toBeOnTheScreen();
});

it('shows her first workout in the summary', async () => {
  const phone = await openNotificationsStep();
  servePlan(phone.server);

  await pressTexts('Not now');

  expect(await screen.findByText('Core Basics')).toBeOnTheScreen();
});
