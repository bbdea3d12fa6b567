// Runs only when MEAL_PHOTO_DIRECTORY names a directory with `pasta/` and `not_food/` photos.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { MealAnalysis } from '@/api/generated';

import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  choosePhoto,
  discardPhoto,
  expectManualEntryOffered,
  listServerEntries,
  saveReviewAt200Grams,
} from './support/food';
import type { Preview } from './support/Preview';

// The analyser misses some photos, as its evaluation reports. A member would retake one.
const MAX_PASTA_ATTEMPTS = 3;

function listPhotoPaths(label: string): string[] {
  const directory = join(process.env.MEAL_PHOTO_DIRECTORY!, label);
  return readdirSync(directory)
    .sort()
    .map((name) => join(directory, name));
}

async function analysePhoto(app: Preview, path: string): Promise<MealAnalysis> {
  await app.pressButton('Snap meal');
  const [response] = await Promise.all([
    app.page.waitForResponse((candidate) => candidate.url().endsWith('/food/analyse'), { timeout: 60_000 }),
    choosePhoto(app, path),
  ]);
  expect(response.status()).toBe(200);
  return response.json();
}

test('a photo of pasta is recognised and saved with edited grams', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.openTab('Food');

  let labels: string[] = [];
  for (const path of listPhotoPaths('pasta').slice(0, MAX_PASTA_ATTEMPTS)) {
    labels = (await analysePhoto(app, path)).items.map(({ label }) => label);
    if (labels.join() === 'pasta') break;
    await discardPhoto(app);
  }
  expect(labels).toEqual(['pasta']);

  const entry = await saveReviewAt200Grams(app, account);
  expect(entry.aiConfidence).toBeGreaterThanOrEqual(0.5);
});

test('a photo of a blank wall is not recognised, and nothing is saved', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.openTab('Food');
  const paths = listPhotoPaths('not_food');

  await analysePhoto(app, paths.find((path) => /wall[^/]*$/.test(path)) ?? paths[0]!);

  await expectManualEntryOffered(app);
  expect(await listServerEntries(account)).toEqual([]);
});
