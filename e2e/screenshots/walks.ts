import { writeFile } from 'node:fs/promises';

import { buildRoute, buildWalk } from '@test/factories/walks';
import { createFixes, createPath } from '@test/syntheticTracks';

import { PARK_LOOP } from '../../dev/standIns/replayTracks';
import { type Account, createAccount } from '../support/accounts';
import { captureScreen, SCREENSHOT_DIRECTORY } from '../support/capture';
import { expect, test } from '../support/fixtures';

const DAY_MS = 86_400_000;
const MONTH_WALK_COUNT = 21;
const PATHS = [
  PARK_LOOP,
  createPath([0, 0], [0, -160], [600, -160], [600, 320], [360, 320], [360, 480], [0, 480], [0, 0]),
  createPath([0, 0], [-240, 0], [-240, 320], [-600, 320], [-600, 640], [-120, 640]),
  createPath([0, 0], [0, 160], [120, 160]),
];
const NAMES = [
  'Park loop',
  'River and back by the allotments on Sunday mornings',
  'To the library',
  'School run',
];

async function createWalker(): Promise<Account> {
  const account = await createAccount();
  const routes = PATHS.map((points, index) => buildRoute({ points, name: NAMES[index] }));
  const walks = Array.from({ length: MONTH_WALK_COUNT }, (_, index) => {
    const route = routes[index % routes.length]!;
    const startMs = Date.now() - (index * 1.4 + 1) * DAY_MS;
    const fixes = createFixes(route.points, { startMs, getElevationM: () => null });
    return buildWalk(
      fixes,
      index % 3 === 1 ? { mode: 'route', routeId: route.id, routeName: route.name } : {},
    );
  });
  await account.api.put('/sync/route', { records: routes });
  await account.api.put('/sync/walk', { records: walks });
  return account;
}

test('first use and the route builder', async ({ app }) => {
  await app.launch(await createAccount(), { permissionAnswer: 'denied' });
  await app.openTab('Walk');
  await captureScreen(app, 'walks-empty');
  await app.pressButton('Start walking');
  await captureScreen(app, 'walks-denied');

  await app.setDevSetting('permissionAnswer', 'granted');
  await app.navigate('RouteBuilder');
  await captureScreen(app, 'walks-builder-empty');
});

test('routes and history', async ({ app }) => {
  await app.launch(await createWalker());
  await app.openTab('Walk');
  await expect(app.getText(/^\d walks$/)).toBeVisible();
  await captureScreen(app, 'walks-overview');
  await app.getText('2.46 km').scrollIntoViewIfNeeded();
  await captureScreen(app, 'walks-overview-lists');

  await app.navigate('SavedRoutes');
  await captureScreen(app, 'walks-routes');
  await app
    .getText(/^1\.30 km/)
    .last()
    .click();
  await captureScreen(app, 'walks-builder');
  await app.pressButton('Point 6');
  await captureScreen(app, 'walks-builder-selected');
  await app.pressButton('Save route');
  await captureScreen(app, 'walks-builder-name');
  await app.pressButton('Close');

  await app.navigate('WalkHistory');
  await captureScreen(app, 'walks-history');
  await app.getText('0.27 km').first().click();
  await captureScreen(app, 'walks-summary-short');
});

test('a walk along a route', async ({ app }) => {
  const account = await createAccount();
  await account.api.put('/sync/route', { records: [buildRoute({ points: PARK_LOOP })] });
  await app.launch(account, { walkReplaySpeed: 1000, walkStopFraction: 0.3 });
  await app.openTab('Walk');
  await app.pressButton('Start Park loop');
  await expect(app.getText(/^0\.3\d$/)).toBeVisible();
  await captureScreen(app, 'walks-live');

  await app.pressButton('Keep walking and go back');
  await captureScreen(app, 'walks-banner');
  await app.pressButton(/^Walk in progress/);
  await app.setDevSetting('walkTrack', 'signalGap');
  await app.setDevSetting('walkStopFraction', 0.5);
  await expect(app.getText('GPS signal lost')).toBeVisible();
  await captureScreen(app, 'walks-live-signal-lost');

  await app.setDevSetting('walkStopFraction', 1);
  await expect(app.getText('Route complete')).toBeVisible();
  await app.pressButton('Pause');
  await captureScreen(app, 'walks-live-paused');
  await app.pressButton('Finish');
  await captureScreen(app, 'walks-live-finish');
  await app.pressButton('Finish and save');
  await expect(app.getText('+5 points')).toBeVisible();

  await app.pressButton('Share');
  await expect.poll(() => app.listCalls('sharing.shareFile')).toHaveLength(1);
  const [shared] = await app.listCalls<{ uri: string }>('sharing.shareFile');
  const bytes = await app.page.evaluate(
    async (uri) => [...new Uint8Array(await (await fetch(uri)).arrayBuffer())],
    shared!.uri,
  );
  await writeFile(`${SCREENSHOT_DIRECTORY}/walks-share-image.jpg`, Uint8Array.from(bytes));
  await captureScreen(app, 'walks-summary');
  await app.getText('Delete walk').scrollIntoViewIfNeeded();
  await captureScreen(app, 'walks-summary-map');
});

test('leaving the route', async ({ app }) => {
  const account = await createAccount();
  await account.api.put('/sync/route', { records: [buildRoute({ points: PARK_LOOP })] });
  await app.launch(account, { walkTrack: 'riverside', walkReplaySpeed: 1000, walkStopFraction: 0.06 });
  await app.openTab('Walk');
  await app.pressButton('Start Park loop');
  await expect(app.getText("You're off the route")).toBeVisible();
  await captureScreen(app, 'walks-live-off-route');
});
