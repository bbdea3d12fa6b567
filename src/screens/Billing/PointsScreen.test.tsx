import { screen } from '@testing-library/react-native';

import { workoutRecords } from '@/sync/areas/workouts';
import { createBillingPhone, PREMIUM } from '@test/billingPhone';
import { buildProfile } from '@test/factories/account';
import { buildLedgerEntry, buildPointsSummary } from '@test/factories/billing';
import { buildWorkout } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';

import { PointsHistoryScreen } from './PointsHistoryScreen';
import { PointsScreen } from './PointsScreen';

describe('PointsScreen', () => {
  it.each([
    [9, true, '5 more active days for +20 points'],
    [7, true, 'You earned +20 points. Keep it going!'],
    [7, false, '7 more active days for +20 points'],
  ])(
    'shows the progress of a %i-day streak (active today: %s)',
    async (streakDays, isActiveToday, expectedText) => {
      const { phone, server } = createBillingPhone();
      server.respond('GET /points', buildPointsSummary({ streakDays, isActiveToday }));

      await renderScreen(PointsScreen, { phone });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('states the shortest rewarded walk in miles for imperial units', async () => {
    const { phone, server } = createBillingPhone();
    server.respond('GET /me/profile', buildProfile({ unitSystem: 'imperial' }));

    await renderScreen(PointsScreen, { phone });

    expect(await screen.findByText('Walk 1 km (0.62 mi) or more')).toBeOnTheScreen();
  });

  it('leads back to the package for which she came to buy points', async () => {
    await renderScreen(PointsScreen, { ...createBillingPhone(), params: { isForPackage: true } });

    expect(await screen.findByRole('button', { name: 'Back to the package' })).toBeOnTheScreen();
  });

  it('tells a Premium member that packages are included before she buys points', async () => {
    const { phone, server } = createBillingPhone();
    server.respond('GET /me/entitlement', PREMIUM);

    await renderScreen(PointsScreen, { phone });

    expect(await screen.findByText(/Your Premium already includes every package/)).toBeOnTheScreen();
  });
});

describe('PointsHistoryScreen', () => {
  it.each([
    ['Core Basics', 'Core Basics'],
    ['', 'Workout finished'],
  ])('names the entry of a workout titled %j', async (title, expectedName) => {
    const { phone, server } = createBillingPhone();
    const workout = buildWorkout({ title });
    await (await phone.signIn()).records.save(workoutRecords, workout);
    server.respond('GET /points/ledger', {
      items: [buildLedgerEntry({ reason: 'workout', refId: workout.videoId, date: workout.date })],
      nextCursor: null,
    });

    await renderScreen(PointsHistoryScreen, { phone });

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  });

  it("totals a week's earned points without its purchases and deductions", async () => {
    const { phone, server } = createBillingPhone();
    const entries = [
      buildLedgerEntry({ id: 'walk', reason: 'walk', delta: 5 }),
      buildLedgerEntry({ id: 'streak', reason: 'streak', delta: 20 }),
      buildLedgerEntry({ id: 'purchase', reason: 'purchase', delta: 300 }),
      buildLedgerEntry({ id: 'redeem', reason: 'redeem', delta: -150 }),
    ];
    server.respond('GET /points/ledger', { items: entries, nextCursor: null });

    await renderScreen(PointsHistoryScreen, { phone });

    expect(await screen.findByText('25 points earned')).toBeOnTheScreen();
  });

  it('shows a deduction with its reason', async () => {
    const { phone, server } = createBillingPhone();
    server.respond('GET /points/ledger', {
      items: [buildLedgerEntry({ reason: 'redeem', delta: -150 })],
      nextCursor: null,
    });

    await renderScreen(PointsHistoryScreen, { phone });

    expect(await screen.findByText('Package discount')).toBeOnTheScreen();
    expect(screen.getByText('−150')).toBeOnTheScreen();
  });
});
