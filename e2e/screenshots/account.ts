import { createAccount, createEmail } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  answerOnboarding,
  answerQuestionsBefore,
  chooseOption,
  fillField,
  waitForCode,
} from '../support/onboarding';

test('welcome, legal pages and sign-in', async ({ app }) => {
  await app.launch();
  await captureScreen(app, 'auth-welcome');
  for (const [link, name] of [
    ['Terms of use', 'legal-terms'],
    ['Privacy policy', 'legal-privacy'],
  ] as const) {
    await app.page.getByRole('link', { name: link }).click();
    await captureScreen(app, name);
    await app.pressButton('Back');
  }

  await app.pressButton('Continue with email');
  await fillField(app, 'Email address', 'member@example');
  await app.pressButton('Send code');
  await captureScreen(app, 'auth-email-invalid');

  const email = createEmail();
  await fillField(app, 'Email address', email);
  await app.pressButton('Send code');
  await fillField(app, '6-digit code', '48');
  await captureScreen(app, 'auth-code');
  await fillField(app, '6-digit code', (await waitForCode(email)) === '480213' ? '480214' : '480213');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app, 'auth-code-wrong');
});

test('welcome after a revoked session', async ({ app }) => {
  const account = await createAccount();
  await account.api.post('/auth/sign-out');
  await app.launch(account);
  await expect(app.getText(/signed out/)).toBeVisible();
  await captureScreen(app, 'auth-welcome-expired');
});

test('onboarding', async ({ app }) => {
  await app.launch(await createAccount('free', { onboard: false }));
  await answerOnboarding(app, async (step) => {
    await captureScreen(app, `onboarding-${step}`);
    if (step === 'pregnancy') {
      await chooseOption(app, 'No calorie deficit');
      await captureScreen(app, 'onboarding-pregnancy-advice');
      await chooseOption(app, 'rather not say');
    }
    if (step === 'notifications') {
      await app.setOnline(false);
      await app.pressButton('Not now');
      await expect(app.page.getByRole('alert')).toBeVisible();
      await captureScreen(app, 'onboarding-save-offline');
      await app.setOnline(true);
    }
    if (step === 'height') {
      await chooseOption(app, 'Imperial');
      await captureScreen(app, 'onboarding-height-imperial');
      await chooseOption(app, 'Metric');
    }
    if (step === 'target-weight') {
      await fillField(app, 'Target weight', '47');
      await app.pressButton('Continue');
      await captureScreen(app, 'onboarding-target-weight-declined');
      await fillField(app, 'Target weight', '64');
    }
  });
  await expect(app.getText('Your first workout')).toBeVisible();
  await captureScreen(app, 'onboarding-summary');
});

test('an onboarding step before it is answered', async ({ app }) => {
  await app.launch(await createAccount('free', { onboard: false }));
  await answerQuestionsBefore(app, 'birth-year');
  await captureScreen(app, 'onboarding-birth-year-empty');
  await app.pressButton('Continue');
  await captureScreen(app, 'onboarding-birth-year-required');
});

test('settings of a Premium member with a long name', async ({ app }) => {
  const account = await createAccount('premium');
  await account.api.patch('/me/profile', { displayName: 'Test Member With a Long Double-Barrelled Surname' });
  await app.launch(account);
  await app.navigate('Settings');
  await expect(app.getText('Premium')).toBeVisible();
  await captureScreen(app, 'settings-long-name');
  await app.getText('Privacy and support').scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-account');
});

test('settings', async ({ app }) => {
  await app.launch(await createAccount());
  await app.navigate('Settings');
  await captureScreen(app, 'settings-top');
  for (const [row, name] of [
    [/^Goal/, 'goal'],
    [/^Daily calories/, 'calories'],
    [/^Daily water/, 'water'],
    [/^Target weight/, 'target-weight'],
  ] as const) {
    await app.pressButton(row);
    await captureScreen(app, `settings-${name}`);
    await app.pressButton('Close');
  }

  await app.pressButton(/^Name/);
  await fillField(app, 'Name', 'Member B');
  await app.pressButton('Close');
  await captureScreen(app, 'settings-discard');
  await app.pressButton('Discard');

  await app.setOnline(false);
  await chooseOption(app, 'Imperial');
  await app.getText('Pregnant or breastfeeding').scrollIntoViewIfNeeded();
  await captureScreen(app, 'settings-body');
  await app.pressButton('Sign out');
  await captureScreen(app, 'settings-sign-out-unsynced');
  await app.pressButton('Cancel');
  await app.pressButton('Export my data');
  await app.pressButton('Export');
  await captureScreen(app, 'settings-export-offline');
  await app.pressButton('Back');
  await app.setOnline(true);

  await app.pressButton(/^Email address/);
  await fillField(app, 'Email address', createEmail());
  await captureScreen(app, 'settings-email');
  await app.pressButton('Send code');
  await expect(app.getText('Check your email')).toBeVisible();
  await captureScreen(app, 'settings-email-code');

  await app.navigate('DeleteAccount');
  await captureScreen(app, 'settings-delete');
  await app.pressButton('Delete my account');
  await captureScreen(app, 'settings-delete-confirm');
  await app.pressButton('Delete for good');
  await expect(app.getText('Your account has been deleted.')).toBeVisible();
  await captureScreen(app, 'auth-welcome-deleted');
});
