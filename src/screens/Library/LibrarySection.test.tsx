import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '@test/factories/account';
import { buildTenMinuteVideo } from '@test/factories/plan';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { LibrarySection } from './LibrarySection';

const video = buildTenMinuteVideo();

function createPhone() {
  const phone = new TestPhone();
  phone.server.respond('GET /videos', { items: [video], nextCursor: null });
  return phone;
}

const getLastListParams = ({ server }: TestPhone) =>
  server.requests.filter(({ path }) => path === '/videos').at(-1)?.params;

it('starts with her low-impact preference as a filter', async () => {
  const phone = createPhone();
  phone.server.respond('GET /me/profile', buildProfile({ lowImpact: true }));

  await renderScreen(LibrarySection, { phone });

  expect(await screen.findByText('Core Basics')).toBeOnTheScreen();
  expect(getLastListParams(phone)).toMatchObject({ lowImpact: true });
});

it('combines a category with the filters of the sheet', async () => {
  const { phone } = await renderScreen(LibrarySection, { phone: createPhone() });

  fireEvent.press(await screen.findByText('HIIT'));
  fireEvent.press(screen.getByLabelText('Filters'));
  fireEvent.press(screen.getByText('11–20 min'));

  await waitFor(() =>
    expect(getLastListParams(phone)).toMatchObject({
      category: 'hiit',
      minDurationSec: 601,
      maxDurationSec: 1200,
    }),
  );
});

it('removes a filter with one tap', async () => {
  const phone = createPhone();
  phone.server.respond('GET /me/profile', buildProfile({ lowImpact: true }));
  await renderScreen(LibrarySection, { phone });

  fireEvent.press(await screen.findByLabelText('Remove the filter Low impact'));

  await waitFor(() => expect(getLastListParams(phone)?.lowImpact).toBeUndefined());
});

it('marks a locked video as Premium', async () => {
  const phone = createPhone();
  phone.server.respond('GET /videos', { items: [{ ...video, isLocked: true }], nextCursor: null });

  await renderScreen(LibrarySection, { phone });

  expect(await screen.findByLabelText('Premium')).toBeOnTheScreen();
});

it('requests a failing next page once, and then waits for Retry', async () => {
  const phone = createPhone();
  const countNextPageRequests = () =>
    phone.server.requests.filter(({ params }) => params.cursor === 'next').length;
  phone.server.respond('GET /videos', ({ params }) => {
    if (!params.cursor) return { items: [video], nextCursor: 'next' };
    // A later request succeeds, so that a list that retries by itself ends the test instead of looping.
    return countNextPageRequests() === 1
      ? new FakeError(503, 'unavailable')
      : { items: [], nextCursor: null };
  });
  await renderScreen(LibrarySection, { phone });

  await screen.findByRole('button', { name: 'Retry' });
  await act(() => phone.member.outbox.flush());

  expect(countNextPageRequests()).toBe(1);
});
