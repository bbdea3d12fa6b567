import '@test/FakeSocket';

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  AUTHOR,
  buildLiveSession,
  buildPage,
  buildPost,
  buildQuestion,
  createCommunityPhone,
  listRequestBodies,
} from '@test/factories/community';
import { renderScreen } from '@test/renderScreen';
import { setTimeZone } from '@test/timeZone';

import { AdminLiveSessionEditorScreen } from './AdminLiveSessionEditorScreen';
import { AdminLiveSessionScreen } from './AdminLiveSessionScreen';
import { AdminLiveSessionsScreen } from './AdminLiveSessionsScreen';
import { AdminModerationScreen } from './AdminModerationScreen';

const pressButton = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('lists upcoming sessions with their question counts', async () => {
  const phone = createCommunityPhone({
    'GET /admin/live-sessions': buildPage(buildLiveSession({ questionCount: 3 })),
  });

  await renderScreen(AdminLiveSessionsScreen, { phone });

  expect(await screen.findByText('3 questions')).toBeOnTheScreen();
});

it('repeats a session at the same local time across a daylight-saving change', async () => {
  setTimeZone('Europe/London');
  const phone = createCommunityPhone();
  phone.now = new Date('2027-03-23T09:00:00Z');
  await renderScreen(AdminLiveSessionEditorScreen, { phone });
  jest.spyOn(phone.server, 'handleSync').mockReturnValue(null);

  fireEvent.changeText(screen.getByLabelText('Stream link'), 'stream.example/live');
  fireEvent.press(screen.getByRole('switch'));
  await pressButton('Schedule');

  expect(listRequestBodies(phone, 'PUT', /live-sessions/)).toMatchObject([
    { startsAt: '2027-03-24T19:00:00.000Z', streamUrl: 'https://stream.example/live' },
    { startsAt: '2027-03-31T18:00:00.000Z' },
  ]);
});

it('opens the upcoming sessions after scheduling one', async () => {
  const phone = createCommunityPhone();
  const { navigationActions } = await renderScreen(AdminLiveSessionEditorScreen, { phone });
  jest.spyOn(phone.server, 'handleSync').mockReturnValue(null);
  fireEvent.changeText(screen.getByLabelText('Stream link'), 'stream.example/live');

  await pressButton('Schedule');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'AdminLiveSessions', params: { period: 'upcoming' } } },
  ]);
});

it('says what is wrong with a stream link', async () => {
  await renderScreen(AdminLiveSessionEditorScreen, { phone: createCommunityPhone() });
  fireEvent.changeText(screen.getByLabelText('Stream link'), 'http://stream.example/live');

  await pressButton('Schedule');

  expect(screen.getByText('Enter a secure link, starting with https://')).toBeOnTheScreen();
});

it('dismisses a question', async () => {
  const phone = createCommunityPhone({
    'GET /admin/live-sessions/session': buildLiveSession(),
    'GET /admin/live-sessions/session/questions': buildPage(buildQuestion()),
    'PUT /admin/questions/question': null,
  });
  await renderScreen(AdminLiveSessionScreen, { phone, params: { sessionId: 'session' } });

  await pressButton('Dismiss');

  expect(listRequestBodies(phone, 'PUT', /questions/)).toEqual([{ state: 'dismissed' }]);
});

it('removes a reported comment only after confirmation', async () => {
  const item = {
    ...buildPost(),
    type: 'comment',
    id: 'comment',
    author: AUTHOR,
    reasons: [{ reason: 'spam', count: 2 }],
  };
  const phone = createCommunityPhone({
    'GET /admin/moderation': buildPage(item),
    'POST /admin/comments/comment/moderation': null,
  });
  await renderScreen(AdminModerationScreen, { phone });

  await pressButton('Remove');
  expect(listRequestBodies(phone, 'POST', /moderation/)).toEqual([]);
  await pressButton('Remove for good');

  expect(listRequestBodies(phone, 'POST', /moderation/)).toEqual([{ action: 'remove' }]);
});
