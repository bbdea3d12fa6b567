import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { BehaviorSubject } from 'rxjs';

export interface LoadState {
  status: VideoPlayerStatus;
  /** True from the seek to her position until an error, also while buffering. */
  isPositioned: boolean;
}

export interface VideoLoaderOptions {
  getPositionSec: () => number;
  fetchFreshUri: () => Promise<string>;
}

/** Seeks each loaded source to her position, and reloads once per failed position to renew an expired URL. */
export class VideoLoader {
  readonly state$ = new BehaviorSubject<LoadState>({ status: 'loading', isPositioned: false });
  private lastErrorPositionSec: number | null = null;

  constructor(
    private readonly player: VideoPlayer,
    private readonly options: VideoLoaderOptions,
  ) {}

  /** Follows the player's status until the returned function is called. */
  subscribe(): () => void {
    const subscription = this.player.addListener('statusChange', ({ status }) => this.handleStatus(status));
    // A downloaded video can be ready before the listener is added.
    this.handleStatus(this.player.status);
    return () => subscription.remove();
  }

  async reload(): Promise<void> {
    this.state$.next({ status: 'loading', isPositioned: false });
    try {
      await this.player.replaceAsync(await this.options.fetchFreshUri());
    } catch {
      this.state$.next({ status: 'error', isPositioned: false });
    }
  }

  private handleStatus(status: VideoPlayerStatus): void {
    if (status === 'error') return this.handleError();
    const wasPositioned = this.state$.value.isPositioned;
    const isReady = status === 'readyToPlay';
    if (isReady && !wasPositioned) this.player.currentTime = this.options.getPositionSec();
    this.state$.next({ status, isPositioned: wasPositioned || isReady });
  }

  private handleError(): void {
    const positionSec = this.options.getPositionSec();
    const isRepeated = positionSec === this.lastErrorPositionSec;
    this.lastErrorPositionSec = positionSec;
    if (isRepeated) this.state$.next({ status: 'error', isPositioned: false });
    else void this.reload();
  }
}
