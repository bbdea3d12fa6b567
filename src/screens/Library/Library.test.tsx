import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { WorkoutScreen } from '@/screens/Workout/WorkoutScreen';
import { workoutRecords } from '@/sync/areas/workouts';
import { buildProfile } from '@test/factories/account';
import { buildTenMinuteVideo, buildWorkout } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { LibrarySection } from './LibrarySection';
import { SavedVideosScreen } from './SavedVideosScreen';
import { getVideoDownloads } from './VideoDownloads';
import { WorkoutHistoryScreen } from './WorkoutHistoryScreen';

const video = buildTenMinuteVideo();

function createPhone() {
  const phone = new TestPhone();
  phone.server.respond('GET /videos', { items: [video], nextCursor: null });
  return phone;
}

const getLastListParams = ({ server }: TestPhone) =>
  server.requests.filter(({ path }) => path === '/videos').at(-1)?.params;

describe('Library', () => {
  it('starts with her low-impact preference as a filter', async () => {
    const phone = createPhone();
    phone.server.respond('GET /me/profile', buildProfile({ lowImpact: true }));

    await renderScreen(LibrarySection, { phone });

    expect(await screen.findByText('Core Basics')).toBeOnTheScreen();
    expect(getLastListParams(phone)).toMatchObject({ lowImpact: true });
  });

  it('combines a category with the filters of the sheet', async () => {
    const { phone } = await renderScreen(LibrarySection, { phone: createPhone() });

    fireEvent.press(await screen.findByText('HIIT'));
    fireEvent.press(screen.getByLabelText('Filters'));
    fireEvent.press(screen.getByText('11–20 min'));

    await waitFor(() =>
      expect(getLastListParams(phone)).toMatchObject({
        category: 'hiit',
        minDurationSec: 601,
        maxDurationSec: 1200,
      }),
    );
  });
});

describe('a Premium download', () => {
  const premiumVideo = buildTenMinuteVideo({ premium: true });

  /** Saves the video while she has Premium, then restarts offline after it has ended. */
  async function saveBeforeExpiry(ownedPackageIds: string[] = []) {
    const phone = createPhone();
    const expiresAt = new Date(phone.now.getTime() + 1000).toISOString();
    phone.server.respond('GET /me/entitlement', { premiumActive: true, expiresAt, ownedPackageIds });
    phone.server.respond('GET /packages', { items: [{ id: 'abs', videoIds: [video.id] }], nextCursor: null });
    phone.server.respond('GET /videos/video-1', premiumVideo);
    const member = await phone.signIn();
    await Promise.all([
      member.store.dispatch(api.endpoints.getProfile.initiate()),
      member.store.dispatch(api.endpoints.getEntitlement.initiate()),
      member.store.dispatch(api.endpoints.listPackages.initiate({ limit: 100 })),
      getVideoDownloads(member).download(premiumVideo),
    ]);
    phone.now = new Date(expiresAt);
    await phone.setOnline(false);
    await phone.restart();
    return phone;
  }

  it('locks offline when Premium ends', async () => {
    await renderScreen(WorkoutScreen, { phone: await saveBeforeExpiry(), params: { videoId: video.id } });

    expect(await screen.findByText('Unlock with Premium')).toBeOnTheScreen();
  });

  it('stays playable when she owns its package', async () => {
    await renderScreen(WorkoutScreen, {
      phone: await saveBeforeExpiry(['abs']),
      params: { videoId: video.id },
    });

    expect(await screen.findByText('Start workout')).toBeOnTheScreen();
  });

  it('can still be removed from the Saved list', async () => {
    await renderScreen(SavedVideosScreen, { phone: await saveBeforeExpiry() });
    expect(await screen.findByText('Needs Premium · 1 MB')).toBeOnTheScreen();

    await userEvent.press(screen.getByLabelText('Remove Core Basics'));
    await userEvent.press(screen.getByText('Remove'));

    expect(await screen.findByText('Take a workout with you')).toBeOnTheScreen();
  });
});

it('lists her workouts newest first, including one that ended early', async () => {
  const { member } = await renderScreen(WorkoutHistoryScreen);
  const earlier = { id: 'earlier', date: '2027-01-10', startedAt: '2027-01-10T08:00:00.000Z' };

  await act(async () => {
    await member.records.save(workoutRecords, buildWorkout({ rating: 'too_easy' }));
    await member.records.save(
      workoutRecords,
      buildWorkout({ ...earlier, completed: false, completedSec: 120, kcalBurned: 10 }),
    );
    await member.outbox.flush();
  });

  expect(screen.getAllByText(/ kcal · /).map(({ props }) => props.children)).toEqual([
    '10 min · 50 kcal · Too easy',
    '2 min · 10 kcal · Ended early',
  ]);
});
