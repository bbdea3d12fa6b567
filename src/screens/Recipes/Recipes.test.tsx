import { act, fireEvent, screen } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { foodRecords } from '@/sync/areas/food';
import { buildRecipe } from '@test/factories/recipes';
import { pressLabel } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { RecipeScreen } from './RecipeScreen';
import { RecipesScreen } from './RecipesScreen';

const PORRIDGE = buildRecipe();

function createPhone() {
  const phone = new TestPhone();
  phone.server.respond('GET /recipes', {
    items: [PORRIDGE, buildRecipe({ id: 'dal', title: 'Dal' })],
    nextCursor: null,
  });
  phone.server.respond('GET /recipes/porridge', PORRIDGE);
  phone.server.respond('GET /me/favourite-recipes', { ids: [] });
  return phone;
}

async function openPorridge(params = {}) {
  const view = await renderScreen(RecipeScreen, {
    phone: createPhone(),
    params: { recipeId: 'porridge', ...params },
  });
  await screen.findByText('Rolled oats');
  return view;
}

describe('list', () => {
  it('opens a recipe for the diary day that the list was opened from', async () => {
    const { navigationActions } = await renderScreen(RecipesScreen, {
      phone: createPhone(),
      params: { date: '2027-01-09' },
    });

    fireEvent.press(await screen.findByText('Porridge'));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Recipe', params: { recipeId: 'porridge', date: '2027-01-09' } } },
    ]);
  });

  it('lists only the opened recipes when offline', async () => {
    const { phone, member } = await renderScreen(RecipesScreen, { phone: createPhone() });
    await screen.findByText('Dal');
    await act(() => member.store.dispatch(api.endpoints.getRecipe.initiate({ recipeId: 'porridge' })));

    await act(() => phone.setOnline(false));

    expect(await screen.findByText(/recipes you've opened/)).toBeOnTheScreen();
    expect(screen.getByText('Porridge')).toBeOnTheScreen();
    expect(screen.queryByText('Dal')).toBeNull();
  });
});

describe('a favourite added offline', () => {
  async function addFavouriteOffline() {
    const { phone, unmount } = await openPorridge();
    phone.server.respond('PUT /me/favourite-recipes/porridge', null);
    await act(() => phone.setOnline(false));
    await pressLabel('Add to favourites');
    await screen.findByLabelText('Remove from favourites');
    unmount();
    await phone.restart();
    return phone;
  }

  it('is listed after a restart', async () => {
    await renderScreen(RecipesScreen, {
      phone: await addFavouriteOffline(),
      params: { showsFavourites: true },
    });

    expect(await screen.findByLabelText('Favourite Porridge')).toBeChecked();
  });

  it('is sent on reconnection', async () => {
    const phone = await addFavouriteOffline();

    await phone.setOnline(true);
    await phone.member.outbox.flush();

    expect(phone.server.requests).toContainEqual(
      expect.objectContaining({ method: 'PUT', path: '/me/favourite-recipes/porridge' }),
    );
  });
});

describe('detail', () => {
  it('scales the measures and weights but not the nutrition per serving', async () => {
    await openPorridge();

    fireEvent.press(screen.getByLabelText('Increase Servings'));

    expect(screen.getByText('1½ cups')).toBeOnTheScreen();
    expect(screen.getByText('135 g')).toBeOnTheScreen();
    expect(screen.getByText('300')).toBeOnTheScreen();
  });

  it('keeps an ingredient ticked when the servings change', async () => {
    await openPorridge();
    fireEvent.press(screen.getByText('Rolled oats'));

    fireEvent.press(screen.getByLabelText('Increase Servings'));

    expect(screen.getByRole('checkbox', { name: /Rolled oats/ })).toBeChecked();
  });

  it('keeps the screen awake', async () => {
    const { phone } = await openPorridge();

    expect(phone.listCalls('keepAwake.activate')).toHaveLength(1);
  });

  it('logs the servings that she ate, not those that she cooked', async () => {
    const { member } = await openPorridge({ date: '2027-01-09', meal: 'dinner' });
    fireEvent.press(screen.getByLabelText('Increase Servings'));

    fireEvent.press(screen.getByText('Add to log'));
    fireEvent.press(screen.getByLabelText('Decrease How many'));
    fireEvent.press(screen.getByText('Add to dinner'));

    await screen.findByText('Porridge added to dinner');
    expect(await member.records.list(foodRecords)).toMatchObject([
      { source: 'recipe', recipeId: 'porridge', date: '2027-01-09', meal: 'dinner', kcal: 150, proteinG: 5 },
    ]);
  });

  it('says when a recipe has been unpublished', async () => {
    await renderScreen(RecipeScreen, { phone: createPhone(), params: { recipeId: 'withdrawn' } });

    expect(await screen.findByText('This recipe is no longer available')).toBeOnTheScreen();
  });
});
