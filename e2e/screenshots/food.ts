import type { Route } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

import type { Food, Meal } from '@/api/generated';

import { type Account, createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import {
  choosePhoto,
  discardPhoto,
  expectManualEntryOffered,
  getField,
  setAnalyserOutcome,
} from '../support/food';
import type { Preview } from '../support/Preview';

const STRANDS = Array.from(
  { length: 48 },
  (_, index) =>
    `<ellipse rx="${150 - (index % 7) * 9}" ry="${50 + (index % 5) * 14}" transform="rotate(${index * 37})"
      fill="none" stroke="${index % 2 ? '#f2c14e' : '#e2a52f'}" stroke-width="9"/>`,
).join('');

const PASTA_PHOTO = {
  name: 'pasta.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="-400 -300 800 600">
      <rect x="-400" y="-300" width="800" height="600" fill="#c9d8ee"/>
      <circle r="235" fill="#fff"/><circle r="190" fill="#eef1f5"/>${STRANDS}<circle r="66" fill="#cf4631"/>
      <ellipse cx="14" cy="-12" rx="30" ry="15" fill="#3f9442" transform="rotate(-30)"/>
    </svg>`,
  ),
};

const DAILY_FOODS: [Meal, string][] = [
  ['breakfast', 'porridge with milk'],
  ['breakfast', 'blueberries'],
  ['breakfast', 'latte'],
  ['lunch', 'chicken wrap'],
  ['dinner', 'salmon'],
  ['dinner', 'brown rice'],
  ['snack', 'almonds'],
];

/** Logs a week: today has breakfast and lunch, and each earlier day most of DAILY_FOODS. */
async function seedWeek({ api }: Account): Promise<void> {
  const records = [];
  for (const [foodIndex, [meal, query]] of DAILY_FOODS.entries()) {
    const { data } = await api.get<{ items: [Food] }>('/foods', { params: { query, limit: 1 } });
    const [{ name, group, kcal, proteinG, carbG, fatG, portions }] = data.items;
    const { label, grams } = portions[0]!;
    const scale = (value: number): number => Math.round((value * grams) / 100);
    for (const [dayIndex, foodCount] of [4, 7, 6, 7, 5, 7, 6].entries()) {
      if (foodIndex >= foodCount) continue;
      const at = subDays(Date.now() - 60_000 + foodIndex, dayIndex);
      records.push({
        id: randomUUID(),
        updatedAt: at,
        at,
        meal,
        source: 'manual',
        name,
        foodGroup: group,
        grams,
        portionLabel: label,
        portionCount: 1,
        kcal: scale(kcal),
        proteinG: scale(proteinG),
        carbG: scale(carbG),
        fatG: scale(fatG),
        date: at.toLocaleDateString('sv', { timeZone: 'Europe/London' }),
      });
    }
  }
  await api.put('/sync/food', { records });
}

async function snapPasta(app: Preview): Promise<void> {
  await app.pressButton('Snap meal');
  await choosePhoto(app, PASTA_PHOTO);
}

test('diary and adding food', async ({ app }) => {
  const account = await createAccount();
  await seedWeek(account);
  await app.launch(account);
  await expect(app.page.getByTestId('calorie-card')).not.toContainText(/^0of/);
  await captureScreen(app, 'food-today-card');
  await app.openTab('Food');
  await captureScreen(app, 'food-diary');
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.getText('Your week').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(app, 'food-diary-week');
  await app.pressButton(/^Blueberries,/);
  await captureScreen(app, 'food-entry');
  await app.pressButton('Close');

  await app.pressButton('Choose a date');
  await captureScreen(app, 'food-choose-date');
  await app.page.locator('input[type=date]').fill('2024-09-30');
  await app.pressButton('Show this day');
  await expect(app.getText('30 Sep 2024')).toBeVisible();
  await captureScreen(app, 'food-diary-past');
  await app.pressButton('Today');

  await app.pressButton('Add to dinner');
  await app.pressButton('Add Salmon');
  await captureScreen(app, 'food-recent');
  await app.page.getByRole('searchbox').fill('chiken');
  await expect(app.getText('Chicken breast')).toBeVisible();
  await captureScreen(app, 'food-search');
  await app.pressButton(/^Chicken breast 1/);
  await captureScreen(app, 'food-portion');
  await app.pressButton('Close');
  await app.page.getByRole('searchbox').fill('Zwetschgendatschi');
  await expect(app.getText('No foods match')).toBeVisible();
  await captureScreen(app, 'food-search-empty');
  await app.pressButton('Quick entry');
  await app.pressButton('Add to dinner');
  await captureScreen(app, 'food-quick-entry');
  await getField(app, 'Calories').fill('310');
  await app.page.getByRole('switch').click();
  await app.pressButton('Add to dinner');
  await app.page.getByRole('checkbox', { name: 'My foods' }).click();
  await captureScreen(app, 'food-my-foods');
  await app.setOnline(false);
  await app.page.getByRole('searchbox').fill('rice');
  await captureScreen(app, 'food-search-offline');
});

test('snap meal', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.openTab('Food');
  await captureScreen(app, 'food-diary-empty');

  await setAnalyserOutcome(account, 'dish');
  const heldAnalysis = new Promise<Route>(
    (resolve) => void app.page.route('**/food/analyse', resolve, { times: 1 }),
  );
  await app.pressButton('Snap meal');
  await expect(app.page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(app, 'food-camera');
  await choosePhoto(app, PASTA_PHOTO);
  await expect(app.page.getByRole('heading', { name: 'Looking at your meal…' })).toBeVisible();
  await captureScreen(app, 'food-analysing');
  await (await heldAnalysis).continue();
  await expect(app.getText('Or is it…')).toBeVisible();
  await captureScreen(app, 'food-review');
  await app.pressButton('Add another item');
  await captureScreen(app, 'food-review-add-item');
  await app.pressButton('Back');
  await app.pressButton(/^Save to/);

  await setAnalyserOutcome(account, 'unrecognised');
  await snapPasta(app);
  await expectManualEntryOffered(app);
  await captureScreen(app, 'food-not-recognised');
  await discardPhoto(app);

  await setAnalyserOutcome(account, 'timeout');
  await snapPasta(app);
  await expectManualEntryOffered(app);
  await captureScreen(app, 'food-timeout');
  await discardPhoto(app);

  await setAnalyserOutcome(account, 'plate');
  await app.setOnline(false);
  await snapPasta(app);
  await expect(app.getText('Photo saved')).toBeVisible();
  await captureScreen(app, 'food-queued');
  await app.pressButton('Done');
  await app.getText('Photo to review').scrollIntoViewIfNeeded();
  await captureScreen(app, 'food-diary-offline');
  await app.setOnline(true);
  await app.pressButton(/^Photo to review/);
  await expect(app.getText('On your plate')).toBeVisible();
  await captureScreen(app, 'food-review-plate');
});

test.describe('without camera permission', () => {
  test.use({ permissions: [] });

  test('camera denied', async ({ app }) => {
    await app.launch(await createAccount());
    await app.navigate('Camera');
    await expect(app.getText('Allow the camera to snap a meal')).toBeVisible();
    await captureScreen(app, 'food-camera-denied');
  });
});
