import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { finishPlanDays, getPlan, speedUpVideo, waitForVideoTime } from '../support/workouts';

test('free member', async ({ app }) => {
  const account = await createAccount();
  await finishPlanDays(account, 3);
  await app.launch(account);
  await expect(app.getText('Free today')).toBeVisible();
  await captureScreen(app, 'today-needs-premium');
  await app.openTab('Plan');
  await captureScreen(app, 'plan-free');
  await app.pressButton('Adjust');
  await captureScreen(app, 'plan-adjust');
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
  await captureScreen(app, 'workout-overview');
  await app.setOnline(false);
  await captureScreen(app, 'workout-offline');
  await app.setOnline(true);
  await app.pressButton('Start workout');
  await captureScreen(app, 'player-get-ready');
  for (let index = 0; index < 4; index++) await app.pressButton('Skip ahead');
  await expect(app.getText('Get ready')).toBeHidden();
  await captureScreen(app, 'player-playing');
  await app.pressButton('Close');
  await captureScreen(app, 'player-leave');
});

test('summary and finished plan', async ({ app }) => {
  const account = await createAccount('premium');
  await app.launch(account);
  await app.pressButton('Start');
  await app.pressButton('Start workout');
  await speedUpVideo(app);
  await waitForVideoTime(app, (await getPlan(account)).days[0]!.video!.durationSec * 0.9);
  await expect(app.getText('Points')).toBeVisible();
  await captureScreen(app, 'workout-summary');
  await app.pressButton('Done');
  await captureScreen(app, 'today-done');
  await finishPlanDays(account, 30);
  await app.restart();
  await expect(app.getText('You finished your 30 days!')).toBeVisible();
  await captureScreen(app, 'today-plan-finished');
});
