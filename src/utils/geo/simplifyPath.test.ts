import { createCoordinate, createFixes, createPath } from '@test/syntheticTracks';

import { reducePath, simplifyPath } from './simplifyPath';

describe('simplifyPath', () => {
  it('keeps the turning point of an out-and-back walk', () => {
    expect(simplifyPath(createFixes(createPath([0, 0], [0, 400], [0, 0])), 5)).toHaveLength(3);
  });
});

describe('reducePath', () => {
  it('returns at most maxPointCount points, with both ends', () => {
    const path = Array.from({ length: 400 }, (_, index) => createCoordinate((index % 2) * 30, index * 20));

    const reduced = reducePath(path, 5, 50);

    expect(reduced.length).toBeLessThanOrEqual(50);
    expect([reduced[0], reduced.at(-1)]).toEqual([path[0], path.at(-1)]);
  });
});
