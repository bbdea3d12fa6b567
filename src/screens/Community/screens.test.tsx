import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { weightRecords } from '@/sync/areas/trackers';
import { walkRecords } from '@/sync/areas/walks';
import { buildProfile } from '@test/factories/account';
import {
  AUTHOR,
  buildPage,
  buildPost,
  buildQuestion,
  createCommunityPhone,
  listRequestBodies,
} from '@test/factories/community';
import { buildWalk } from '@test/factories/walks';
import { FakeError } from '@test/FakeServer';
import { FakeSocket } from '@test/FakeSocket';
import { renderScreen } from '@test/renderScreen';

import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ComposeScreen } from './ComposeScreen';
import { GuidelinesScreen } from './GuidelinesScreen';
import { useCommunityEffects } from './hooks/useCommunityEffects';
import { LiveSessionScreen } from './LiveSessionScreen';
import { MemberProfileScreen } from './MemberProfileScreen';
import { PostScreen } from './PostScreen';

const pressButton = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const typeText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

describe('Compose', () => {
  it('keeps text over the limit and disables Post', async () => {
    await renderScreen(ComposeScreen);

    await typeText('Your post', '💪'.repeat(1001));

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('💪'.repeat(1001));
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  it('attaches a suggested achievement with one tap', async () => {
    const phone = createCommunityPhone();
    await (await phone.signIn()).records.save(walkRecords, buildWalk(undefined, { distanceM: 2410 }));
    await renderScreen(ComposeScreen, { phone });

    fireEvent.press(await screen.findByText('2.41 km'));

    expect(await screen.findByRole('button', { name: 'Remove achievement' })).toBeOnTheScreen();
  });

  it('attaches the record that a summary screen names, and sends only its reference', async () => {
    const phone = createCommunityPhone({
      'PATCH /me/profile': ({ body }: { body: object }) => buildProfile(body),
      'POST /posts': buildPost(),
    });
    const { records, outbox } = await phone.signIn();
    await records.save(weightRecords, {
      id: 'first',
      at: '2027-01-04T08:00:00.000Z',
      date: '2027-01-04',
      weightKg: 70,
    });
    await records.save(weightRecords, {
      id: 'latest',
      at: '2027-01-11T08:00:00.000Z',
      date: '2027-01-11',
      weightKg: 68.5,
    });
    const attachment = { type: 'weight', refId: 'latest' };
    await renderScreen(ComposeScreen, { phone, params: { attachment } });
    expect(await screen.findByText('Down 1.5 kg')).toBeOnTheScreen();

    await pressButton('Post');
    await pressButton('Agree and post');
    await act(() => outbox.flush());

    expect(listRequestBodies(phone, 'POST', /^\/posts$/)).toEqual([
      { id: expect.any(String), text: '', attachment },
    ]);
  });
});

it('keeps a failed comment, and retries it under the same id', async () => {
  const phone = createCommunityPhone({
    'GET /posts/post': buildPost(),
    'GET /posts/post/comments': buildPage(),
    'POST /posts/post/comments': new FakeError(503, 'service_unavailable'),
  });
  await renderScreen(PostScreen, { phone, params: { postId: 'post' } });
  await typeText('Add a comment', 'Well done');

  await pressButton('Send comment');
  await screen.findByRole('alert');
  await pressButton('Send comment');

  const [first, second] = listRequestBodies(phone, 'POST', /comments$/);
  expect(second).toEqual(first);
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Well done');
});

it('follows a member from her profile', async () => {
  let isFollowed = false;
  const counts = { postCount: 1, followerCount: 0, followingCount: 0 };
  const phone = createCommunityPhone({
    'GET /members/author': () => ({ ...AUTHOR, ...counts, joinedAt: '2026-11-12T12:00:00Z', isFollowed }),
    'PUT /me/follows/author': () => (isFollowed = true),
  });
  await renderScreen(MemberProfileScreen, { phone, params: { memberId: AUTHOR.id } });

  await pressButton('Follow');

  expect(await screen.findByRole('button', { name: 'Following. Unfollow' })).toBeOnTheScreen();
});

it('unblocks a member', async () => {
  const blocked = [AUTHOR];
  const phone = createCommunityPhone({
    'GET /me/blocks': () => buildPage(...blocked),
    'DELETE /me/blocks/author': () => blocked.pop(),
  });
  await renderScreen(BlockedMembersScreen, { phone });

  await pressButton('Unblock: Sample member A');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it('shows the guidelines', async () => {
  await renderScreen(GuidelinesScreen);

  expect(screen.getByText('Be kind')).toBeOnTheScreen();
});

describe('Live Q&A', () => {
  it('says that a question left in an ended session was not answered', async () => {
    const phone = createCommunityPhone({
      'GET /me/questions': buildPage(buildQuestion({ sessionState: 'ended' })),
    });

    await renderScreen(LiveSessionScreen, { phone });

    expect(await screen.findByText('Not answered')).toBeOnTheScreen();
  });

  async function turnOnReminder() {
    const phone = createCommunityPhone({ 'GET /me/questions': buildPage() });
    const push = {
      register: async () => true,
      schedule: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
    };
    Object.assign(phone.services.push, push);
    function ScreenWithEffects() {
      useCommunityEffects();
      return <LiveSessionScreen />;
    }
    const { unmount } = await renderScreen(ScreenWithEffects, { phone });
    await act(async () => fireEvent.press(screen.getByRole('switch')));
    return { phone, push, unmount };
  }

  it('schedules the reminder 15 minutes ahead', async () => {
    const { push } = await turnOnReminder();

    expect(push.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ at: new Date(2027, 0, 13, 18, 45) }),
    );
  });

  it('keeps the reminder when Android destroys the activity', async () => {
    const { push, unmount } = await turnOnReminder();

    unmount();

    expect(push.cancel).not.toHaveBeenCalled();
  });

  it('cancels the reminder when she turns it off', async () => {
    const { push } = await turnOnReminder();

    await act(async () => fireEvent.press(screen.getByRole('switch')));

    expect(push.cancel).toHaveBeenCalledWith(['live-session']);
  });

  it('cancels the reminder with the session', async () => {
    const { phone, push } = await turnOnReminder();
    phone.server.respond('GET /live-sessions/next', { session: null });

    await act(async () => FakeSocket.latest.receive({ type: 'session.updated', sessionId: 'session' }));

    await waitFor(() => expect(push.cancel).toHaveBeenCalledWith(['live-session']));
  });

  it('disables Join while the session is only scheduled', async () => {
    await renderScreen(LiveSessionScreen, {
      phone: createCommunityPhone({ 'GET /me/questions': buildPage() }),
    });

    expect(await screen.findByRole('button', { name: 'Join' })).toBeDisabled();
  });
});
