import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { type Account, createAccount, createApi, createEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getVideoCards, openLibrary, openWorkout } from './support/library';
import {
  answerOnboarding,
  answerQuestionsBefore,
  chooseOption,
  fillField,
  signInWithEmail,
  waitForCode,
} from './support/onboarding';
import type { Preview } from './support/Preview';

/** Starts a second session for `email`, to read and write her data on the server. */
async function openApi(email: string) {
  const { data } = await createApi().post('/dev/login', { kind: 'free', email, onboard: false });
  return createApi(data.token);
}

test('a new member gets a plan, and starts again from Onboarding after deleting her account', async ({
  app,
}) => {
  const email = createEmail();
  await app.launch();

  const firstCode = await signInWithEmail(app, email);
  await answerOnboarding(app);
  await expect(app.getText('1,953')).toBeVisible();
  await app.pressButton("Let's go");
  await expect(app.getText(/^Day 1 of 30/)).toBeVisible();
  await expect(app.getText(/1,953 kcal/).first()).toBeVisible();

  const at = new Date().toISOString();
  const waterLog = { id: randomUUID(), updatedAt: at, at, date: at.slice(0, 10), ml: 250 };
  await (await openApi(email)).put('/sync/water', { records: [waterLog] });

  await app.pressButton('Profile and settings');
  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');
  await expect(app.getText('Your account has been deleted.')).toBeVisible();
  await expect
    .poll(() =>
      app.page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('members/'))),
    )
    .toEqual([]);

  await signInWithEmail(app, email, firstCode);
  await expect(app.getText('What should we call you?')).toBeVisible();
  await expect(app.page.getByRole('textbox', { name: 'Name' })).toHaveValue('');
  expect((await (await openApi(email)).get('/sync/water')).data.items).toEqual([]);
});

