import { readFileSync } from 'node:fs';

import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  FOOTAGE_PATH,
  getVideoCards,
  openLibrary,
  openWorkout,
  saveOpenWorkout,
  uploadVideo,
} from '../support/library';

const TWO_YEARS_MS = 2 * 365 * 24 * 60 * 60 * 1000;

test('library', async ({ app }) => {
  const { page } = app;
  await app.launch(await createAccount());
  await openLibrary(app);
  await getVideoCards(app).first().getByRole('checkbox').click();
  await captureScreen(app, 'library-grid');

  await page.getByRole('checkbox', { name: 'Wall pilates', exact: true }).click();
  await app.pressButton('Filters');
  await page.getByRole('checkbox', { name: 'Intermediate' }).click();
  await page.getByRole('checkbox', { name: '11–20 min' }).click();
  await captureScreen(app, 'library-filters');
  await app.pressButton('Show workouts');
  await expect(getVideoCards(app).first()).toContainText('Intermediate');
  await captureScreen(app, 'library-filtered');

  await page.getByRole('searchbox').fill('kettlebell');
  await expect(app.getText('No workouts found')).toBeVisible();
  await captureScreen(app, 'library-no-results');
  await app.pressButton('Show all workouts');
  await expect(getVideoCards(app).first()).toBeVisible();
  await app.setOnline(false);
  await captureScreen(app, 'library-offline');

  await app.pressButton('Saved');
  await captureScreen(app, 'library-saved-empty');
  await app.navigate('WorkoutHistory');
  await captureScreen(app, 'library-history-empty');
});

test('downloads', async ({ app }) => {
  await app.launch(await createAccount('premium'));
  await openLibrary(app);
  for (const title of ['Meet the Wall', 'Stand Taller']) {
    await openWorkout(app, title);
    await saveOpenWorkout(app);
    await app.pressButton('Back');
  }

  // An unanswered request keeps this download running.
  await app.page.route('**/stream?*', () => undefined);
  await openWorkout(app, 'Quick Cardio');
  await app.pressButton('Save for offline');
  await captureScreen(app, 'library-downloading');
  await app.navigate('SavedVideos');
  await captureScreen(app, 'library-saved');

  await app.restart();
  await app.setOnline(false);
  await app.setDevSetting('clockOffsetMs', TWO_YEARS_MS);
  await app.restart();
  await app.navigate('SavedVideos');
  await expect(app.getText(/Needs Premium/)).toBeVisible();
  await captureScreen(app, 'library-saved-locked');
});

test('admin videos', async ({ app }) => {
  const { page } = app;
  await app.launch(await createAccount('coach'));
  await app.navigate('AdminVideos');
  await uploadVideo(app, FOOTAGE_PATH);
  await page.getByRole('button', { name: /New video.*Draft/ }).click({ timeout: 90_000 });
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('Garden Wall Sits and Stretches for Very Tired Legs and Backs');
  await captureScreen(app, 'library-admin-editor');
  await page.getByRole('radio', { name: 'Timed cues' }).click();
  await app.pressButton('Add a cue');
  await page.getByRole('textbox', { name: 'Exercise' }).fill('Wall sit');
  await page.getByRole('textbox', { name: 'Form tip' }).fill('Keep your knees over your ankles.');
  await captureScreen(app, 'library-admin-cue');
  await app.pressButton('Done');
  await page.getByRole('button', { name: 'Delete video' }).scrollIntoViewIfNeeded();
  await captureScreen(app, 'library-admin-editor-cues');
  await app.pressButton('Save');
  await expect(app.getText('Changes saved')).toBeVisible();
  await app.pressButton('View as a member');
  await captureScreen(app, 'workout-filmed');
  await app.pressButton('Back');
  await app.pressButton('Back');

  // The start of the file is enough for the picker, but not for the transcoder.
  await uploadVideo(app, readFileSync(FOOTAGE_PATH).subarray(0, 40_000));
  await app.pressButton(/New video.*Failed/);
  await captureScreen(app, 'library-admin-failed');
  await app.pressButton('Back');

  await page.route('**/file?*', () => undefined);
  await uploadVideo(app, FOOTAGE_PATH);
  await expect(app.getText(/^Uploading/)).toBeVisible();
  await captureScreen(app, 'library-admin-list');
});
