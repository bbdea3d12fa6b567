import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

import { type Account, createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { creditPointsPack } from '../support/store';

async function completeDailyWorkouts({ api }: Account, dayCount: number): Promise<void> {
  const [video] = (await api.get('/videos', { params: { premium: false, limit: 1 } })).data.items;
  const records = Array.from({ length: dayCount }, (_, index) => {
    const startedAt = subDays(new Date(), dayCount - index - 1).toISOString();
    return {
      id: randomUUID(),
      updatedAt: startedAt,
      videoId: video.id,
      title: video.title,
      startedAt,
      date: startedAt.slice(0, 10),
      completedSec: video.durationSec,
      completed: true,
      kcalBurned: video.kcalEstimate,
    };
  });
  await api.put('/sync/workout', { records });
}

test('paywall and subscription', async ({ app }) => {
  await app.launch(await createAccount(), { purchaseOutcome: 'failed' });
  await app.navigate('Subscription');
  await expect(app.getText('Free')).toBeVisible();
  await captureScreen(app, 'billing-subscription-free');
  await app.pressButton('See Premium');
  await expect(app.getText('Monthly')).toBeVisible();
  await captureScreen(app, 'billing-paywall');

  await app.pressButton('Subscribe');
  await expect(app.getText(/didn't go through/)).toBeVisible();
  await captureScreen(app, 'billing-paywall-failed');

  await app.setDevSetting('purchaseOutcome', 'pending');
  await app.pressButton('Subscribe');
  await expect(app.getText(/waiting for approval/)).toBeVisible();
  await captureScreen(app, 'billing-paywall-pending');

  await app.setDevSetting('purchaseOutcome', 'confirmed');
  await app.pressButton('Subscribe');
  await expect(app.getText('Everything is unlocked')).toBeVisible();
  await captureScreen(app, 'billing-paywall-unlocked');
  await app.pressButton('Continue');
  await captureScreen(app, 'billing-subscription-active');

  await app.navigate('Main', { screen: 'Plan', params: { section: 'packages' } });
  await app.pressButton(/Quiet Cardio/);
  await expect(app.getText('Keep it for good')).toBeVisible();
  await captureScreen(app, 'billing-package-included');
});

test('without a store or a connection', async ({ app }) => {
  await app.launch(await createAccount(), { isStoreAvailable: false });
  await app.navigate('Paywall');
  await expect(app.getText('Browse free workouts')).toBeVisible();
  await captureScreen(app, 'billing-paywall-unavailable');
  await app.pressButton('Close');
  await app.navigate('Points');
  await app.getText('No points yet').scrollIntoViewIfNeeded();
  await captureScreen(app, 'billing-points-empty');

  await app.setDevSetting('isStoreAvailable', true);
  await app.setOnline(false);
  await app.navigate('Paywall');
  await expect(app.getText(/Connect to buy/).last()).toBeVisible();
  await captureScreen(app, 'billing-paywall-offline');
});

test('points and packages', async ({ app }) => {
  const account = await createAccount();
  await creditPointsPack(account);
  await completeDailyWorkouts(account, 10);
  await app.launch(account);
  await app.navigate('Points');
  await expect(app.getText('10-day streak')).toBeVisible();
  await captureScreen(app, 'billing-points');
  await app.getText('700 points').scrollIntoViewIfNeeded();
  await captureScreen(app, 'billing-points-packs');

  await app.pressButton('Redeem on a package');
  await expect(app.getText('Quiet Cardio')).toBeVisible();
  await captureScreen(app, 'billing-packages');
  await app.pressButton(/Wall Pilates from Scratch/);
  await expect(app.getText('See Premium')).toBeVisible();
  await captureScreen(app, 'billing-package');
  await app.pressButton('Get this package');
  await captureScreen(app, 'billing-package-purchase');
  await app.pressButton('Redeem and pay £4.99');
  await expect(app.getText('This package is yours for good.')).toBeVisible();
  await captureScreen(app, 'billing-package-owned');

  await app.pressButton('Back');
  await app.pressButton(/A Stronger Middle/);
  await app.pressButton('Get this package');
  await app.getText('Use points for discount').click();
  await captureScreen(app, 'billing-package-too-few-points');
  await app.pressButton('Get points');
  await expect(app.getText('Back to the package')).toBeVisible();
  await captureScreen(app, 'billing-points-for-package');
  await app.pressButton(/^See all/);
  await expect(app.getText('Streak bonus').last()).toBeVisible();
  await captureScreen(app, 'billing-points-history');
});

test('admin packages', async ({ app }) => {
  await app.launch(await createAccount('coach'));
  await app.navigate('AdminPackages');
  await expect(app.getText('Quiet Cardio')).toBeVisible();
  await captureScreen(app, 'billing-admin-packages');
  await app.pressButton(/Quiet Cardio/);
  await expect(app.getText('Price tier')).toBeVisible();
  await captureScreen(app, 'billing-admin-editor');
  await app.pressButton('Choose workouts');
  await app.page.getByRole('checkbox').nth(1).click();
  await captureScreen(app, 'billing-admin-picker');
});
