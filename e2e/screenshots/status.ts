import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { createAuthor, createPost, reportPost } from '../support/community';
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
          json: { code: 'validation_failed' },
          headers: { 'Access-Control-Allow-Origin': '*' },
        })
      : route.fallback(),
  );
  await app.launch(await createAccount());
  await app.pressButton('Review');
  await captureScreen(app, 'status-sync-issues');
  await app.pressButton('Discard');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(app.getText('All sorted')).toBeVisible();
  await captureScreen(app, 'status-sync-issues-empty');
});

test('coach tools', async ({ app }) => {
  const coach = await createAccount('coach');
  const postId = await createPost(await createAuthor('Member B'), 'A post that is reported.');
  await reportPost(postId, ['spam']);
  await app.launch(coach);
  await app.navigate('Admin');
  await expect(app.getText(/to review$/)).toBeVisible();
  await captureScreen(app, 'admin-menu');
  // Tests share the moderation queue.
  await coach.api.post(`/admin/posts/${postId}/moderation`, { action: 'remove' });
});
