import { fireEvent, screen } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { buildRecipe, HONEY } from '@test/factories/recipes';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { AdminRecipesScreen } from './AdminRecipesScreen';
import { RecipeEditorScreen } from './RecipeEditorScreen';

function createPhone() {
  const phone = new TestPhone();
  phone.server.respond('GET /admin/recipes', {
    items: [buildRecipe({ isPublished: false })],
    nextCursor: null,
  });
  phone.server.respond('GET /recipes/porridge', buildRecipe());
  phone.server.respond('POST /admin/recipe-nutrition', buildRecipe());
  phone.server.respond('GET /foods', { items: [HONEY], nextCursor: null });
  return phone;
}

async function editPorridge(phone = createPhone()) {
  await renderScreen(RecipeEditorScreen, { phone, params: { recipeId: 'porridge' } });
  await screen.findByText('Per serving');
}

it('marks drafts in the list', async () => {
  await renderScreen(AdminRecipesScreen, { phone: createPhone() });

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

it('names every missing detail of a new recipe', async () => {
  await renderScreen(RecipeEditorScreen, { phone: createPhone() });

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(screen.getByText('Save and publish'));

  expect(await screen.findByText('Give the recipe a title.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least one step.')).toBeOnTheScreen();
  expect(screen.getByText('Add a photo before you publish.')).toBeOnTheScreen();
});

it('repeats a single error beside the save button', async () => {
  const phone = createPhone();
  phone.server.respond('GET /recipes/porridge', buildRecipe({ imageUrl: null }));
  await editPorridge(phone);

  fireEvent.press(screen.getByText('Save and publish'));

  expect(await screen.findAllByText('Add a photo before you publish.')).toHaveLength(2);
});

it('weighs a new ingredient from its measure', async () => {
  await editPorridge();
  fireEvent.press(screen.getByText('Add ingredient'));
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'honey');
  fireEvent.press(await screen.findByText('Honey'));

  fireEvent.changeText(screen.getByLabelText('Amount'), '1 1/2');
  fireEvent.press(screen.getByText('tsp'));

  expect(await screen.findByDisplayValue('10.5')).toBeOnTheScreen();
});

it('keeps a weight that she typed when the amount changes', async () => {
  await editPorridge();
  fireEvent.press(screen.getByText('Rolled oats'));

  fireEvent.changeText(screen.getByLabelText('Weight'), '85');
  fireEvent.changeText(screen.getByLabelText('Amount'), '2');
  fireEvent.press(screen.getByText('Done'));

  expect(await screen.findByText('2 cups · 85 g')).toBeOnTheScreen();
  await screen.findByText('Per serving');
});

it('keeps her edits when saving fails', async () => {
  const phone = createPhone();
  phone.server.respond('PUT /admin/recipes/porridge', new FakeError(503, 'unavailable'));
  await editPorridge(phone);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Winter porridge');
  fireEvent.press(screen.getByText('Save and publish'));

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Winter porridge')).toBeOnTheScreen();
});

it('starts from the server copy, not a cached one', async () => {
  const phone = createPhone();
  const member = await phone.signIn();
  await member.store.dispatch(api.endpoints.getRecipe.initiate({ recipeId: 'porridge' }));
  phone.server.respond('GET /recipes/porridge', buildRecipe({ title: 'Edited elsewhere' }));

  await editPorridge(phone);

  expect(screen.getByDisplayValue('Edited elsewhere')).toBeOnTheScreen();
});
