import type { FileChooser, Locator } from '@playwright/test';

import type { FoodRecord, Meal } from '@/api/generated';

import type { Account } from './accounts';
import { expect } from './fixtures';
import type { Preview } from './Preview';
import type { AnalyserOutcome } from '../../dev/panel/FoodSection';

const HAVE_ENOUGH_DATA = 4;
const NOT_RECOGNISED = "Couldn't recognise this meal";

export async function setAnalyserOutcome({ api }: Account, outcome: AnalyserOutcome): Promise<void> {
  await api.put('/dev/analyser', { outcome });
}

/** Returns the diary entries that the server holds, without tombstones. */
export async function listServerEntries({ api }: Account): Promise<FoodRecord[]> {
  const { data } = await api.get<{ items: FoodRecord[] }>('/sync/food');
  return data.items.filter((entry) => !entry.isDeleted);
}

export function getMealCard(app: Preview, meal: Meal): Locator {
  return app.page.getByTestId(`meal-${meal}`);
}

export function getField(app: Preview, name: string): Locator {
  return app.page.getByRole('textbox', { name, exact: true });
}

export async function pressShutter(app: Preview): Promise<void> {
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await app.pressButton('Take photo');
}

export async function takePhoto(app: Preview): Promise<void> {
  await app.pressButton('Snap meal');
  await pressShutter(app);
}

/** Picks `file` from the photo library of the open camera screen. */
export async function choosePhoto(app: Preview, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose from library'),
  ]);
  await fileChooser.setFiles(file);
}

export async function discardPhoto(app: Preview): Promise<void> {
  await app.pressButton('Discard photo');
  await app.pressButton('Discard');
}

/** Saves the open review at 200 g, and checks the server's entry and the calorie card on Today. */
export async function saveReviewAt200Grams(app: Preview, account: Account): Promise<FoodRecord> {
  await getField(app, 'Weight in grams').fill('200');
  await app.pressButton(/^Save to/);

  await expect(app.getText('From a photo · 200 g')).toBeVisible();
  await expect.poll(() => listServerEntries(account)).toMatchObject([{ source: 'photo', grams: 200 }]);
  const [entry] = await listServerEntries(account);
  await app.openTab('Today');
  await expect(app.page.getByTestId('calorie-card')).toContainText(`${entry!.kcal}of 1,`);
  return entry!;
}

export async function expectManualEntryOffered(app: Preview): Promise<void> {
  await expect(app.page.getByRole('heading', { name: NOT_RECOGNISED })).toBeVisible();
  await expect(getField(app, 'Calories')).toBeVisible();
}

/** Swipes with a finger. A mouse drag would end in a click on `row`. */
export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const devtools = await row.page().context().newCDPSession(row.page());
  for (let step = 0; step <= 8; step += 1) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * (0.9 - step * 0.08), y: y + height / 2 }],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
