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

/** A core beginner of 70 kg and 165 cm who is 35, by step. */
const ANSWERS = {
  name: (app: Preview) => fillField(app, 'Name', 'Test Member'),
  goal: (app: Preview) => chooseOption(app, 'Abs and core'),
  level: (app: Preview) => chooseOption(app, 'Beginner'),
  'low-impact': (app: Preview) => chooseOption(app, 'No, include everything'),
  pregnancy: (app: Preview) => chooseOption(app, "No, or I'd rather not say"),
  'birth-year': (app: Preview) => fillField(app, 'Year of birth', String(new Date().getFullYear() - 35)),
  height: async (app: Preview) => {
    await chooseOption(app, 'Metric');
    await fillField(app, 'Height', '165');
  },
  weight: (app: Preview) => fillField(app, 'Weight', '70'),
  'target-weight': (app: Preview) => fillField(app, 'Target weight', '64,5'),
  water: (app: Preview) => expect(app.getText('2 L')).toBeVisible(),
};

type StepCallback = (step: string) => Promise<void>;

/** Answers Onboarding from its start, and stops on `finalStep`. */
export async function answerQuestionsBefore(
  app: Preview,
  finalStep: keyof typeof ANSWERS | 'health',
  beforeContinue?: StepCallback,
): Promise<void> {
  for (const [step, answer] of Object.entries(ANSWERS)) {
    if (step === finalStep) return;
    await answer(app);
    await beforeContinue?.(step);
    await app.pressButton('Continue');
  }
}

/** Answers Onboarding up to its summary. */
export async function answerOnboarding(app: Preview, beforeContinue?: StepCallback): Promise<void> {
  await answerQuestionsBefore(app, 'health', beforeContinue);
  await beforeContinue?.('health');
  await app.pressButton('Not now');
  await beforeContinue?.('notifications');
  await app.pressButton('Turn on reminders');
  await expect(app.getText('Your plan is ready, Test')).toBeVisible();
}
