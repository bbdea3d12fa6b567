import { createAccount } from './support/accounts';
import { createAuthor, createPost, PHOTO_PATH, reportPost, STREAM_URL, syncWalk } from './support/community';
import { expect, test } from './support/fixtures';

// In order, because these tests share one feed, and a long post pushes others out of the rendered rows.
test.describe.configure({ mode: 'default' });

test("a post reported by three members leaves another member's open feed", async ({ app, secondApp }) => {
  const [author, reader, reporter] = await Promise.all([
    createAuthor('Member B'),
    createAccount(),
    createAccount(),
  ]);
  const text = `Buy my tea ${author.id}`;
  const postId = await createPost(author, text);
  await Promise.all([app.launch(reporter), secondApp.launch(reader)]);
  await Promise.all([app.openTab('Community'), secondApp.openTab('Community')]);
  const readerPost = secondApp.page.getByTestId(`post-${postId}`);
  const reporterPost = app.page.getByTestId(`post-${postId}`);
  await expect(readerPost).toBeVisible();

  await reporterPost.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await expect(readerPost.getByRole('checkbox', { name: 'Like, 1 like' })).not.toBeChecked();
  await reportPost(postId, ['spam', 'harmful_advice']);
  await expect(readerPost).toBeVisible();

  await reporterPost.getByRole('button', { name: 'Options for Member B' }).click();
  await app.pressButton('Report post');
  await app.page.getByRole('radio', { name: 'Spam or selling' }).click();
  await app.pressButton('Send report');
  await expect(readerPost).toBeHidden();

  const coach = await createAccount('coach');
  await coach.api.post(`/admin/posts/${postId}/moderation`, { action: 'restore' });
  const nextText = `Sorry about that ${author.id}`;
  await createPost(author, nextText);
  await expect(secondApp.page.getByRole('button', { name: /new post/ })).toBeVisible();
  await expect(secondApp.getText(nextText)).toBeHidden();
  await secondApp.pressButton(/\d new posts?/);
  await expect(secondApp.getText(nextText)).toBeVisible();
  await expect(readerPost).toBeVisible();
});

test('a draft survives a restart, and a post written offline is sent on reconnection', async ({ app }) => {
  const account = await createAccount();
  const text = `<b>Walked</b> 💪 ${account.id}`;
  await syncWalk(account);
  await app.launch(account);
  await app.openTab('Community');
  await app.pressButton('New post');
  await app.page.getByLabel('Your post', { exact: true }).fill(text);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(app.page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await app.pressButton('Achievement');
  await app.pressButton(/^2\.41 km/);

  await app.setDevSetting('isOnline', false);
  await app.restart();
  await app.openTab('Community');
  await expect(app.page.getByTestId(/^post-/).first()).toBeVisible();
  await app.pressButton('New post');
  await expect(app.page.getByLabel('Your post', { exact: true })).toHaveValue(text);
  await app.pressButton('Post');
  await app.pressButton('Agree and post');
  await expect(app.getText(/^Saved on this phone/)).toBeVisible();

  await app.setDevSetting('isOnline', true);
  const card = app.page.getByTestId(/^post-/).filter({ hasText: text });
  await expect(card).toContainText('2.41 km');
  const { items } = (await account.api.get('/posts', { params: { authorId: account.id } })).data;
  expect(items).toMatchObject([{ text, photoUrl: expect.any(String), attachment: { type: 'walk' } }]);

  await card.getByRole('button', { name: '0 comments' }).click();
  await app.page.getByLabel('Add a comment').fill('Same again tomorrow');
  await app.pressButton('Send comment');
  await expect(app.page.getByTestId(/^comment-/)).toContainText('Same again tomorrow');
  await app.pressButton('Back');
  await expect(card.getByRole('button', { name: '1 comment', exact: true })).toBeVisible();
});

test("the coach starts a session, and a member's Join enables without a refresh", async ({
  app,
  secondApp,
}) => {
  const [member, coach] = await Promise.all([createAccount(), createAccount('coach')]);
  await Promise.all([app.launch(member), secondApp.launch(coach)]);
  await app.openTab('Community');
  await app.pressButton(/^Live Q&A/);
  const joinButton = app.page.getByRole('button', { name: 'Join' });
  await expect(joinButton).toBeDisabled();

  await secondApp.navigate('Admin');
  await secondApp.pressButton(/^Live sessions/);
  await secondApp.pressButton('Schedule a session');
  await secondApp.page.getByLabel('Stream link').fill(STREAM_URL);
  await secondApp.page.getByLabel('Topic (optional)').fill('Kind to knees');
  await secondApp.pressButton('Schedule');
  await expect(app.getText('Kind to knees')).toBeVisible();

  await app.pressButton('Ask a question');
  await app.page.getByLabel('Your question').fill('Are squats safe?');
  await app.pressButton('Send question');
  await secondApp.pressButton(/Kind to knees.*1 question/);
  await secondApp.pressButton('Start session');
  await secondApp.pressButton('Go live');
  await expect(joinButton).toBeEnabled();

  await secondApp.pressButton('Answer');
  await secondApp.page.getByLabel('Written answer (optional)').fill('Yes, against a wall.');
  await secondApp.pressButton('Send answer');
  await expect(app.getText('Yes, against a wall.')).toBeVisible();

  await secondApp.pressButton('End session');
  await secondApp.pressButton('End now');
  await expect(joinButton).toBeDisabled();
});
