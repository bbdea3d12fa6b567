import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, createCommunityPhone } from '@test/factories/community';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';

import { AdminScreen } from './AdminScreen';

async function renderAdmin(responses: Record<string, object> = {}) {
  const phone = createCommunityPhone({ 'GET /admin/moderation': buildPage(), ...responses });
  return renderScreen(AdminScreen, { phone });
}

it('opens the next live session', async () => {
  const { navigationActions } = await renderAdmin();

  fireEvent.press(await screen.findByText('Open session'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'AdminLiveSession', params: { sessionId: 'session' } } },
  ]);
});

it('offers to schedule a session when there is none', async () => {
  const { navigationActions } = await renderAdmin({ 'GET /live-sessions/next': { session: null } });

  fireEvent.press(await screen.findByText('Schedule a session'));

  expect(navigationActions).toMatchObject([{ payload: { name: 'AdminLiveSessionEditor' } }]);
});

it.each([
  [null, '2 to review'],
  ['next-page', '2+ to review'],
])('counts the reported items when nextCursor is %p', async (nextCursor, expectedText) => {
  await renderAdmin({ 'GET /admin/moderation': { items: [{ id: 'a' }, { id: 'b' }], nextCursor } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens a tool when the next session cannot be loaded', async () => {
  const { navigationActions } = await renderAdmin({
    'GET /live-sessions/next': new FakeError(503, 'service_unavailable'),
  });

  fireEvent.press(screen.getByText('Videos'));

  expect(navigationActions).toMatchObject([{ payload: { name: 'AdminVideos' } }]);
});
