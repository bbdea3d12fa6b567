import type { MapLine } from '@/services/MapView';
import { findGaps, splitTrack } from '@/utils/geo/trackSegments';
import type { TrackPoint } from '@/utils/geo/types';
import type { ActiveWalk } from '@/utils/walks/activeWalk';

export function buildTrackLines(track: readonly TrackPoint[], idPrefix = 'track'): MapLine[] {
  return [
    ...findGaps(track).map((path, index): MapLine => ({ id: `${idPrefix}/gap/${index}`, path, kind: 'gap' })),
    ...splitTrack(track).map((path, index): MapLine => ({
      id: `${idPrefix}/${index}`,
      path,
      kind: 'walked',
    })),
  ];
}

const linesByChunk = new WeakMap<readonly TrackPoint[], MapLine[]>();

/** Returns the same lines for an unchanged chunk, so that a fix redraws only the last one. */
export function buildActiveWalkLines({ fullChunks, lastChunk }: ActiveWalk): MapLine[] {
  return [...fullChunks, lastChunk].flatMap((chunk, index) => {
    const joiningPoints = fullChunks[index - 1]?.slice(-1) ?? [];
    const lines = linesByChunk.get(chunk) ?? buildTrackLines([...joiningPoints, ...chunk], `chunk${index}`);
    linesByChunk.set(chunk, lines);
    return lines;
  });
}
