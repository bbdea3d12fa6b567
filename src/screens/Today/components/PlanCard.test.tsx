import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { planDayRecords, workoutRecords } from '@/sync/areas/workouts';
import { buildEntitlement, buildPointsSummary } from '@test/factories/billing';
import { buildPlan, buildTenMinuteVideo, buildWorkout, servePlan } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { PlanCard } from './PlanCard';

async function createPhone(doneDayCount = 0, entitlement = buildEntitlement()) {
  const phone = new TestPhone();
  servePlan(phone.server, buildPlan(doneDayCount));
  phone.server.respond('GET /points', buildPointsSummary({ streakDays: 3 }));
  phone.server.respond('GET /me/entitlement', entitlement);
  phone.server.respond('GET /videos', {
    items: [buildTenMinuteVideo({ id: 'free', title: 'Free Stretch' })],
    nextCursor: null,
  });
  await phone.signIn();
  return phone;
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('a workout day', () => {
  it('opens the player with one tap', async () => {
    const { navigationActions } = await renderScreen(PlanCard, { phone: await createPhone() });

    await userEvent.press(await findButton('Start'));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'Player', params: { videoId: 'video-1', planDayId: 'day-1' } } },
    ]);
  });

  it('opens the overview when the video cannot play offline', async () => {
    const { phone, navigationActions } = await renderScreen(PlanCard, { phone: await createPhone() });
    await findButton('Start');
    await act(() => phone.setOnline(false));

    await userEvent.press(await findButton('Start'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'Workout' } }]);
  });
});

describe('a finished day', () => {
  async function renderWithFirstDayDone(date: string) {
    const phone = await createPhone();
    await phone.member.records.save(workoutRecords, buildWorkout({ planDayId: 'day-1', date }));
    await renderScreen(PlanCard, { phone });
  }

  it('is confirmed on its date, with the next day as a row', async () => {
    await renderWithFirstDayDone('2027-01-11');

    expect(await screen.findByText('Done for today')).toBeOnTheScreen();
    expect(await findButton(/Day 2 · Up next/)).toBeOnTheScreen();
  });

  it('gives way to the next day on the following date', async () => {
    await renderWithFirstDayDone('2027-01-10');

    expect(await screen.findByText('Day 2 of 30 · 10 min')).toBeOnTheScreen();
  });

  it('shows no streak that lacks a workout done offline', async () => {
    const { phone, member } = await renderScreen(PlanCard, { phone: await createPhone() });
    await act(async () => void (await member.store.dispatch(api.endpoints.getPoints.initiate())));
    await act(() => phone.setOnline(false));

    await act(() => member.records.save(workoutRecords, buildWorkout({ planDayId: 'day-1' })));

    await screen.findByText('Done for today');
    expect(screen.queryByText('3-day streak')).not.toBeOnTheScreen();
  });
});

describe('a day that needs Premium', () => {
  it('follows a featured free workout', async () => {
    await renderScreen(PlanCard, { phone: await createPhone(3) });

    expect(await screen.findByRole('heading', { name: 'Free Stretch' })).toBeOnTheScreen();
    expect(await findButton(/Day 4 · Premium/)).toBeOnTheScreen();
  });

  it('does not keep Today from confirming a Library workout', async () => {
    const phone = await createPhone(3);
    await phone.member.records.save(workoutRecords, buildWorkout({ videoId: 'free' }));

    await renderScreen(PlanCard, { phone });

    expect(await screen.findByText('Done for today')).toBeOnTheScreen();
  });

  it('is locked again when her subscription has expired', async () => {
    const entitlement = buildEntitlement({ premiumActive: true, expiresAt: '2027-01-12T00:00:00Z' });
    const phone = await createPhone(10, entitlement);
    await phone.member.store.dispatch(api.endpoints.getEntitlement.initiate());
    phone.now = new Date('2027-01-13T09:00:00Z');

    await renderScreen(PlanCard, { phone });

    expect(await findButton(/Day 11 · Premium/)).toBeOnTheScreen();
  });
});

it('finishes a rest day with one tap', async () => {
  const phone = await createPhone(5, buildEntitlement({ premiumActive: true }));
  await renderScreen(PlanCard, { phone });

  await userEvent.press(await findButton('Mark done'));

  expect(await phone.member.records.list(planDayRecords)).toMatchObject([{ id: 'day-6', state: 'done' }]);
});

describe('a finished plan', () => {
  it('totals the workouts of its own days only', async () => {
    const phone = await createPhone(30);
    await phone.member.records.save(
      workoutRecords,
      buildWorkout({ planDayId: 'day-30', kcalBurned: 77 }),
      buildWorkout({ id: 'library' }),
    );

    await renderScreen(PlanCard, { phone });

    expect(await screen.findByText('77')).toBeOnTheScreen();
  });

  it('requests one new cycle when she taps twice during the sync', async () => {
    const phone = await createPhone(30);
    phone.server.respond('POST /plan/cycles', buildPlan());
    await renderScreen(PlanCard, { phone });
    const button = await findButton('Start a new 30 days');

    fireEvent.press(button);
    fireEvent.press(button);
    await act(() => phone.member.outbox.flush());

    expect(phone.server.requests.filter(({ path }) => path === '/plan/cycles')).toHaveLength(1);
  });
});
