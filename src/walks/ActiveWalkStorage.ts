import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { TrackPoint } from '@/utils/geo/types';
import { type ActiveWalk, restoreActiveWalk, type WalkSession } from '@/utils/walks/activeWalk';

const SESSION_KEY = 'activeWalk/session';

interface StoredChunk {
  points: readonly TrackPoint[];
  /** The route progress when the chunk was written. */
  nextIndex: number;
}

const getChunkPrefix = (walkId: string): string => `activeWalk/chunks/${walkId}/`;

/** Keeps the walk in progress on disk, writing only what changed. */
export class ActiveWalkStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  async load(continuedAtMs: number): Promise<ActiveWalk | null> {
    const [session] = await this.storage.read<WalkSession>([SESSION_KEY]);
    if (!session) return null;

    const prefix = getChunkPrefix(session.id);
    const keys = await this.storage.listKeys(prefix);
    const chunks = await this.storage.read<StoredChunk>(keys.map((_, index) => prefix + index));
    const track = chunks.flatMap((chunk) => chunk?.points ?? []);
    return restoreActiveWalk(session, track, chunks.at(-1)?.nextIndex ?? 0, continuedAtMs);
  }

  /** Writes the parts of `walk` that differ from `stored`, the state of the last successful call. */
  async save(walk: ActiveWalk, stored: ActiveWalk | null): Promise<void> {
    const entries: [string, unknown][] = [];
    if (walk.session !== stored?.session) entries.push([SESSION_KEY, walk.session]);
    if (walk.lastChunk !== stored?.lastChunk) {
      const firstIndex = stored?.fullChunks.length ?? 0;
      const nextIndex = walk.progress?.nextIndex ?? 0;
      for (const [offset, points] of [...walk.fullChunks.slice(firstIndex), walk.lastChunk].entries()) {
        const chunk: StoredChunk = { points, nextIndex };
        entries.push([getChunkPrefix(walk.session.id) + (firstIndex + offset), chunk]);
      }
    }
    if (entries.length > 0) await this.storage.write(entries);
  }

  async clear(): Promise<void> {
    // The session is removed first, so that an interruption never restores a partial track.
    await this.storage.remove([SESSION_KEY]);
    await this.storage.remove(await this.storage.listKeys('activeWalk/'));
  }
}
