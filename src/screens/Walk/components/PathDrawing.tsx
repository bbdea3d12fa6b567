import { memo } from 'react';
import Svg, { Polyline } from 'react-native-svg';

import { fitViewport, formatSvgPoints, type Size } from '@/utils/geo/projection';
import { simplifyPath } from '@/utils/geo/simplifyPath';
import type { Coordinate } from '@/utils/geo/types';

const TOLERANCE_PIXELS = 0.25;

interface PathDrawingProps extends Size {
  segments: readonly (readonly Coordinate[])[];
  color: string;
  strokeWidth: number;
}

/** The shape of a route or a walk, without a map. */
export const PathDrawing = memo(function PathDrawing({
  segments,
  color,
  strokeWidth,
  ...size
}: PathDrawingProps) {
  const viewport = fitViewport(segments.flat(), size, strokeWidth);
  return (
    <Svg {...size}>
      {viewport &&
        segments.map((segment, index) => (
          <Polyline
            key={index}
            points={formatSvgPoints(
              viewport,
              simplifyPath(segment, viewport.metresPerPixel * TOLERANCE_PIXELS),
            )}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
    </Svg>
  );
});
