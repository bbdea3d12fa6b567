import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { VideoDetail } from '@/api/generated';
import { buildTenMinuteVideo, servePlan } from '@test/factories/plan';
import { FakeVideoPlayer } from '@test/fakeExpoVideo';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { PlayerScreen } from './PlayerScreen';

async function renderPlayer(overrides: Partial<VideoDetail> = {}) {
  const phone = new TestPhone();
  servePlan(phone.server);
  phone.server.respond('GET /videos/video-1', buildTenMinuteVideo(overrides));
  const view = await renderScreen(PlayerScreen, {
    phone,
    params: { videoId: 'video-1', planDayId: 'day-1' },
  });
  await screen.findByText('Get ready');
  return { ...view, player: FakeVideoPlayer.latest };
}

const playTo = (endSec: number) => act(async () => FakeVideoPlayer.latest.playTo(endSec));

afterEach(() => jest.useRealTimers());

it('leaves her own music playing', async () => {
  const { player } = await renderPlayer();
  expect(player.audioMixingMode).toBe('mixWithOthers');
});

it('speaks each cue once as it falls due', async () => {
  const { phone } = await renderPlayer();
  await playTo(70);
  expect(phone.listCalls('speech.speak')).toEqual(['Move 1. Go.', 'Move 2. Go.']);
});

it('speaks nothing while muted', async () => {
  const { phone } = await renderPlayer();
  fireEvent.press(screen.getByRole('button', { name: 'Mute the voice' }));
  await playTo(5);
  expect(phone.listCalls('speech.speak')).toEqual([]);
});

it("never speaks over the coach's own voice", async () => {
  const { phone } = await renderPlayer({ hasOwnAudio: true });
  await playTo(5);
  expect(phone.listCalls('speech.speak')).toEqual([]);
});

it('offers to continue later or skip the day when she leaves short of 80%', async () => {
  await renderPlayer();
  await playTo(60);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findAllByRole('button', { name: /^(Continue later|Skip this day)$/ })).toHaveLength(2);
});

it('resumes from a fresh URL after the stream fails', async () => {
  const { phone, player } = await renderPlayer();
  await playTo(30);
  phone.server.respond(
    'GET /videos/video-1',
    buildTenMinuteVideo({ streamUrl: 'http://api.test/fresh.mp4' }),
  );
  await act(async () => player.emit('statusChange', { status: 'error' }));
  await waitFor(() => expect([player.source, player.currentTime]).toEqual(['http://api.test/fresh.mp4', 30]));
});

it('offers Play after the system pauses the video', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { player } = await renderPlayer();
  await act(async () => jest.advanceTimersByTime(5000));

  await act(async () => player.pause());
  await act(async () => jest.advanceTimersByTime(1500));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('pauses when a call or another app takes the foreground', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderPlayer();

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('inactive')));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('names the first exercise as next during the countdown', async () => {
  await renderPlayer();
  expect(screen.getByText('Move 1')).toBeOnTheScreen();
});

it("lowers a video's own sound under the spoken cues", async () => {
  const { player } = await renderPlayer({ hasOwnAudio: false });
  expect(player.volume).toBe(0.4);
});

it('shows the time that is left until 80%', async () => {
  await renderPlayer();
  await playTo(60);
  expect(screen.getByText('Counts as done in 7:00')).toBeOnTheScreen();
});

it('gives way to the overview when the video is locked', async () => {
  const phone = new TestPhone();
  phone.server.respond('GET /videos/video-1', buildTenMinuteVideo({ isLocked: true, streamUrl: null }));
  const { navigationActions } = await renderScreen(PlayerScreen, { phone, params: { videoId: 'video-1' } });
  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ type: 'REPLACE', payload: { name: 'Workout' } }]),
  );
});
