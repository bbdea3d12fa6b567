import '@test/FakeSocket';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { MEMBER_ID } from '@test/factories/account';
import {
  AUTHOR,
  buildPage,
  buildPost,
  createCommunityPhone,
  listRequestBodies,
} from '@test/factories/community';
import { renderScreen } from '@test/renderScreen';

import { PostScreen } from '../PostScreen';

const SELF = { ...AUTHOR, id: MEMBER_ID, displayName: 'Test Member' };

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function renderPost(postAuthor: typeof AUTHOR, commentAuthor: typeof AUTHOR) {
  const { createdAt } = buildPost();
  const phone = createCommunityPhone({
    'GET /posts/post': buildPost({ author: postAuthor }),
    'GET /posts/post/comments': buildPage({
      id: 'comment',
      author: commentAuthor,
      text: 'Well done',
      hidden: false,
      createdAt,
    }),
    'DELETE /posts/post': null,
    'DELETE /comments/comment': null,
    'POST /comments/comment/reports': null,
    'PUT /me/blocks/author': null,
  });
  await renderScreen(PostScreen, { phone, params: { postId: 'post' } });
  return phone;
}

it('deletes her own post', async () => {
  const phone = await renderPost(SELF, AUTHOR);
  await pressButton('Options for Test Member');

  await pressButton('Delete post');
  await pressButton('Delete');

  expect(listRequestBodies(phone, 'DELETE', /^\/posts\/post$/)).toHaveLength(1);
});

it('deletes her own comment', async () => {
  const phone = await renderPost(AUTHOR, SELF);
  await pressButton('Options for Test Member');

  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(listRequestBodies(phone, 'DELETE', /^\/comments\/comment$/)).toHaveLength(1);
});

it("reports another member's comment with the chosen reason", async () => {
  const phone = await renderPost(SELF, AUTHOR);
  await pressButton('Options for Sample member A');
  await pressButton('Report comment');

  fireEvent.press(await screen.findByText('Spam or selling'));
  await pressButton('Send report');

  expect(listRequestBodies(phone, 'POST', /^\/comments\/comment\/reports$/)).toEqual([{ reason: 'spam' }]);
});

it("blocks a comment's author", async () => {
  const phone = await renderPost(SELF, AUTHOR);
  await pressButton('Options for Sample member A');

  await pressButton('Block Sample member A');
  await pressButton('Block');

  expect(listRequestBodies(phone, 'PUT', /^\/me\/blocks\/author$/)).toHaveLength(1);
});
