import { expect } from '@playwright/test';

import { createApi } from './accounts';
import type { Preview } from './Preview';

/** Waits for the mail sink to receive a code for `email` that differs from `previousCode`. */
export async function waitForCode(email: string, previousCode = ''): Promise<string> {
  let code = '';
  await expect(async () => {
    code = (await createApi().get('/dev/mail', { params: { to: email } })).data.code;
    expect(code).not.toBe(previousCode);
  }).toPass({ intervals: [100] });
  return code;
}

export async function fillField({ page }: Preview, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function chooseOption({ page }: Preview, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

/** Signs in from Welcome with an emailed code, and returns the code. */
export async function signInWithEmail(app: Preview, email: string, previousCode?: string): Promise<string> {
  await app.pressButton('Continue with email');
  await fillField(app, 'Email address', email);
  await app.pressButton('Send code');
  const code = await waitForCode(email, previousCode);
  await fillField(app, '6-digit code', code);
  return code;
}

/** Answers Onboarding up to its summary, as a core beginner of 70 kg and 165 cm who is 35. */
export async function answerOnboarding(
  app: Preview,
  beforeContinue: (step: string) => Promise<void> = async () => {},
): Promise<void> {
  const answersByStep = {
    name: () => fillField(app, 'Name', 'Ada'),
    goal: () => chooseOption(app, 'Abs and core'),
    level: () => chooseOption(app, 'Beginner'),
    'low-impact': () => chooseOption(app, 'No, include everything'),
    pregnancy: () => chooseOption(app, "No, or I'd rather not say"),
    'birth-year': () => fillField(app, 'Year of birth', String(new Date().getFullYear() - 35)),
    height: async () => {
      await chooseOption(app, 'Metric');
      await fillField(app, 'Height', '165');
    },
    weight: () => fillField(app, 'Weight', '70'),
    'target-weight': () => fillField(app, 'Target weight', '64,5'),
    water: () => expect(app.getText('2 L')).toBeVisible(),
  };
  for (const [step, answer] of Object.entries(answersByStep)) {
    await answer();
    await beforeContinue(step);
    await app.pressButton('Continue');
  }
  await beforeContinue('health');
  await app.pressButton('Not now');
  await beforeContinue('notifications');
  await app.pressButton('Turn on reminders');
  await expect(app.getText('Your plan is ready, Ada')).toBeVisible();
}
