import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

import { type Account, createAccount } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { getField } from '../support/food';
import type { Preview } from '../support/Preview';
import { GRANTED_PERMISSIONS, HOUR_MS, openCard } from '../support/trackers';
import { getPlan } from '../support/workouts';

const DAY_COUNT = 30;
const FINISHED_DAY_COUNT = 28;

const toDate = (at: Date): string => at.toLocaleDateString('en-CA', { timeZone: 'Europe/London' });

function buildRecord(at: Date, content: object): object {
  return { id: randomUUID(), updatedAt: at, date: toDate(at), at, ...content };
}

/** Logs 30 days of water, weight, fasts and workouts. Today has food, five glasses and an active fast. */
async function seedMonth(account: Account): Promise<void> {
  const now = new Date();
  const days = Array.from({ length: DAY_COUNT }, (_, index) => ({ index, at: subDays(now, index) }));
  const planDays = (await getPlan(account)).days.slice(0, FINISHED_DAY_COUNT);
  const recordsByType = {
    water: days.flatMap(({ index, at }) =>
      Array.from({ length: 5 + ((index * 3) % 5) }, (_, glassIndex) =>
        buildRecord(new Date(+at - glassIndex * 1_500_000), { ml: 250 }),
      ),
    ),
    weight: days
      .filter(({ index }) => index % 3 === 0)
      .map(({ index, at }) =>
        buildRecord(at, { weightKg: (678 + Math.round(index * 0.8) + (index % 4)) / 10 }),
      ),
    steps: days
      .slice(7)
      .map(({ index, at }) =>
        buildRecord(at, { steps: 4000 + ((index * 1373) % 6000), source: 'health_store' }),
      ),
    fast: days.slice(0, 12).map(({ index, at }) => {
      const startAt = new Date(+at - 13.7 * HOUR_MS);
      const isBroken = index % 4 === 3;
      const endAt = index === 0 ? null : addHours(startAt, isBroken ? 12.67 : 16);
      const state = index === 0 ? 'active' : isBroken ? 'broken' : 'completed';
      return buildRecord(startAt, { startAt, endAt, state });
    }),
    plan_day: planDays
      .filter(({ video }) => !video)
      .map(({ id, dayIndex }) =>
        buildRecord(subDays(now, FINISHED_DAY_COUNT + 1 - dayIndex), { id, state: 'done' }),
      ),
    workout: planDays
      .filter(({ video }) => video)
      .map(({ id: planDayId, dayIndex, video }) => {
        const startedAt = subDays(now, FINISHED_DAY_COUNT + 1 - dayIndex);
        const { id: videoId, title, durationSec: completedSec, kcalEstimate: kcalBurned } = video!;
        return buildRecord(startedAt, {
          planDayId,
          videoId,
          title,
          startedAt,
          completedSec,
          kcalBurned,
          completed: true,
        });
      }),
    food: [
      buildRecord(now, {
        meal: 'lunch',
        source: 'manual',
        name: 'Lunch',
        kcal: 963,
        proteinG: 58,
        carbG: 104,
        fatG: 31,
      }),
    ],
  };
  for (const [typeName, records] of Object.entries(recordsByType))
    await account.api.put(`/sync/${typeName}`, { records });
}

async function captureScrolled(app: Preview, text: string | RegExp, name: string): Promise<void> {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app
    .getText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(app, name);
}

