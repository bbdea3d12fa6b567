import { memo, type ReactNode } from 'react';
import { G, Polyline } from 'react-native-svg';

import type { MapLine } from '@/services/MapView';
import { formatSvgPoints, projectCoordinate, type Viewport } from '@/utils/geo/projection';
import type { Coordinate } from '@/utils/geo/types';
import { roundTo } from '@/utils/numbers';

import { LINE_STYLES } from './mapStyles';

interface LineProps extends Omit<MapLine, 'id'>, Coordinate {
  metresPerPixel: number;
}

/** Draws `path` in pixels from the origin at `lat`, `lng`. */
const Line = memo(function Line({ path, kind, lat, lng, metresPerPixel }: LineProps) {
  const { color, width, dashes } = LINE_STYLES[kind];
  return (
    <Polyline
      points={formatSvgPoints({ center: { lat, lng }, metresPerPixel, width: 0, height: 0 }, path)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function SvgMapLines({
  lines,
  viewport,
}: {
  lines: readonly MapLine[];
  viewport: Viewport;
}): ReactNode {
  // The origin moves in steps of about 1 km, so a small camera move translates the lines without projecting them.
  const origin = { lat: roundTo(viewport.center.lat, 2), lng: roundTo(viewport.center.lng, 2) };
  const { x, y } = projectCoordinate(viewport, origin);
  return (
    <G transform={`translate(${x} ${y})`}>
      {lines.map(({ id, path, kind }) => (
        <Line key={id} path={path} kind={kind} {...origin} metresPerPixel={viewport.metresPerPixel} />
      ))}
    </G>
  );
}
