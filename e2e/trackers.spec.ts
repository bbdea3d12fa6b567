import type { FastRecord, WaterRecord } from '@/api/generated';
import type { HealthSample } from '@/services/HealthStore';

import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getField, listServerEntries } from './support/food';
import type { Preview } from './support/Preview';
import {
  GRANTED_PERMISSIONS,
  HOUR_MS,
  listServerRecords,
  openCard,
  readStandInList,
} from './support/trackers';
import { HEALTH_SAMPLES_KEY } from '../dev/standIns/healthStore';
import { SCHEDULED_NOTIFICATIONS_KEY, type ScheduledNotification } from '../dev/standIns/push';

async function countPendingNotifications(app: Preview, channel: string): Promise<number> {
  const notifications = await readStandInList<ScheduledNotification>(app, SCHEDULED_NOTIFICATIONS_KEY);
  return notifications.filter((notification) => notification.channel === channel).length;
}

test('water and food logged in airplane mode survive a restart and reach the server', async ({ app }) => {
  const account = await createAccount();
  await app.launch(account);
  await expect(app.getText('Water · 0 of 2 L')).toBeVisible();
  await app.setOnline(false);

  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) await app.pressButton('Add 250 ml');
  await expect(app.getText('Water · 0.75 of 2 L')).toBeVisible();
  await app.openTab('Food');
  await app.pressButton('Add to breakfast');
  await app.pressButton('Quick entry');
  await getField(app, 'Name').fill('Toast');
  await getField(app, 'Calories').fill('180');
  await app.pressButton('Add to breakfast');
  await expect(app.getText('Toast added to breakfast')).toBeVisible();

  await app.restart();
  await expect(app.getText('Water · 0.75 of 2 L')).toBeVisible();
  await expect(app.page.getByTestId('calorie-card')).toContainText('180');
  await expect(app.getText(/^Offline\. \d entries will sync later/)).toBeVisible();
  expect(await listServerRecords(account, 'water')).toEqual([]);

  await app.setOnline(true);
  await expect
    .poll(() => listServerRecords<WaterRecord>(account, 'water'))
    .toMatchObject([{ ml: 250 }, { ml: 250 }, { ml: 250 }]);
  await expect.poll(() => listServerEntries(account)).toMatchObject([{ name: 'Toast', source: 'manual' }]);
});

test('a fast stopped after 2 hours is broken, and a new one can start', async ({ app }) => {
  const account = await createAccount();
  const listStates = async () =>
    (await listServerRecords<FastRecord>(account, 'fast')).map(({ state }) => state).sort();
  await app.launch(account);
  await openCard(app, 'fasting');
  await expect(app.getText('No fasts yet')).toBeVisible();
  await app.setOnline(false);
  await app.pressButton('Start fast');
  await app.pressButton('I understand');
  await expect.poll(() => countPendingNotifications(app, 'fasting')).toBe(1);

  await app.setDevSetting('clockOffsetMs', 2 * HOUR_MS);
  await app.restart();
  await openCard(app, 'fasting');
  await expect(app.getText(/^2:0\d:\d\d$/)).toBeVisible();
  await app.pressButton('End fast');
  await app.pressButton('End now');
  await expect(app.getText('Ended early')).toBeVisible();
  await expect.poll(() => countPendingNotifications(app, 'fasting')).toBe(0);

  await app.pressButton('Start fast');
  await expect(app.page.getByTestId('fast-headline')).toHaveText(/^0:\d\d$/);
  await app.setOnline(true);
  await expect.poll(listStates).toEqual(['active', 'broken']);
});

test('notifications open their screens, and health sync follows water and weight', async ({ app }) => {
  const account = await createAccount();
  const listSamples = () => readStandInList<HealthSample>(app, HEALTH_SAMPLES_KEY);
  await account.api.patch('/me/profile', { healthSync: true });
  await app.launch(account, { ...GRANTED_PERMISSIONS, tappedNotification: 'water' });

  await app.pressButton('Add 500 ml');
  await expect.poll(listSamples).toMatchObject([{ kind: 'water', ml: 500 }]);
  await app.pressButton('Undo');
  await expect.poll(listSamples).toEqual([]);
  await app.pressButton('Back');
  await expect(app.page.getByTestId('steps-card')).toContainText('6,240');

  await openCard(app, 'progress');
  await app.pressButton('Log weight');
  await getField(app, 'Weight').fill('68,4');
  await app.pressButton('Save');
  await expect.poll(async () => (await account.api.get('/me/profile')).data.weightKg).toBe(68.4);
  expect(await listSamples()).toMatchObject([{ kind: 'weight', weightKg: 68.4 }]);
  await expect.poll(() => listServerRecords(account, 'steps')).toHaveLength(7);

  await app.setDevSetting('tappedNotification', 'fasting');
  await expect(app.getText('Start fast')).toBeVisible();
  await app.setDevSetting('tappedNotification', 'live');
  await expect(app.page.getByRole('heading', { name: /^Live Q&A/ }).first()).toBeVisible();
});
