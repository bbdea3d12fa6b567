import type { RecipeSummary } from '@/api/generated';

import type { Account } from './accounts';
import type { Preview } from './Preview';

const PHOTO_PATH = 'server/src/bluebell/content/recipes/covers/apple_pie_porridge.webp';

export async function findRecipe({ api }: Account, query: string): Promise<RecipeSummary> {
  return (await api.get('/recipes', { params: { query } })).data.items[0];
}

export async function searchRecipes({ page }: Preview, query: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search by dish or ingredient' }).fill(query);
}

export async function fillField({ page }: Preview, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function chooseRecipePhoto(app: Preview): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add a photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await app.getText('Change photo').waitFor();
}
