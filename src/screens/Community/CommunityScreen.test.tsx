import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SocketEvent } from '@/api/generated';
import { postJob } from '@/sync/areas/community';
import { queueProfileChange } from '@/sync/areas/profile';
import { buildProfile } from '@test/factories/account';
import {
  AUTHOR,
  buildLiveSession,
  buildPage,
  buildPost,
  createCommunityPhone,
} from '@test/factories/community';
import { FakeError } from '@test/FakeServer';
import { FakeSocket } from '@test/FakeSocket';
import { renderScreen } from '@test/renderScreen';

import { CommunityScreen } from './CommunityScreen';

async function renderFeed(responses = {}) {
  const view = await renderScreen(CommunityScreen, { phone: createCommunityPhone(responses) });
  await screen.findByText('Day one done');
  return view;
}

const receiveEvent = (event: SocketEvent) => act(async () => FakeSocket.latest.receive(event));

it('shows a like at once and takes it back when the server refuses it', async () => {
  let respond = (_error: FakeError) => {};
  await renderFeed({ 'PUT /posts/post/like': () => new Promise((resolve) => (respond = resolve)) });

  await act(async () => fireEvent.press(screen.getByLabelText('Like, 2 likes')));
  expect(screen.getByLabelText('Like, 3 likes')).toBeChecked();
  await act(async () => respond(new FakeError(403, 'account_suspended')));

  expect(await screen.findByLabelText('Like, 2 likes')).not.toBeChecked();
  expect(screen.getByText(/^Your account is suspended/)).toBeOnTheScreen();
});

it('holds a new post behind the pill until she taps it', async () => {
  const { phone } = await renderFeed();
  phone.server.respond('GET /posts', buildPage(buildPost({ id: 'new', text: 'Day two done' }), buildPost()));

  await receiveEvent({ type: 'post.new', postId: 'new', authorId: AUTHOR.id, isAuthorFollowed: false });
  expect(screen.queryByText('Day two done')).toBeNull();
  fireEvent.press(screen.getByText('1 new post'));

  expect(await screen.findByText('Day two done')).toBeOnTheScreen();
  expect(screen.queryByText('1 new post')).toBeNull();
});

it('removes a hidden post', async () => {
  await renderFeed();

  await receiveEvent({ type: 'post.hidden', postId: 'post', authorId: AUTHOR.id });

  expect(screen.queryByText('Day one done')).toBeNull();
});

it('refetches the feed and the session when the socket reconnects', async () => {
  const { phone } = await renderFeed();
  phone.server.respond('GET /posts', buildPage(buildPost({ id: 'missed', text: 'Missed post' })));
  phone.server.respond('GET /live-sessions/next', {
    session: buildLiveSession({ state: 'live', streamUrl: 'https://stream.example' }),
  });

  await receiveEvent({ type: 'ready' });

  expect(await screen.findByText('Missed post')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled());
});

it('treats a cached session that has expired as not scheduled', async () => {
  const session = buildLiveSession({ expiresAt: new Date(2027, 0, 10).toISOString() });

  await renderFeed({ 'GET /live-sessions/next': { session } });

  expect(await screen.findByText('Nothing scheduled yet')).toBeOnTheScreen();
});

it('keeps a post that passes the daily limit, and says why it was not posted', async () => {
  const { member } = await renderFeed({ 'POST /posts': new FakeError(429, 'post_limit_reached') });

  await act(async () => {
    await member.jobs.enqueue(postJob, 'eleventh', {
      id: 'eleventh',
      text: 'One more',
      photo: null,
      attachment: null,
    });
    await member.outbox.flush();
  });

  expect(screen.getByText(/limit of 10 posts/)).toBeOnTheScreen();
  expect(screen.getByText('One more')).toBeOnTheScreen();
});

it('shows her new name on her posts after she changes it in Settings', async () => {
  const { phone, member } = await renderFeed({
    'PATCH /me/profile': buildProfile({ displayName: 'Renamed' }),
  });
  phone.server.respond('GET /posts', buildPage(buildPost({ author: { ...AUTHOR, displayName: 'Renamed' } })));

  await queueProfileChange(member, { displayName: 'Renamed' });
  await member.outbox.flush();

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});
