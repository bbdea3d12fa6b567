import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Preview } from './support/Preview';
import { creditPointsPack, getBalance, sendStoreEvent } from './support/store';
import type { HistoryEntry } from '../dev/standIns/FakeStoreAccount';

function readStoreHistory({ page }: Preview): Promise<HistoryEntry[]> {
  return page.evaluate(() => bluebellDev.settings.get({ key: 'storeHistory', defaultValue: [] }));
}

test('a cancelled redemption keeps her 200 points, and a confirmed one spends 150', async ({ app }) => {
  const account = await createAccount();
  await creditPointsPack(account);
  await creditPointsPack(account);
  await app.launch(account, { purchaseOutcome: 'cancelled' });
  await app.openTab('Plan');
  await app.getText('Packages').click();
  await app.pressButton(/Wall Pilates from Scratch/);
  await app.pressButton('Get this package');

  await app.pressButton('Redeem and pay £4.99');
  await expect(app.getText("Purchase cancelled. You haven't been charged.")).toBeVisible();
  expect(await getBalance(account)).toBe(200);

  await app.setDevSetting('purchaseOutcome', 'confirmed');
  await app.pressButton('Redeem and pay £4.99');
  await expect(app.getText('This package is yours for good.')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('50 points')).toBeVisible();
});

test('a points pack survives termination before the server acknowledges it', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await app.navigate('Points');
  await app.page.route('**/billing/events', (route) => route.abort());
  await app.pressButton('Buy 300 points for £2.49');
  await expect(app.getText(/Your payment went through/)).toBeVisible();
  expect(await getBalance(account)).toBe(0);

  await app.page.goto('about:blank');
  await app.page.unroute('**/billing/events');
  await app.restart();
  await app.navigate('Points');

  await expect(app.page.getByTestId('points-balance')).toHaveText('300');
  await expect(app.getText('Points bought')).toHaveCount(1);
});

test('Premium unlocks from the Paywall and locks again when it expires', async ({ app }) => {
  await app.launch(await createAccount());
  await app.navigate('Paywall');
  await app.pressButton('Subscribe');
  await app.pressButton('Continue');
  await app.navigate('Main', { screen: 'Plan', params: { section: 'packages' } });
  await expect(app.getText('Included with Premium').first()).toBeVisible();

  const [purchase] = await readStoreHistory(app);
  await sendStoreEvent({ ...purchase?.claims, type: 'expiry', expiresAt: new Date(Date.now() - 1000) });
  await app.restart();

  await app.navigate('Subscription');
  await expect(app.getText(/^Premium ended on/)).toBeVisible();
});

test("Restore on a new phone moves a deleted account's subscription to her new account", async ({
  app,
  secondApp,
}) => {
  const oldAccount = await createAccount();
  await app.launch(oldAccount);
  await app.navigate('Paywall');
  await app.pressButton('Subscribe');
  await expect(app.getText('Everything is unlocked')).toBeVisible();
  await secondApp.launch(await createAccount(), { storeHistory: await readStoreHistory(app) });
  await secondApp.navigate('Paywall');

  await secondApp.getText('Restore purchases').click();
  await expect(secondApp.getText(/belong to another Bluebell account/)).toBeVisible();

  await oldAccount.api.delete('/me');
  await secondApp.getText('Restore purchases').click();
  await expect(secondApp.getText('Everything is unlocked')).toBeVisible();
});

test('the coach publishes a package that members can then see', async ({ app }) => {
  const [coach, member] = await Promise.all([createAccount('coach'), createAccount()]);
  const title = `Lunch break ${coach.id.slice(0, 4)}`;
  await app.launch(coach);
  await app.navigate('AdminPackages');
  await app.pressButton('New package');
  await app.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await app.pressButton('Choose workouts');
  await app.page.getByPlaceholder('Search Premium workouts').fill('ski legs');
  await app.page.getByRole('checkbox', { name: /Ski Legs/ }).click();
  await app.pressButton('Done (1 chosen)');
  await app.page.getByRole('switch', { name: 'Published' }).click();

  await app.pressButton('Save');

  await expect(app.getText(title)).toBeVisible();
  expect((await member.api.get('/packages')).data.items).toContainEqual(
    expect.objectContaining({ title, pointsCost: 150 }),
  );
});
