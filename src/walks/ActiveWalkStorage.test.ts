import {
  applyFix,
  createActiveWalk,
  getTrack,
  isRecording,
  MAX_TRACK_POINT_COUNT,
} from '@/utils/walks/activeWalk';
import { createMemoryStorage } from '@test/memoryStorage';
import { createCoordinate, createStraightFixes, TRACK_START_MS } from '@test/syntheticTracks';

import { ActiveWalkStorage } from './ActiveWalkStorage';

const emptyWalk = createActiveWalk({
  id: 'walk',
  date: '2027-01-11',
  route: null,
  startedAtMs: TRACK_START_MS,
  closedIntervals: [],
  resumedAtMs: TRACK_START_MS,
});
// Each of these fixes adds one point.
const fixes = createStraightFixes(14 * (MAX_TRACK_POINT_COUNT + 10), { intervalSec: 10 });
const recordPoints = (pointCount: number) => fixes.slice(0, pointCount).reduce(applyFix, emptyWalk);

async function measureWrittenLength(pointCount: number) {
  const storage = createMemoryStorage();
  const walk = recordPoints(pointCount - 1);
  await new ActiveWalkStorage(storage).save(applyFix(walk, fixes[pointCount - 1]!), walk);
  return [...storage.textByKey.values()].join('').length;
}

it('writes as much for point 10,000 as for point 100', async () => {
  expect((await measureWrittenLength(10_000)) / (await measureWrittenLength(100))).toBeCloseTo(1, 1);
});

it('loads the chunks of a long track in order', async () => {
  const storage = new ActiveWalkStorage(createMemoryStorage());
  const walk = recordPoints(620);

  await storage.save(walk, null);

  expect(getTrack((await storage.load(TRACK_START_MS))!)).toEqual(getTrack(walk));
});

it('continues a walk that is stored in format 1', async () => {
  const storage = createMemoryStorage();
  const points = [0, 1].map((index) => ({
    ...createCoordinate(0, 14 * index),
    ele: 50,
    t: TRACK_START_MS + 10_000 * index,
  }));
  await storage.write([
    ['activeWalk/session', emptyWalk.session],
    ['activeWalk/chunks/walk/0', { points, nextIndex: 0 }],
  ]);

  const restored = (await new ActiveWalkStorage(storage).load(TRACK_START_MS))!;

  expect(fixes.slice(2, 11).reduce(applyFix, restored).statistics.distanceM).toBeCloseTo(140, -0.5);
});

it("pauses a walk at the server's limit of points", () => {
  const walk = recordPoints(fixes.length);

  expect([getTrack(walk).length, isRecording(walk)]).toEqual([MAX_TRACK_POINT_COUNT, false]);
});
