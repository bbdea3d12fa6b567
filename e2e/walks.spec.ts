import type { RouteRecord, WalkRecord } from '@/api/generated';

import { type Account, createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Preview } from './support/Preview';

async function pullRecords<Content>(account: Account, type: 'walk' | 'route'): Promise<Content[]> {
  return (await account.api.get(`/sync/${type}`)).data.items;
}

async function openWalkTab(app: Preview, settings: Record<string, unknown> = {}): Promise<Account> {
  const account = await createAccount();
  await app.launch(account, { walkReplaySpeed: 1000, ...settings });
  await app.openTab('Walk');
  return account;
}

async function finishWalk(app: Preview): Promise<void> {
  await app.pressButton('Finish');
  await app.pressButton('Finish and save');
  await expect(app.getText('Walk complete')).toBeVisible();
}

/** Returns the size of the image at `uri`, and the fraction of white pixels where the route is drawn. */
function measureShareImage({ page }: Preview, uri: string) {
  return page.evaluate(async (imageUri) => {
    const image = await createImageBitmap(await (await fetch(imageUri)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const redValues = context.getImageData(0, 240, 1080, 600).data.filter((_, index) => index % 4 === 0);
    const whiteFraction = redValues.filter((red) => red > 240).length / redValues.length;
    return { width: image.width, height: image.height, whiteFraction };
  }, uri);
}

test('a free walk shows a summary, shares an image and earns 5 points', async ({ app }) => {
  const account = await openWalkTab(app);
  await app.pressButton('Start walking');
  await expect(app.getText(/^1\.2\d$/)).toBeVisible();

  await finishWalk(app);

  const summary = app.page.getByTestId('walk-summary');
  await expect(summary).toContainText(/1\.2\dkm1\d:\d\dTime2\d mClimb/);
  await expect(app.getText('+5 points')).toBeVisible();
  expect((await account.api.get('/points')).data.balance).toBe(5);

  await app.pressButton('Share');
  await expect.poll(() => app.listCalls('sharing.shareFile')).toHaveLength(1);
  const [shared] = await app.listCalls<{ uri: string }>('sharing.shareFile');
  const { whiteFraction, ...size } = await measureShareImage(app, shared!.uri);
  expect(size).toEqual({ width: 1080, height: 1350 });
  expect(whiteFraction).toBeGreaterThan(0.01);
  expect(whiteFraction).toBeLessThan(0.1);
  await expect
    .poll(() => pullRecords<WalkRecord>(account, 'walk'))
    .toMatchObject([{ shareMediaId: expect.any(String) }]);
});

test('dragging a point of a saved route recalculates its distance', async ({ app }) => {
  const { page } = app;
  const account = await openWalkTab(app);
  await app.pressButton('New route');
  const map = page.getByRole('img', { name: 'Map' });
  // The map shows 1.6 m per pixel.
  await map.click({ position: { x: 100, y: 100 } });
  await map.click({ position: { x: 100, y: 250 } });
  await expect(app.getText('0.24 km')).toBeVisible();
  await app.pressButton('Save route');
  await page.getByLabel('Route name').fill('To the park');
  await app.pressButton('Save');
  await expect.poll(() => pullRecords<RouteRecord>(account, 'route')).toMatchObject([{ distanceM: 240 }]);

  await app.getText('To the park').click();
  await expect(app.getText('Save route')).toBeVisible();
  await page.getByRole('button', { name: 'Point 2' }).hover();
  const [first, second] = await Promise.all(
    ['Point 1', 'Point 2'].map(async (name) => (await page.getByRole('button', { name }).boundingBox())!),
  );
  await page.mouse.down();
  await page.mouse.move(first!.x + first!.width / 2, (first!.y + second!.y + first!.height) / 2, {
    steps: 40,
  });
  await page.mouse.up();
  await expect(app.getText('0.12 km')).toBeVisible();
  await app.pressButton('Save route');
  await app.pressButton('Save');

  await expect(app.getText('0.12 km · about 2 min')).toBeVisible();
  await expect
    .poll(() => pullRecords<RouteRecord>(account, 'route'))
    .toMatchObject([{ name: 'To the park', distanceM: expect.closeTo(120, -1) }]);
});

test('a walk continues after the app is terminated', async ({ app }) => {
  const account = await openWalkTab(app, { walkStopFraction: 0.5 });
  await app.pressButton('Start walking');
  await expect(app.getText(/^0\.6\d$/)).toBeVisible();

  await app.restart();

  await expect(app.getText(/^0\.6\d km · /)).toBeVisible();
  await app.setDevSetting('walkStopFraction', 1);
  await app.pressButton(/^Walk in progress/);
  await expect(app.getText(/^1\.2\d$/)).toBeVisible();
  await finishWalk(app);
  await expect
    .poll(() => pullRecords<WalkRecord>(account, 'walk'))
    .toMatchObject([{ distanceM: expect.closeTo(1280, -2) }]);
});
