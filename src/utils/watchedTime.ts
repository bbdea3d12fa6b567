/** A played stretch of a video, in seconds. */
export type TimeSpan = [startSec: number, endSec: number];

const COMPLETION_RATIO = 0.8;

/** Returns `spans` with `added` merged in: sorted, with no overlap. */
export function addSpan(spans: TimeSpan[], added: TimeSpan): TimeSpan[] {
  const touching = spans.filter(([start, end]) => end >= added[0] && start <= added[1]);
  const merged: TimeSpan = [
    Math.min(added[0], ...touching.map(([start]) => start)),
    Math.max(added[1], ...touching.map(([, end]) => end)),
  ];
  return [...spans.filter((span) => !touching.includes(span)), merged].sort((a, b) => a[0] - b[0]);
}

/** Returns the whole seconds played at least once. */
export function countWatchedSeconds(spans: TimeSpan[]): number {
  return Math.round(spans.reduce((sum, [start, end]) => sum + end - start, 0));
}

export function calculateRequiredSeconds(durationSec: number): number {
  return Math.ceil(durationSec * COMPLETION_RATIO);
}

/** Returns the start of the first stretch of more than a second that was not played. */
export function findFirstUnwatchedSec(spans: TimeSpan[]): number {
  return spans.reduce((positionSec, [start, end]) => (start <= positionSec + 1 ? end : positionSec), 0);
}
