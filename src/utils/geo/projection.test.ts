import { createCoordinate, createPath, TRACK_ORIGIN } from '@test/syntheticTracks';

import { calculateDistanceM } from './geodesy';
import { fitViewport, formatSvgPoints, projectCoordinate, unprojectPoint } from './projection';

const size = { width: 220, height: 220 };

describe('projection', () => {
  it('fits a path inside the padding, north up, with its proportions', () => {
    const path = createPath([0, 0], [0, 400], [200, 400]);

    expect(formatSvgPoints(fitViewport(path, size, 10)!, path)).toBe('60.0,210.0 60.0,10.0 160.0,10.0');
  });

  it('centres a single point', () => {
    expect(formatSvgPoints(fitViewport([TRACK_ORIGIN], size, 10)!, [TRACK_ORIGIN])).toBe('110.0,110.0');
  });

  it('converts a screen point back to its coordinate', () => {
    const viewport = { ...size, center: TRACK_ORIGIN, metresPerPixel: 3 };
    const coordinate = createCoordinate(120, -75);

    const restored = unprojectPoint(viewport, projectCoordinate(viewport, coordinate));

    expect(calculateDistanceM(restored, coordinate)).toBeCloseTo(0);
  });
});
