import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { openLibrary, openWorkout } from '../support/library';
import { finishPlanDays, speedUpVideo, waitForSummary, waitForVideoTime } from '../support/workouts';

test('new member', async ({ app }) => {
  await app.launch(await createAccount());
  await expect(app.getText(/^Day 1 of 30/)).toBeVisible();
  await captureScreen(app, 'today-new');
  await app.pressButton('Start');
  await speedUpVideo(app);
  await waitForSummary(app);
  await captureScreen(app, 'workout-summary');
  await app.pressButton('Done');
  await captureScreen(app, 'today-done');
});

test('free member', async ({ app }) => {
  const account = await createAccount();
  await finishPlanDays(account, 3);
  await app.launch(account);
  await expect(app.getText(/^Free workout/)).toBeVisible();
  await captureScreen(app, 'today-needs-premium');
  await app.openTab('Plan');
  await captureScreen(app, 'plan-free');
  await app.pressButton('Adjust');
  await captureScreen(app, 'plan-adjust');
  await app.pressButton('Close');

  await openLibrary(app);
  await openWorkout(app, 'Thunderstorm');
  await captureScreen(app, 'workout-locked');
  await app.pressButton('Back');
  await openWorkout(app, 'Meet the Wall');
  await app.pressButton('Start workout');
  await speedUpVideo(app);
  await waitForSummary(app);
  await captureScreen(app, 'workout-summary-library');
  await app.pressButton('Done');
  await app.openTab('Today');
  await captureScreen(app, 'today-free-done');
});

test('premium member', async ({ app }) => {
  const account = await createAccount('premium');
  await finishPlanDays(account, 8, 4);
  await app.launch(account);
  await app.openTab('Plan');
  await captureScreen(app, 'plan-premium');
  await app.pressButton('Day 13, rest day');
  await captureScreen(app, 'plan-rest-day');
  await app.pressButton('Back');
  await app.pressButton('Day 9, available');
  await expect(app.getText('Warm-up')).toBeVisible();
  await captureScreen(app, 'workout-overview');
  await app.setOnline(false);
  await captureScreen(app, 'workout-offline');
  await app.setOnline(true);

  await app.pressButton('Start workout');
  await app.pressButton('Pause');
  await captureScreen(app, 'player-get-ready');
  await app.pressButton('Play');
  for (let index = 0; index < 4; index++) await app.pressButton('Skip ahead');
  await expect(app.getText('Get ready')).toBeHidden();
  await waitForVideoTime(app, 1);
  await captureScreen(app, 'player-playing');
  await app.pressButton('Close');
  await captureScreen(app, 'player-leave');
  await app.pressButton('Continue later');
  await app.pressButton('Day 9, available');
  await captureScreen(app, 'workout-resume');

  await app.page.route(/\/videos\/[\w-]+(\/stream\?.*)?$/, (route) => route.fulfill({ status: 503 }));
  await app.pressButton(/^Resume at/);
  await expect(app.getText(/stopped loading/)).toBeVisible();
  await captureScreen(app, 'player-error');
});

test('rest day', async ({ app }) => {
  const account = await createAccount('premium');
  await finishPlanDays(account, 12);
  await app.launch(account);
  await expect(app.getText('Rest day')).toBeVisible();
  await captureScreen(app, 'today-rest-day');
});

test('finished plan', async ({ app }) => {
  const account = await createAccount('premium');
  await finishPlanDays(account, 30, 17);
  await app.launch(account);
  await expect(app.getText('You finished your 30 days!')).toBeVisible();
  await captureScreen(app, 'today-plan-finished');
  await app.openTab('Plan');
  await app.pressButton('Workout history');
  await expect(app.getText('Last week')).toBeVisible();
  await captureScreen(app, 'library-history');
  await app.pressButton('Back');
  await app.pressButton('Start a new 30 days');
  await expect(app.getText('Round 2')).toBeVisible();
  await captureScreen(app, 'plan-second-cycle');
});

test('plan that does not load', async ({ app }) => {
  await app.page.route('**/plan', () => undefined);
  await app.launch(await createAccount());
  await app.openTab('Plan');
  await captureScreen(app, 'plan-loading');
  await app.page.route('**/plan', (route) => route.abort());
  await app.restart();
  await expect(app.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(app, 'today-plan-error');
  await app.navigate('Workout', { videoId: randomUUID() });
  await expect(app.getText('This workout is no longer available')).toBeVisible();
  await captureScreen(app, 'workout-removed');
});
