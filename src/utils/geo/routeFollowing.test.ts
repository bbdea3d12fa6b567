import { createCoordinate, createFixes, createPath } from '@test/syntheticTracks';

import { followRoute } from './routeFollowing';
import type { Coordinate } from './types';

/** Returns each distinct `nextIndex` reached while walking `path`. */
function collectNextIndexes(route: Coordinate[], path: Coordinate[]) {
  let nextIndex = 0;
  const nextIndexes = createFixes(path).map((fix) => {
    nextIndex = followRoute(route, nextIndex, fix).nextIndex;
    return nextIndex;
  });
  return [...new Set(nextIndexes)];
}

const loop = createPath([0, 0], [0, 300], [300, 300], [300, 0], [0, 0]);

describe('followRoute', () => {
  it('visits the points of a loop in order', () => {
    expect(collectNextIndexes(loop, loop)).toEqual([1, 2, 3, 4, 5]);
  });

  it('visits the points of an out-and-back route in order', () => {
    const route = createPath([0, 0], [0, 200], [0, 400], [0, 200], [0, 0]);

    expect(collectNextIndexes(route, route)).toEqual([1, 2, 3, 4, 5]);
  });

  it('does not skip ahead at the crossing of a figure of eight', () => {
    const route = createPath([0, 0], [300, 300], [300, 0], [0, 300], [0, 0]);

    expect(collectNextIndexes(route, route)).toEqual([1, 2, 3, 4, 5]);
  });

  it('advances when she passes each point 30 m to one side', () => {
    const route = createPath([0, 0], [0, 200], [0, 400], [0, 600]);

    expect(collectNextIndexes(route, createPath([30, 0], [30, 500]))).toEqual([0, 1, 2, 3]);
  });

  it('rejoins the route after a shortcut', () => {
    expect(collectNextIndexes(loop, createPath([0, 0], [0, 150], [300, 150], [300, 0]))).toEqual([1, 3, 4]);
  });

  it('does not finish a loop whose start she approaches along its last segment', () => {
    expect(collectNextIndexes(loop, createPath([150, 0], [0, 0], [0, 100]))).toEqual([0, 1]);
  });

  it.each([
    { offsetM: 39.5, isOffRoute: false },
    { offsetM: 40.5, isOffRoute: true },
  ])('reports isOffRoute=$isOffRoute at $offsetM m from the middle of a segment', (expected) => {
    const { isOffRoute } = followRoute(loop, 1, createCoordinate(-expected.offsetM, 150));

    expect(isOffRoute).toBe(expected.isOffRoute);
  });

  it('measures the distance to the next point and to the end', () => {
    const { distanceToNextM, remainingM } = followRoute(loop, 2, createCoordinate(100, 300));

    expect([distanceToNextM, remainingM].map(Math.round)).toEqual([200, 800]);
  });

  it('is never off a route that she has finished', () => {
    expect(followRoute(loop, 5, createCoordinate(-500, 0))).toMatchObject({
      nextIndex: 5,
      isOffRoute: false,
    });
  });
});
