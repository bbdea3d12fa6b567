import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as mediaCard from '@/components/MediaCard';
import * as swipeToDelete from '@/components/SwipeToDelete';
import { foodRecords } from '@/sync/areas/food';
import { AUTHOR, buildPage, buildPost, createCommunityPhone } from '@test/factories/community';
import { buildEntry } from '@test/factories/food';
import { buildTenMinuteVideo } from '@test/factories/plan';
import { buildRecipe } from '@test/factories/recipes';
import { FakeSocket } from '@test/FakeSocket';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { CommunityScreen } from './Community/CommunityScreen';
import * as authorRow from './Community/components/AuthorRow';
import { FoodScreen } from './Food/FoodScreen';
import { LibrarySection } from './Library/LibrarySection';
import { RecipesScreen } from './Recipes/RecipesScreen';

const IDS = ['0', '1', '2', '3', '4', '5', '6', '7'];

// Each row renders one of these once, so their call counts are the rows' render counts.
const postRenders = jest.spyOn(authorRow, 'AuthorRow');
const cardRenders = jest.spyOn(mediaCard, 'MediaCard');
const entryRenders = jest.spyOn(swipeToDelete, 'SwipeToDelete');

const waitForRequest = ({ server }: TestPhone, expectedRequest: object) =>
  waitFor(() => expect(server.requests).toContainEqual(expect.objectContaining(expectedRequest)));

/** Resolves after the pending responses have been rendered. */
const flushResponses = ({ member }: TestPhone) => act(() => member.outbox.flush());

describe('the feed', () => {
  async function renderFeed() {
    const phone = createCommunityPhone({
      'GET /posts': buildPage(...IDS.map((id) => buildPost({ id, text: `Post ${id}` }))),
      'PUT /posts/0/like': { isLiked: true, likeCount: 3 },
    });
    await renderScreen(CommunityScreen, { phone });
    await screen.findByText('Post 7');
    postRenders.mockClear();
    return phone;
  }

  it('renders one post for her like', async () => {
    const phone = await renderFeed();

    fireEvent.press(screen.getAllByLabelText('Like, 2 likes')[0]!);
    await waitForRequest(phone, { path: '/posts/0/like' });
    await flushResponses(phone);

    expect(postRenders).toHaveBeenCalledTimes(1);
  });

  it('renders no post when a new one is announced', async () => {
    await renderFeed();

    FakeSocket.latest.receive({
      type: 'post.new',
      postId: '8',
      authorId: AUTHOR.id,
      isAuthorFollowed: false,
    });
    await screen.findByText('1 new post');

    expect(postRenders).toHaveBeenCalledTimes(0);
  });
});

describe.each([
  {
    name: 'the Library',
    Screen: LibrarySection,
    listPath: '/videos',
    favouritePath: '/videos/0/favourite',
    buildItem: buildTenMinuteVideo,
  },
  {
    name: 'Recipes',
    Screen: RecipesScreen,
    listPath: '/recipes',
    favouritePath: '/me/favourite-recipes/0',
    buildItem: buildRecipe,
  },
])('$name', ({ Screen, listPath, favouritePath, buildItem }) => {
  async function renderGrid() {
    const phone = new TestPhone();
    const items = IDS.map((id) => buildItem({ id, title: `Item ${id}` }));
    phone.server.respond(`GET ${listPath}`, buildPage(...items));
    phone.server.respond('GET /me/favourite-recipes', { ids: [] });
    phone.server.respond(`PUT ${favouritePath}`, () => {
      phone.server.respond('GET /me/favourite-recipes', { ids: ['0'] });
      return null;
    });
    await renderScreen(Screen, { phone });
    await screen.findByText('Item 7');
    cardRenders.mockClear();
    return phone;
  }

  it('renders one card for a favourite', async () => {
    const phone = await renderGrid();

    fireEvent.press(screen.getByLabelText('Favourite Item 0'));
    await waitForRequest(phone, { path: favouritePath });
    await flushResponses(phone);

    expect(cardRenders).toHaveBeenCalledTimes(1);
  });

  it('renders no card for a typed character', async () => {
    await renderGrid();

    await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), 'a'));

    expect(screen.getByDisplayValue('a')).toBeOnTheScreen();
    expect(cardRenders).toHaveBeenCalledTimes(0);
  });
});

describe('the diary', () => {
  it('renders only the new row: when its entry is logged, and when it is pulled back', async () => {
    const phone = new TestPhone();
    const { records } = await phone.signIn();
    await records.save(foodRecords, ...IDS.map((id) => buildEntry({ name: `Food ${id}` })));
    await renderScreen(FoodScreen, { phone });
    await screen.findByText('Food 7');
    entryRenders.mockClear();

    await records.save(foodRecords, buildEntry({ name: 'Latte' }));
    await screen.findByText('Latte');
    await flushResponses(phone);

    expect(entryRenders.mock.calls.map(([{ label }]) => label)).toEqual(['Delete Latte', 'Delete Latte']);
  });
});
