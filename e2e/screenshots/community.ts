import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { createAuthor, createPost, PHOTO_PATH, reportPost, STREAM_URL, syncWalk } from '../support/community';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Test Member With A Double-Barrelled Name';

test('feed, post and profile', async ({ app }) => {
  await app.launch(await createAccount());
  await app.openTab('Community');
  await expect(app.getText(/^Live Q&A/)).toBeVisible();
  const card = app.page
    .getByTestId(/^post-/)
    .filter({ hasText: 'wall sit' })
    .filter({ visible: true });
  await expect(card).toBeAttached();
  await captureScreen(app, 'community-feed');
  await createPost(await createAuthor('Member C'), 'Day 12 done before the school run.');
  await expect(app.getText(/new posts?$/)).toBeVisible();
  await captureScreen(app, 'community-new-posts');
  await app.page.getByRole('radio', { name: 'Following' }).click();
  await expect(app.getText('Nothing from people you follow')).toBeVisible();
  await captureScreen(app, 'community-following-empty');
  await app.page.getByRole('radio', { name: 'Everyone' }).click();

  await card.getByRole('button', { name: '2 comments' }).click();
  await expect(app.getText('Brilliant work.')).toBeVisible();
  await captureScreen(app, 'community-post');
  await app.pressButton('Options for Sample member A');
  await captureScreen(app, 'community-menu');
  await app.pressButton('Report post');
  await app.page.getByRole('radio', { name: 'Spam or selling' }).click();
  await captureScreen(app, 'community-report');
  await app.pressButton('Close');

  await app.pressButton(/^Sample member A/);
  await expect(app.page.getByRole('button', { name: 'Follow', exact: true })).toBeVisible();
  await captureScreen(app, 'community-profile');
  await app.pressButton('Block Sample member A');
  await captureScreen(app, 'community-block');
  await app.pressButton('Block');
  await expect(app.getText("This post isn't available")).toBeVisible();
  await captureScreen(app, 'community-post-gone');
  await app.navigate('BlockedMembers');
  await expect(app.getText('Unblock')).toBeVisible();
  await captureScreen(app, 'community-blocked');
  await app.navigate('Guidelines');
  await captureScreen(app, 'community-guidelines');
});

test('a long name and a long post', async ({ app }) => {
  const author = await createAuthor(LONG_NAME);
  const postId = await createPost(author, 'Thirty days done, and the stairs no longer bother me. '.repeat(9));
  await author.api.post(`/posts/${postId}/comments`, { id: randomUUID(), text: 'Thank you all. '.repeat(9) });
  await app.launch(await createAccount());
  await app.navigate('MemberProfile', { memberId: author.id });
  await expect(app.getText('Follow')).toBeVisible();
  await captureScreen(app, 'community-profile-long');
  await app.navigate('Post', { postId });
  await app.getText(/^Thank you all/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'community-post-long');
  await author.api.delete(`/posts/${postId}`);
});

test('compose and the outbox', async ({ app }) => {
  const account = await createAccount();
  await syncWalk(account);
  await app.launch(account);
  await app.openTab('Community');
  await expect(app.page.getByTestId(/^post-/).first()).toBeVisible();
  await app.pressButton('New post');
  await captureScreen(app, 'community-compose-empty');
  await app.page
    .getByLabel('Your post', { exact: true })
    .fill('A frosty loop of the park, then a proper breakfast.');
  await app.pressButton('Achievement');
  await captureScreen(app, 'community-achievements');
  await app.page
    .getByRole('button', { name: /^2\.41 km/ })
    .last()
    .click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(app.page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await captureScreen(app, 'community-compose');
  await app.setOnline(false);
  await app.pressButton('Post');
  await captureScreen(app, 'community-accept-guidelines');
  await app.pressButton('Agree and post');
  await expect(app.getText(/^Saved on this phone/)).toBeVisible();
  await captureScreen(app, 'community-queued');
});

test('live Q&A', async ({ app, secondApp }) => {
  const [member, coach] = await Promise.all([createAuthor('Test Member'), createAccount('coach')]);
  const { id: sessionId } = (await member.api.get('/live-sessions/next')).data.session;
  const questionId = randomUUID();
  await member.api.post(`/live-sessions/${sessionId}/questions`, {
    id: questionId,
    text: 'How long should I rest between HIIT days?',
  });
  await coach.api.put(`/admin/questions/${questionId}`, {
    state: 'answered',
    answer: 'A day is plenty. Fill it with a walk or some mobility.',
  });
  await app.launch(member);
  await app.navigate('LiveSession');
  await app.pressButton('Ask a question');
  await app.page.getByLabel('Your question').fill('Is a wall sit safe with a sore knee?');
  await captureScreen(app, 'community-ask');
  await app.pressButton('Send question');
  await expect(app.getText('In the queue')).toBeVisible();
  await captureScreen(app, 'community-questions');

  await secondApp.launch(coach);
  await secondApp.openTab('Community');
  await expect(secondApp.getText('Open the questions')).toBeVisible();
  await captureScreen(secondApp, 'admin-feed');
  await secondApp.pressButton(/^Live Q&A/);
  await secondApp.pressButton('Schedule a session');
  await secondApp.pressButton('Schedule');
  await captureScreen(secondApp, 'admin-session-editor');
  await secondApp.page.getByLabel('Stream link').fill(STREAM_URL);
  await secondApp.page.getByLabel('Topic (optional)').fill('Training around sore knees');
  await secondApp.page.getByRole('switch', { name: /Repeat next week/ }).click();
  await secondApp.pressButton('Schedule');
  await expect(secondApp.getText('Training around sore knees')).toHaveCount(2);
  await captureScreen(secondApp, 'admin-sessions');
  await secondApp.navigate('AdminLiveSession', { sessionId });
  await expect(secondApp.getText('Is it all right to train on a fasting day?')).toBeVisible();
  await captureScreen(secondApp, 'admin-session');
  await secondApp.pressButton('Start session');
  await secondApp.pressButton('Go live');
  await expect(app.getText('Live now')).toBeVisible();
  await captureScreen(app, 'community-live');
  await app.pressButton('Back');
  await app.openTab('Community');
  await expect(app.getText('Join')).toBeVisible();
  await captureScreen(app, 'community-feed-live');
  await captureScreen(secondApp, 'admin-session-live');
  await secondApp.page.getByRole('button', { name: 'Answer', exact: true }).first().click();
  await captureScreen(secondApp, 'admin-answer');
  await coach.api.post(`/admin/live-sessions/${sessionId}/end`);
});

test('moderation', async ({ app }) => {
  const postId = await createPost(
    await createAuthor('Member B'),
    'Lose 10 kg in a week with my detox tea. Message me!',
  );
  await reportPost(postId, ['spam', 'spam', 'harmful_advice']);
  await app.launch(await createAccount('coach'));
  await app.navigate('AdminModeration');
  await expect(app.getText('2 reports')).toBeVisible();
  await captureScreen(app, 'admin-moderation');
  await app.pressButton('Options for Member B');
  await app.pressButton('Suspend member');
  await app.pressButton('Suspend');
  await app.pressButton('Remove');
  await app.pressButton('Remove for good');
  await expect(app.getText('Nothing to review')).toBeVisible();
  await captureScreen(app, 'admin-moderation-empty');
  await app.page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(app.getText('Lift suspension')).toBeVisible();
  await captureScreen(app, 'admin-suspended');
});
