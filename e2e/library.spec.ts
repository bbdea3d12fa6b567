import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  FOOTAGE_PATH,
  getVideoCards,
  openLibrary,
  openWorkout,
  saveOpenWorkout,
  uploadVideo,
} from './support/library';
import { waitForVideoTime } from './support/workouts';

test('a member searches with a typo, filters, and keeps a favourite', async ({ app }) => {
  const { page } = app;
  await app.launch(await createAccount());
  await openLibrary(app);

  await page.getByRole('searchbox').fill('wall sclupt');
  await expect(getVideoCards(app).first()).toContainText('Wall Sculpt');
  await page.getByRole('checkbox', { name: /Wall Sculpt/ }).click();
  await page.getByRole('searchbox').clear();

  await page.getByRole('checkbox', { name: 'HIIT', exact: true }).click();
  await app.pressButton('Filters');
  await page.getByRole('checkbox', { name: 'Advanced' }).click();
  await page.getByRole('checkbox', { name: 'Over 20 min' }).click();
  await app.pressButton('Show workouts');
  await expect(getVideoCards(app)).toHaveCount(5);
  await getVideoCards(app).getByText('Thunderstorm').click();
  await expect(page.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();

  await app.restart();
  await openLibrary(app);
  await page.getByRole('checkbox', { name: 'Favourites', exact: true }).click();
  await expect(getVideoCards(app)).toHaveText([/Wall Sculpt/]);
});

test('a saved workout plays after an offline restart', async ({ app }) => {
  await app.launch(await createAccount());
  await openLibrary(app);
  await openWorkout(app, 'Meet the Wall');
  await saveOpenWorkout(app);

  await app.setOnline(false);
  await app.restart();
  await openLibrary(app);
  await app.pressButton('Saved');
  await app.pressButton(/^Meet the Wall.*5 min · Beginner · \d+ MB/);
  await app.pressButton('Start workout');

  await waitForVideoTime(app, 0.5);
});

test('the coach uploads and publishes a video, and a member plays it', async ({ app, secondApp }) => {
  const title = `Garden ${randomUUID().slice(0, 8)}`;
  await app.launch(await createAccount('coach'));
  await app.navigate('AdminVideos');

  await uploadVideo(app, FOOTAGE_PATH);
  await app.pressButton(/New video.*(Preparing|Draft)/);
  await app.page.getByRole('textbox', { name: 'Title' }).fill(title, { timeout: 60_000 });
  await app.page.getByRole('radio', { name: 'Timed cues' }).click();
  await app.pressButton('Add a cue');
  await app.page.getByRole('textbox', { name: 'Exercise' }).fill('Garden wall sit');
  await app.pressButton('Done');
  await app.pressButton('Publish');
  await expect(app.getText('Published to the Library')).toBeVisible();

  await secondApp.launch(await createAccount());
  await openLibrary(secondApp);
  await openWorkout(secondApp, title);
  await secondApp.pressButton('Start workout');
  await expect(secondApp.getText('Workout done!')).toBeVisible({ timeout: 30_000 });
  expect(JSON.stringify(await secondApp.listCalls('speech.speak'))).toContain('Garden wall sit.');

  await app.pressButton('Unpublish');
  await app.page.getByRole('button', { name: 'Unpublish' }).last().click();
  await expect(app.getText('Removed from the Library')).toBeVisible();
});