test("after a 401, the next member sees and uploads nothing of the previous one's", async ({ app }) => {
  const [first, second] = await Promise.all([createAccount(), createAccount()]);
  await first.api.patch('/me/profile', { displayName: 'Member A' });
  await second.api.patch('/me/profile', { displayName: 'Member B' });
  await app.launch(first, { socialEmail: second.email });
  await app.navigate('Settings');
  await app.setOnline(false);
  await app.pressButton(/^Target weight/);
  await fillField(app, 'Target weight', '61,5');
  await app.pressButton('Save');
  await expect(app.getText('61.5 kg')).toBeVisible();

  await first.api.post('/auth/sign-out');
  await app.setOnline(true);
  await expect(app.getText(/You've been signed out/)).toBeVisible();
  await app.pressButton('Apple');
  await app.navigate('Settings');

  await expect(app.getText(second.email)).toBeVisible();
  await expect(app.page.getByText(/Member A|61\.5 kg/)).toHaveCount(0);
  expect((await second.api.get('/me/profile')).data.targetWeightKg).not.toBe(61.5);

  await app.pressButton('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.setDevSetting('socialEmail', first.email);
  await app.pressButton('Google');
  const firstApi = await openApi(first.email);
  await expect.poll(async () => (await firstApi.get('/me/profile')).data.targetWeightKg).toBe(61.5);
});

async function openSettings(app: Preview): Promise<Account> {
  const account = await createAccount();
  await app.launch(account);
  await app.navigate('Settings');
  return account;
}

test('a weight typed in pounds is stored in kilograms, and reads back unchanged', async ({ app }) => {
  const account = await openSettings(app);

  await chooseOption(app, 'Imperial');
  await app.pressButton(/^Target weight/);
  await fillField(app, 'Target weight', '153');
  await app.pressButton('Save');

  await expect
    .poll(async () => (await account.api.get('/me/profile')).data)
    .toMatchObject({ unitSystem: 'imperial', targetWeightKg: 69.4 });
  await expect(app.getText('153 lb')).toBeVisible();
});

test('a member changes her email address', async ({ app }) => {
  await openSettings(app);
  const newEmail = createEmail();

  await app.pressButton(/^Email address/);
  await fillField(app, 'Email address', ` ${newEmail.toUpperCase()} `);
  await app.pressButton('Send code');
  await fillField(app, '6-digit code', await waitForCode(newEmail));

  await expect(app.page.getByRole('button', { name: /^Email address/ })).toContainText(newEmail);
});

test('her export holds her profile and the photo that she chose', async ({ app }) => {
  const account = await openSettings(app);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Change profile photo');
  await (
    await fileChooser
  ).setFiles({
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await readFile('assets/notification-icon.png'),
  });
  await expect
    .poll(async () => (await account.api.get('/me/profile')).data)
    .toMatchObject({ avatarUrl: expect.any(String) });

  await app.pressButton('Export my data');
  await app.pressButton('Export');
  await expect.poll(() => app.listCalls('sharing.shareFile')).toHaveLength(1);
  const [sharedFile] = await app.listCalls<{ uri: string }>('sharing.shareFile');
  const archiveText = await app.page.evaluate(async (uri) => (await fetch(uri)).text(), sharedFile!.uri);
  expect(archiveText).toMatch(/^PK.*profiles\.csv.*photos\/avatar\//s);
});

test.describe('on a phone in the United States', () => {
  test.use({ locale: 'en-US' });

  test('Onboarding asks for the height in feet, which the ruler sets', async ({ app, page }) => {
    await app.launch(await createAccount('free', { onboard: false }));
    await answerQuestionsBefore(app, 'height');

    await page.getByTestId('ruler').filter({ visible: true }).hover();
    await page.mouse.down();
    await page.mouse.move(0, 0, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('textbox', { name: 'Feet' })).toHaveValue('6');
  });
});

test('a new goal and level show at once on Today and Plan', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.openTab('Plan');
  await expect(app.getText('Abs and core')).toBeVisible();
  await app.openTab('Today');

  await app.pressButton('Profile and settings');
  for (const [row, option] of [
    [/^Goal/, 'Burn fat'],
    [/^Level/, 'Advanced'],
  ] as const) {
    await app.pressButton(row);
    await chooseOption(app, option);
    await app.pressButton('Save');
  }
  await app.pressButton('Back');

  await expect.poll(async () => (await account.api.get('/plan')).data.level).toBe('advanced');
  const { days } = (await account.api.get('/plan')).data;
  await expect(app.getText(days[0].video.title).first()).toBeVisible();
  await expect(app.getText(/1,553/).first()).toBeVisible();
  await app.openTab('Plan');
  await expect(app.getText('Burn fat')).toBeVisible();
});

test('turning on low impact filters an open Library', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await openLibrary(app);
  await app.page.getByRole('searchbox').fill('Thunderstorm');
  const highImpactCard = getVideoCards(app).filter({ hasText: 'Thunderstorm' });
  await expect(highImpactCard).toHaveCount(1);

  await app.navigate('Settings');
  await app.page.getByRole('switch', { name: 'Low impact' }).click();
  await app.pressButton('Back');

  await expect(app.page.getByRole('searchbox')).toBeVisible();
  await expect(highImpactCard).toHaveCount(0);
});

test("a new weight changes her target and an open workout's calories", async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await openLibrary(app);
  await openWorkout(app, 'Meet the Wall');
  await expect(app.page.getByRole('button', { name: 'Start workout' })).toBeVisible();

  await app.navigate('Settings');
  await app.pressButton(/^Weight/);
  await fillField(app, 'Weight', '100');
  await app.pressButton('Save');
  await expect(app.getText('2,373 kcal')).toBeVisible();
  await app.pressButton('Back');

  const { items } = (await account.api.get('/videos', { params: { query: 'Meet the Wall' } })).data;
  await expect(app.getText(`${items[0].kcalEstimate} kcal`)).toBeVisible();
});
