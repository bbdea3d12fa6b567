import { readFile, rm } from 'node:fs/promises';

import { createAccount } from './accounts';
import { CAPTURED_ROUTES_PATH } from './capture';
import { expect, test } from './fixtures';
import type { Preview } from './Preview';

function listRouteNames({ page }: Preview): Promise<string[]> {
  return page.evaluate(() => {
    const { routeNames, routes } = bluebellDev.navigationRef.getRootState()!;
    const tabNames = routes[0]?.state?.routeNames ?? [];
    return [...routeNames.filter((name) => name !== 'Main'), ...tabNames];
  });
}

test('the screenshots cover every route', async ({ app, secondApp }) => {
  await app.launch(await createAccount('coach'));
  await app.openTab('Plan');
  await app.navigate('Admin');
  await secondApp.launch();
  const routeNames = [...(await listRouteNames(app)), ...(await listRouteNames(secondApp))];

  const capturedNames = (await readFile(CAPTURED_ROUTES_PATH, 'utf8')).split('\n');
  await rm(CAPTURED_ROUTES_PATH);
  expect(routeNames.filter((name) => !capturedNames.includes(name))).toEqual([]);
});
