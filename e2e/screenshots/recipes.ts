import { createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { chooseRecipePhoto, fillField, findRecipe, searchRecipes } from '../support/recipes';

test('recipes', async ({ app, page }) => {
  await app.launch(await createAccount());
  await app.navigate('Recipes');
  await page.getByTestId('recipe-card').first().waitFor();
  await captureScreen(app, 'recipes-list');

  await app.pressButton('Filters');
  for (const name of ['Vegetarian', '30 min or less', 'Fits today']) {
    await page.getByRole('dialog').getByRole('checkbox', { name }).last().click();
  }
  await captureScreen(app, 'recipes-filters');
  await app.pressButton('Show recipes');
  await captureScreen(app, 'recipes-filtered');

  await searchRecipes(app, 'steak');
  await app.getText('No recipes found').waitFor();
  await captureScreen(app, 'recipes-no-matches');
  await app.pressButton('Show all recipes');
  await app.pressButton('Show favourites');
  await app.getText('No favourites yet').waitFor();
  await captureScreen(app, 'recipes-no-favourites');
});

test('recipe', async ({ app, page }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.navigate('Recipe', { recipeId: (await findRecipe(account, 'lemon salmon')).id });
  await app.pressButton('Add to favourites');
  await captureScreen(app, 'recipes-detail');

  await app.pressButton('Increase Servings');
  await page.getByRole('checkbox', { name: /^New potatoes/ }).click();
  await page.getByRole('checkbox', { name: /Heat the oven/ }).click();
  await app.getText('Servings').evaluate((label) => label.scrollIntoView());
  await captureScreen(app, 'recipes-cooking');
  await app.pressButton('Add to log');
  await captureScreen(app, 'recipes-log');
  await app.pressButton('Close');

  await app.setOnline(false);
  await app.navigate('Recipes');
  await captureScreen(app, 'recipes-offline');
  await app.setOnline(true);
  await app.navigate('Recipe', { recipeId: crypto.randomUUID() });
  await app.getText('This recipe is no longer available').waitFor();
  await captureScreen(app, 'recipes-unavailable');
});

test('admin recipes', async ({ app, page }) => {
  await app.launch(await createAccount('coach'));
  await app.navigate('AdminRecipes');
  await page.getByRole('button', { name: /kcal/ }).first().waitFor();
  await captureScreen(app, 'recipes-admin-list');

  await searchRecipes(app, 'shakshuka');
  await app.pressButton(/Shakshuka/);
  await page.getByTestId('recipe-nutrition').waitFor();
  await captureScreen(app, 'recipes-admin-editor');
  await page.getByTestId('recipe-nutrition').evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await captureScreen(app, 'recipes-admin-nutrition');
  await app.pressButton('Back');

  await app.pressButton('New recipe');
  await app.pressButton('Save as draft');
  await captureScreen(app, 'recipes-admin-errors');
  await chooseRecipePhoto(app);
  await app.pressButton('Add ingredient');
  await page.getByRole('searchbox', { name: 'Search foods' }).fill('oats');
  await page.getByRole('button', { name: /^Oats \d+ kcal/ }).waitFor();
  await captureScreen(app, 'recipes-admin-food-search');
  await app.pressButton(/^Oats \d+ kcal/);
  await fillField(app, 'Amount', '1 1/2');
  await captureScreen(app, 'recipes-admin-ingredient');
});