test('trackers of a new account', async ({ app }) => {
  await app.launch(await createAccount());
  await expect(app.getText('Tap to count your steps')).toBeVisible();
  await captureScreen(app, 'trackers-today-new');
  await captureScrolled(app, '0 workouts this week', 'trackers-today-new-cards');

  await openCard(app, 'water');
  await captureScreen(app, 'trackers-water-empty');
  await captureScrolled(app, 'Allow notifications', 'trackers-water-reminders-blocked');
  await app.pressButton(/^Remind me every/);
  await captureScreen(app, 'trackers-water-interval');
  await app.pressButton('Close');
  await app.pressButton('Add another amount');
  await app.pressButton('Add water');
  await captureScreen(app, 'trackers-water-amount-invalid');
  await app.pressButton('Close');

  await app.navigate('Steps');
  await captureScreen(app, 'trackers-steps-set-up');
  await app.pressButton(/^Count with this phone/);
  await expect(app.getText('Counted by this phone')).toBeVisible();
  await app.setDevSetting('pedometerSteps', 1200);
  await expect(app.getText(/^This count may be partial/)).toBeVisible();
  await captureScreen(app, 'trackers-steps-partial');

  await app.navigate('Fasting');
  await captureScreen(app, 'trackers-fasting-empty');
  await app.pressButton('Start fast');
  await captureScreen(app, 'trackers-fasting-notice');
  await app.pressButton('Not now');

  await app.navigate('Progress');
  await captureScreen(app, 'trackers-progress-empty');
  await app.pressButton('Log weight');
  await getField(app, 'Weight').fill('68,4');
  await captureScreen(app, 'trackers-weight-sheet');
  await app.pressButton('Save');
  await captureScreen(app, 'trackers-progress-first-weight');
});

test('trackers with a month of data', async ({ app }) => {
  const account = await createAccount('premium');
  await seedMonth(account);
  await account.api.patch('/me/profile', { healthSync: true });
  await app.launch(account, GRANTED_PERMISSIONS);
  await expect(app.getText('67.8 kg')).toBeVisible();
  await captureScreen(app, 'trackers-today-month');
  await captureScrolled(app, '67.8 kg', 'trackers-today-month-cards');

  await openCard(app, 'water');
  await captureScreen(app, 'trackers-water');
  await captureScrolled(app, 'Water reminders', 'trackers-water-list');
  await app.navigate('Steps');
  await captureScreen(app, 'trackers-steps');
  await app.page.getByRole('radio', { name: 'Last 30 days' }).click();
  await captureScrolled(app, 'Best day', 'trackers-steps-month');

  await app.navigate('Progress');
  await captureScreen(app, 'trackers-progress');
  await captureScrolled(app, /-day streak$/, 'trackers-progress-streak');
  await captureScrolled(app, 'Weigh-ins', 'trackers-progress-workouts');
  await app.navigate('WeightHistory');
  await captureScreen(app, 'trackers-weight-history');
  await app.navigate('Settings');
  await captureScrolled(app, 'Health sync', 'trackers-settings');

  await app.navigate('FastHistory');
  await captureScreen(app, 'trackers-fast-history');
  await app.navigate('Fasting');
  await captureScreen(app, 'trackers-fasting');
  await captureScrolled(app, 'History', 'trackers-fasting-week');
  await app.pressButton(/^Change start time/);
  await captureScreen(app, 'trackers-fasting-start-time');
  await app.pressButton('Close');
  await app.pressButton('End fast');
  await captureScreen(app, 'trackers-fasting-end');
  await app.pressButton('Keep fasting');
  await app.setDevSetting('clockOffsetMs', 3 * HOUR_MS);
  await expect(app.getText('Eating window')).toBeVisible();
  await captureScreen(app, 'trackers-fasting-complete');
});

test('trackers that are denied or not offered', async ({ app }) => {
  const account = await createAccount();
  await account.api.patch('/me/profile', { isPregnantOrBreastfeeding: true, unitSystem: 'imperial' });
  await app.launch(account, { permissionAnswer: 'denied' });
  await app.pressButton('Add 8 fl oz');
  await captureScrolled(app, 'Open settings', 'trackers-today-denied');
  await openCard(app, 'steps');
  await app.pressButton(/^Connect Apple Health/);
  await captureScreen(app, 'trackers-steps-denied');
  await app.navigate('Water');
  await captureScreen(app, 'trackers-water-imperial');
  await app.navigate('Progress');
  await captureScreen(app, 'trackers-progress-target-paused');
  await app.navigate('Fasting');
  await captureScreen(app, 'trackers-fasting-not-offered');
});
