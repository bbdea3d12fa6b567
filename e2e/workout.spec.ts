import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { finishPlanDays, getPlan, pauseVideoAfter, speedUpVideo, waitForVideoTime } from './support/workouts';

test('playing day 1 to 80%, across a termination, finishes it and earns 10 points once', async ({
  app,
  page,
}) => {
  const account = await createAccount();
  const { durationSec } = (await getPlan(account)).days[0]!.video!;
  await app.launch(account);
  await app.pressButton('Start');
  await speedUpVideo(app);
  await waitForVideoTime(app, 60);
  expect(await app.listCalls('speech.speak')).not.toEqual([]);

  await app.restart();
  await app.pressButton('Resume');
  await pauseVideoAfter(app, durationSec * 0.81);
  await speedUpVideo(app);
  await waitForVideoTime(app, durationSec * 0.81);
  await app.pressButton('Close');
  await app.pressButton('Finish workout');

  await expect(app.getText('Day 1 done!')).toBeVisible();
  await expect(app.getText('+10')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('Done for today')).toBeVisible();
  await expect(page.getByRole('button', { name: '10 points' })).toBeVisible();
  await app.openTab('Plan');
  await expect(page.getByRole('button', { name: 'Day 1, done' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Day 2, available' })).toBeVisible();
  expect((await account.api.get('/sync/workout')).data.items).toMatchObject([{ completed: true }]);
  expect((await getPlan(account)).days.slice(0, 2)).toMatchObject([
    { state: 'done' },
    { state: 'available' },
  ]);
});

test('day 4 opens the Paywall for a free member', async ({ app }) => {
  await app.launch(await createAccount());
  await app.openTab('Plan');
  await app.pressButton('Day 4, needs Premium');
  await expect(app.page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('a rest day finished offline opens the next day and syncs later', async ({ app, page }) => {
  const account = await createAccount('premium');
  await finishPlanDays(account, 5);
  await app.launch(account);
  await expect(page.getByRole('heading', { name: 'Rest day' })).toBeVisible();
  await app.setOnline(false);
  await app.pressButton('Mark done');
  await expect(app.getText('Day 7 · Up next')).toBeVisible();
  await app.restart();
  await expect(app.getText('Day 7 · Up next')).toBeVisible();
  await app.setOnline(true);
  await expect.poll(async () => (await getPlan(account)).days[5]!.state).toBe('done');
});

test('changing the goal replaces the remaining days and keeps the finished ones', async ({ app, page }) => {
  const account = await createAccount();
  await finishPlanDays(account, 1);
  await app.launch(account);
  await app.openTab('Plan');
  await app.pressButton('Adjust');
  await page.getByRole('radio', { name: 'Mobility' }).click();
  await app.pressButton('Update my plan');
  await expect(page.getByRole('heading', { name: 'Mobility' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Day 1, done' })).toBeVisible();
});

test('a finished plan starts again at day 1', async ({ app }) => {
  const account = await createAccount('premium');
  await finishPlanDays(account, 30);
  await app.launch(account);
  await app.pressButton('Start a new 30 days');
  await expect(app.getText(/^Day 1 of 30/)).toBeVisible();
});
