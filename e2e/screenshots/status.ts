import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('first launch while offline', async ({ app }) => {
  await app.launch(await createAccount(), { isOnline: false });
  await expect(app.page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(app, 'status-launch-offline');
});

test('coach tools', async ({ app }) => {
  await app.launch(await createAccount('coach'));
  await captureScreen(app, 'today-coach');
  await app.navigate('Admin');
  await captureScreen(app, 'admin-menu');
});
