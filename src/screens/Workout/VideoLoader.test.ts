import type { VideoPlayer } from 'expo-video';

import { FakeVideoPlayer } from '@test/fakeExpoVideo';

import { VideoLoader } from './VideoLoader';

function subscribeLoader(fetchFreshUri = async () => 'http://api.test/fresh.mp4') {
  const player = new FakeVideoPlayer();
  const loader = new VideoLoader(player as unknown as VideoPlayer, {
    fetchFreshUri,
    getPositionSec: () => 30,
  });
  loader.subscribe();
  return { loader, player };
}

async function emitError(player: FakeVideoPlayer) {
  player.emit('statusChange', { status: 'error' });
  await new Promise(setImmediate);
}

it('seeks a source that was ready before the subscription', () => {
  expect(subscribeLoader().player.currentTime).toBe(30);
});

it('does not seek again after buffering', () => {
  const { player } = subscribeLoader();
  player.currentTime = 31;

  player.emit('statusChange', { status: 'loading' });
  player.emit('statusChange', { status: 'readyToPlay' });

  expect(player.currentTime).toBe(31);
});

it('reports the second error at one position instead of reloading', async () => {
  const { loader, player } = subscribeLoader();

  await emitError(player);
  await emitError(player);

  expect(loader.state$.value).toEqual({ status: 'error', isPositioned: false });
});

it('reports an error when no fresh URL can be fetched', async () => {
  const { loader, player } = subscribeLoader(() => Promise.reject(new Error('offline')));

  await emitError(player);

  expect(loader.state$.value.status).toBe('error');
});
