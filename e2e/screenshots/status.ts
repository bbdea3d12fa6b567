import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('first launch while offline', async ({ app }) => {
  await app.launch(await createAccount(), { isOnline: false });
  await expect(app.page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(app, 'status-launch-offline');
});

test('an entry that the server refuses', async ({ app, page }) => {
  await page.route('**/me/profile', (route) =>
    route.request().method() === 'PATCH'
      ? route.fulfill({
          status: 422,
          json: { code: 'invalid_request' },
          headers: { 'Access-Control-Allow-Origin': '*' },
        })
      : route.fallback(),
  );
  await app.launch(await createAccount());
  await app.pressButton('Review');
  await captureScreen(app, 'status-sync-issues');
});

test('coach tools', async ({ app }) => {
  await app.launch(await createAccount('coach'));
  await app.navigate('Admin');
  await captureScreen(app, 'admin-menu');
});
