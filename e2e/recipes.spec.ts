import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseRecipePhoto, fillField, findRecipe, searchRecipes } from './support/recipes';

test('a member searches, scales and logs a recipe, and the calorie card follows', async ({ app, page }) => {
  const account = await createAccount();
  const { kcalPerServing } = await findRecipe(account, 'shakshuka');
  const expectedKcal = Math.round(kcalPerServing * 1.5);
  await app.launch(account);
  const calorieCard = page.getByTestId('calorie-card');
  await expect(calorieCard).toHaveText(/^0of /);

  await app.openTab('Food');
  await app.pressButton('Recipes');
  await searchRecipes(app, 'shakshouka');
  await app.pressButton(/^Shakshuka with feta/);
  const eggs = page.getByRole('checkbox', { name: /^Eggs/ });
  await expect(eggs).toContainText('4 large200 g');
  await app.pressButton('Increase Servings');
  await expect(eggs).toContainText('6 large300 g');

  await app.pressButton('Add to log');
  await app.pressButton('Increase How many');
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await app.pressButton('Add to dinner');
  await expect(app.getText('Shakshuka with feta added to dinner')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.openTab('Today');

  await expect(calorieCard).toHaveText(new RegExp(`^${expectedKcal}of `));
  await expect
    .poll(async () => (await account.api.get('/sync/food')).data.items)
    .toMatchObject([{ source: 'recipe', meal: 'dinner', kcal: expectedKcal, portionCount: 1.5 }]);
});

test('"Fits today" offers only recipes within her remaining kcal', async ({ app, page }) => {
  const account = await createAccount();
  await app.launch(account);
  const { kcalTarget } = (await account.api.get('/me/profile')).data;
  const date = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const entry = { id: crypto.randomUUID(), updatedAt: new Date().toISOString(), isDeleted: false, date };
  const meal = { meal: 'lunch', source: 'manual', name: 'Buffet', proteinG: 0, carbG: 0, fatG: 0 };
  await account.api.put('/sync/food', { records: [{ ...entry, ...meal, kcal: kcalTarget - 60 }] });
  await app.restart();
  await app.navigate('Recipes');

  await page.getByRole('checkbox', { name: 'Fits today' }).click();

  await expect(app.getText('You have 60 kcal left today.')).toBeVisible();
  await expect(page.getByTestId('recipe-card').filter({ visible: true })).toHaveText([
    /^Cucumber and ginger cooler/,
  ]);
});

test('Back leads from the favourites to the full list', async ({ app, page }) => {
  await app.launch(await createAccount());
  await app.navigate('Recipes');
  await app.pressButton('Show favourites');
  await app.getText('No favourites yet').waitFor();

  await app.pressButton('Back');

  await expect(page.getByTestId('recipe-card').filter({ visible: true }).first()).toBeVisible();
});

test('an opened favourite can be found and logged after an offline restart', async ({ app, page }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.navigate('Recipes');
  await searchRecipes(app, 'minestrone');
  await app.pressButton(/^Minestrone/);
  await app.pressButton('Add to favourites');
  await app.pressButton('Back');
  await searchRecipes(app, '');
  await app.pressButton('Show favourites');
  await expect(page.getByTestId('recipe-card').filter({ visible: true })).toHaveText([/^Minestrone/]);

  // The response cache is written on an interval.
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('getRecipe(')));
  await app.setOnline(false);
  await app.restart();
  await app.navigate('Recipes');
  await searchRecipes(app, 'canellini');
  await app.pressButton(/^Minestrone/);
  await expect(page.getByRole('checkbox', { name: /Cook the onion/ })).toBeVisible();
  await app.pressButton('Add to log');
  await app.pressButton(/^Add to (breakfast|lunch|dinner|snacks)$/);

  await expect(app.getText(/^Minestrone added to/)).toBeVisible();
});

test('the coach publishes a recipe with a photo for members, then unpublishes it', async ({ app, page }) => {
  await app.launch(await createAccount('coach'));
  await app.navigate('Admin');
  await app.pressButton(/^Recipes/);
  await app.pressButton('New recipe');

  await chooseRecipePhoto(app);
  await fillField(app, 'Title', 'Brose');
  await fillField(app, 'Total time', '10');
  await app.pressButton('Add ingredient');
  await page.getByRole('searchbox', { name: 'Search foods' }).fill('oats');
  await app.pressButton(/^Oats \d+ kcal/);
  await fillField(app, 'Weight', '120');
  await app.pressButton('Done');
  await expect(page.getByTestId('recipe-nutrition')).toContainText('233kcal');
  await fillField(app, 'Steps', 'Cover the oats with boiling water.\nStand for 5 minutes.');
  await page.getByRole('switch', { name: /Published/ }).click();
  await app.pressButton('Save and publish');

  await expect(page.getByRole('button', { name: /Brose/ })).toBeVisible();
  const member = await createAccount();
  const recipe = await findRecipe(member, 'brose');
  expect(recipe).toMatchObject({ title: 'Brose', kcalPerServing: 233, diet: 'vegan' });
  expect((await member.api.get(recipe.imageUrl!)).headers['content-type']).toBe('image/jpeg');

  await app.pressButton(/Brose/);
  await page.getByRole('switch', { name: /Published/ }).click();
  await app.pressButton('Save as draft');
  await expect(page.getByRole('button', { name: /Brose/ })).toContainText('Draft');
  await expect(member.api.get(`/recipes/${recipe.id}`)).rejects.toMatchObject({ status: 404 });
});
