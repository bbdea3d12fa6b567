import { EventEmitter } from 'node:events';
import { useState } from 'react';

/** Stands in for expo-video's native player. Tests drive it with `playTo`. */
export class FakeVideoPlayer {
  static latest: FakeVideoPlayer;
  audioMixingMode = 'auto';
  currentTime = 0;
  playbackRate = 1;
  playing = false;
  source: unknown = null;
  status = 'readyToPlay';
  volume = 1;
  private readonly emitter = new EventEmitter();

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, payload?: unknown) {
    this.emitter.emit(eventName, payload);
  }

  async replaceAsync(source: unknown) {
    this.source = source;
    this.currentTime = 0;
    this.status = 'readyToPlay';
    this.emit('statusChange', { status: this.status });
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  /** Emits the time updates of uninterrupted playback up to `endSec`. */
  playTo(endSec: number) {
    while (this.currentTime < endSec) {
      this.currentTime = Math.min(endSec, this.currentTime + 0.5);
      this.emit('timeUpdate', { currentTime: this.currentTime });
    }
  }
}

export function useVideoPlayer(source: unknown, configure?: (player: FakeVideoPlayer) => void) {
  const [player] = useState(() => {
    FakeVideoPlayer.latest = new FakeVideoPlayer();
    FakeVideoPlayer.latest.source = source;
    configure?.(FakeVideoPlayer.latest);
    return FakeVideoPlayer.latest;
  });
  return player;
}

export const VideoView = () => null;
