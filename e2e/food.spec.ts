import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  discardPhoto,
  expectManualEntryOffered,
  getField,
  getMealCard,
  listServerEntries,
  pressShutter,
  saveReviewAt200Grams,
  setAnalyserOutcome,
  swipeLeft,
  takePhoto,
} from './support/food';

test('a photographed meal is saved with edited grams, and reaches a new phone', async ({
  app,
  secondApp,
}) => {
  const account = await createAccount();
  await setAnalyserOutcome(account, 'dish');
  await app.launch(account);
  await app.openTab('Food');

  await takePhoto(app);
  await expect(getField(app, 'Weight in grams')).toHaveValue('280');
  expect(await listServerEntries(account)).toEqual([]);
  const entry = await saveReviewAt200Grams(app, account);
  expect(entry).toMatchObject({ kcal: 250, aiConfidence: 0.87 });

  await secondApp.launch(account);
  await secondApp.openTab('Food');
  const thumbnail = getMealCard(secondApp, entry.meal).locator('img');
  await expect(thumbnail).toHaveAttribute('src', new RegExp(`/media/${entry.mediaId}/file`));
});

test('an unrecognised or timed-out photo offers manual entry and saves nothing', async ({ app }) => {
  const account = await createAccount();
  await setAnalyserOutcome(account, 'timeout');
  await app.launch(account);
  await app.openTab('Food');

  await app.pressButton('Snap meal');
  await choosePhoto(app, { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await expect(app.getText(/^Couldn't get that photo/)).toBeVisible();

  await pressShutter(app);
  await expectManualEntryOffered(app);
  await setAnalyserOutcome(account, 'unrecognised');
  await app.pressButton('Retry');
  await expect(app.getText('Could it be…')).toBeVisible();
  await expectManualEntryOffered(app);

  await discardPhoto(app);
  await expect(app.getText(/^Nothing logged yet/)).toBeVisible();
  expect(await listServerEntries(account)).toEqual([]);
});

test('an entry and a photo made offline survive a restart and sync on reconnect', async ({ app }) => {
  const account = await createAccount();
  await setAnalyserOutcome(account, 'plate');
  await app.launch(account);
  await app.openTab('Food');
  await app.setOnline(false);

  await app.pressButton('Add to lunch');
  await app.pressButton('Quick entry');
  await getField(app, 'Name').fill('Leftover stew');
  await getField(app, 'Calories').fill('420');
  await app.pressButton('Add to lunch');
  await app.pressButton('Done');
  await takePhoto(app);
  await expect(app.getText('Photo saved')).toBeVisible();

  await app.restart();
  await app.openTab('Food');
  await expect(app.getText('Offline. 2 entries will sync later.').last()).toBeVisible();
  await expect(app.page.getByTestId('day-summary')).toContainText('420 of');
  expect(await listServerEntries(account)).toEqual([]);

  await app.setOnline(true);
  await expect
    .poll(() => listServerEntries(account))
    .toMatchObject([{ name: 'Leftover stew', kcal: 420, meal: 'lunch', source: 'manual' }]);
  await app.pressButton(/^Photo to review/);
  await app.pressButton(/^Remove Broccoli/);
  await app.pressButton(/^Save to/);
  await expect.poll(() => listServerEntries(account)).toHaveLength(3);
});

test('a searched food is logged by portion, repeated the next day, edited and deleted', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.openTab('Food');
  const days = app.page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio');

  await days.nth(5).click();
  await app.pressButton('Add to breakfast');
  await app.page.getByRole('searchbox').fill('bananna');
  await app.pressButton(/^Banana 1 medium/);
  await app.pressButton('Increase How many');
  await app.pressButton('Add to breakfast');
  await app.pressButton('Done');

  await days.nth(6).click();
  await app.pressButton(/^Same as yesterday/);
  await app.pressButton('Banana, 1.5 × medium · 177 g, 158 kcal');
  await getField(app, 'Weight in grams').fill('100');
  await app.pressButton('Save');
  await expect(app.page.getByTestId('day-summary')).toContainText('89 of');

  await swipeLeft(app.page.getByRole('button', { name: /^Banana, 100 g/ }));
  await app.pressButton('Delete Banana');
  await expect(app.page.getByTestId('day-summary')).toContainText(/^0 of/);
  await app.pressButton('Undo');
  await expect
    .poll(async () => (await listServerEntries(account)).map(({ kcal }) => kcal))
    .toEqual([158, 89]);
});
