import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildTenMinuteVideo } from '@test/factories/plan';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { LibrarySection } from './LibrarySection';

const FAVOURITE_PATH = '/videos/video-1/favourite';
const video = buildTenMinuteVideo();

const findHeart = () => screen.findByLabelText('Favourite Core Basics');
const listFavouriteMethods = ({ server }: TestPhone) =>
  server.requests.filter(({ path }) => path === FAVOURITE_PATH).map(({ method }) => method);

async function addFavouriteOffline() {
  const phone = new TestPhone();
  phone.server.respond('GET /videos', { items: [video], nextCursor: null });
  phone.server.respond(`PUT ${FAVOURITE_PATH}`, null);
  phone.server.respond(`DELETE ${FAVOURITE_PATH}`, null);
  const view = await renderScreen(LibrarySection, { phone });
  const heart = await findHeart();
  await act(() => phone.setOnline(false));
  await userEvent.press(heart);
  return view;
}

async function reconnect(phone: TestPhone) {
  await act(() => phone.setOnline(true));
  await act(() => phone.member.outbox.flush());
}

it('keeps a favourite that was added offline across a restart', async () => {
  const { phone, unmount } = await addFavouriteOffline();
  unmount();
  await phone.restart();

  await renderScreen(LibrarySection, { phone });

  expect(await findHeart()).toBeChecked();
});

it('lists a favourite that was added offline under Favourites', async () => {
  await addFavouriteOffline();

  await userEvent.press(screen.getByText('Favourites'));

  expect(await findHeart()).toBeChecked();
});

it('sends only the last of several offline changes', async () => {
  const { phone } = await addFavouriteOffline();
  await userEvent.press(await findHeart());

  await reconnect(phone);

  expect(listFavouriteMethods(phone)).toEqual(['DELETE']);
});

it('keeps the favourite when an older list response arrives after it was stored', async () => {
  const { phone } = await addFavouriteOffline();
  let sendList = (): void => undefined;
  phone.server.respond(
    'GET /videos',
    () => new Promise((resolve) => (sendList = () => resolve({ items: [video], nextCursor: null }))),
  );
  await act(() => phone.setOnline(true));
  await waitFor(() => expect(listFavouriteMethods(phone)).toEqual(['PUT']));

  await act(async () => sendList());
  await act(() => phone.member.outbox.flush());

  expect(await findHeart()).toBeChecked();
});

it('clears a favourite that the server refuses', async () => {
  const { phone } = await addFavouriteOffline();
  phone.server.respond(`PUT ${FAVOURITE_PATH}`, new FakeError(404, 'not_found'));

  await reconnect(phone);

  expect(await findHeart()).not.toBeChecked();
});
