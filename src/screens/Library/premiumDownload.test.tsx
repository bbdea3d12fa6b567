import { screen, userEvent } from '@testing-library/react-native';

import { api } from '@/api/generated';
import { WorkoutScreen } from '@/screens/Workout/WorkoutScreen';
import { buildTenMinuteVideo } from '@test/factories/plan';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { SavedVideosScreen } from './SavedVideosScreen';
import { getVideoDownloads } from './VideoDownloads';

describe('a Premium download', () => {
  const video = buildTenMinuteVideo({ premium: true });

  /** Saves the video while she has Premium, then restarts offline after it has ended. */
  async function saveBeforeExpiry(ownedPackageIds: string[] = []) {
    const phone = new TestPhone();
    const expiresAt = new Date(phone.now.getTime() + 1000).toISOString();
    phone.server.respond('GET /me/entitlement', { premiumActive: true, expiresAt, ownedPackageIds });
    phone.server.respond('GET /packages', { items: [{ id: 'abs', videoIds: [video.id] }], nextCursor: null });
    phone.server.respond('GET /videos/video-1', video);
    const member = await phone.signIn();
    await Promise.all([
      member.store.dispatch(api.endpoints.getProfile.initiate()),
      member.store.dispatch(api.endpoints.getEntitlement.initiate()),
      member.store.dispatch(api.endpoints.listPackages.initiate({ limit: 100 })),
      getVideoDownloads(member).download(video),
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
