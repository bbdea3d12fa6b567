import { screen } from '@testing-library/react-native';

import { weightRecords } from '@/sync/areas/trackers';
import { workoutRecords } from '@/sync/areas/workouts';
import { buildPointsSummary } from '@test/factories/billing';
import { buildWorkout } from '@test/factories/plan';
import { buildWeight } from '@test/factories/trackers';
import { pressLabel, pressText } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { createTrackerPhone } from '@test/trackerPhone';

import { ProgressScreen } from './ProgressScreen';
import { WeightHistoryScreen } from './WeightHistoryScreen';

const EARLIER = buildWeight(new Date(2026, 10, 20), 72);
const LATEST = buildWeight(new Date(2027, 0, 10), 68.4);

async function createPhoneWithWeights() {
  const phone = await createTrackerPhone();
  await phone.member.records.save(weightRecords, EARLIER, buildWeight(new Date(2026, 11, 20), 70), LATEST);
  return phone;
}

it('shows the change over the chosen period', async () => {
  await renderScreen(ProgressScreen, { phone: await createPhoneWithWeights() });
  expect(await screen.findByLabelText(/^Weight from 70 kg to 68.4 kg/)).toBeOnTheScreen();

  await pressText('3 months');

  expect(await screen.findByText('−3.6 kg since 20 November')).toBeOnTheScreen();
});

it('shares her latest entry', async () => {
  const { navigationActions } = await renderScreen(ProgressScreen, {
    phone: await createPhoneWithWeights(),
  });

  await pressLabel('Share progress');

  expect(navigationActions).toMatchObject([
    { payload: { name: 'Compose', params: { attachment: { type: 'weight', refId: LATEST.id } } } },
  ]);
});

it('says that she is under a target that she has passed', async () => {
  const phone = await createTrackerPhone({ targetWeightKg: 64 });
  await phone.member.records.save(weightRecords, EARLIER, buildWeight(new Date(2027, 0, 10), 63));

  await renderScreen(ProgressScreen, { phone });

  expect(await screen.findByText('1 kg under your target')).toBeOnTheScreen();
});

it("charts each week's minutes", async () => {
  const phone = await createTrackerPhone();
  await phone.member.records.save(workoutRecords, buildWorkout());
  await renderScreen(ProgressScreen, { phone });

  await pressText('Minutes');

  expect(await screen.findByLabelText(/Week of 4 Jan: 0, Week of 11 Jan: 10$/)).toBeOnTheScreen();
});

it('shows her current streak', async () => {
  const phone = await createTrackerPhone();
  phone.server.respond('GET /points', buildPointsSummary({ streakDays: 9 }));

  await renderScreen(ProgressScreen, { phone });

  expect(await screen.findByText('9-day streak')).toBeOnTheScreen();
});

it('shows the longest streak of each week', async () => {
  const phone = await createTrackerPhone();
  phone.server.respond('GET /points/active-days', {
    items: [
      { date: '2027-01-03', streakDays: 1 },
      { date: '2027-01-04', streakDays: 2 },
      { date: '2027-01-05', streakDays: 3 },
      { date: '2027-01-08', streakDays: 1 },
    ],
  });

  await renderScreen(ProgressScreen, { phone });

  expect(await screen.findByLabelText('Week of 28 December: streak of 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week of 4 January: streak of 3 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week of 11 January: no streak')).toBeOnTheScreen();
});

it("keeps last week's streak calendar when a new week starts offline", async () => {
  const phone = await createTrackerPhone();
  phone.server.respond('GET /points/active-days', { items: [{ date: '2027-01-11', streakDays: 4 }] });
  const { unmount } = await renderScreen(ProgressScreen, { phone });
  await screen.findByLabelText('Week of 11 January: streak of 4 days');
  unmount();
  await phone.setOnline(false);
  phone.now = new Date(2027, 0, 18, 9);
  await phone.restart();

  await renderScreen(ProgressScreen, { phone });

  expect(await screen.findByLabelText('Week of 11 January: streak of 4 days')).toBeOnTheScreen();
});

it('explains a streak calendar that is not cached while offline', async () => {
  const phone = await createTrackerPhone();
  await phone.setOnline(false);

  await renderScreen(ProgressScreen, { phone });

  expect(await screen.findByText("Your streak calendar loads once you're online.")).toBeOnTheScreen();
});

it('lists each weigh-in with its change', async () => {
  await renderScreen(WeightHistoryScreen, { phone: await createPhoneWithWeights() });

  expect(await screen.findByText('Yesterday · −1.6 kg')).toBeOnTheScreen();
});
