import { type ReactNode, useId } from 'react';
import { Circle, Defs, Ellipse, G, Path, Pattern, Rect } from 'react-native-svg';

import type { MapBackgroundProps } from '@/components/map/SvgMap';
import { projectCoordinate } from '@/utils/geo/projection';

import { TRACK_ORIGIN } from '../../test/syntheticTracks';

// All shapes are in metres east (x) and south (y) of TRACK_ORIGIN.
const PALETTE = { land: '#edf1f6', building: '#e0e6ee', park: '#d3ecd9', tree: '#b9dfc3', water: '#c3dcf8' };
const EXTENT_M = 20_000;
const BUILDINGS =
  'M16 16h38v34H16zM62 16h42v22H62zM76 46h28v52H76zM16 60h24v46H16zM16 116h48v28H16zM74 108h30v36H74z';
const PARK = 'M128-8V-318Q230-385 340-340T436-170Q425-60 330 8H250Z';
const PARK_PATHS =
  'M120-300L200-335 300-325 375-265 405-170 375-80 300-15 240 0M120-160Q230-130 260-190T375-265';
const RIVER = 'M-3000 420C-1500 100-700 330-300 270S200 220 500 255S1500 400 3000 120';
// prettier-ignore
const TREES = [
  [160, -270], [185, -290], [215, -265], [160, -60], [185, -40], [170, -95], [320, -285],
  [345, -180], [360, -150], [250, -295], [215, -70], [300, -60], [165, -215],
];

/** An invented town for the preview, where the platform's map tiles are not available. */
export function DrawnTown({ viewport }: MapBackgroundProps): ReactNode {
  const patternId = useId();
  const { x, y } = projectCoordinate(viewport, TRACK_ORIGIN);
  return (
    <G transform={`translate(${x} ${y}) scale(${1 / viewport.metresPerPixel})`}>
      <Defs>
        <Pattern id={patternId} width={120} height={160} patternUnits="userSpaceOnUse">
          <Rect width={120} height={160} fill="white" />
          <Rect x={7} y={7} width={106} height={146} rx={6} fill={PALETTE.land} />
          <Path d={BUILDINGS} fill={PALETTE.building} />
        </Pattern>
      </Defs>
      <Rect
        x={-EXTENT_M}
        y={-EXTENT_M}
        width={2 * EXTENT_M}
        height={2 * EXTENT_M}
        fill={`url(#${patternId})`}
      />
      <Path d={RIVER} fill="none" stroke={PALETTE.park} strokeWidth={110} />
      <Path d={RIVER} fill="none" stroke={PALETTE.water} strokeWidth={62} />
      <Path d="M0 160V340M480 160V340" stroke="white" strokeWidth={14} />
      <Path d={PARK} fill={PALETTE.park} stroke="white" strokeWidth={8} strokeLinejoin="round" />
      <Path d={PARK_PATHS} fill="none" stroke="white" strokeWidth={5} strokeLinejoin="round" />
      <Ellipse cx={285} cy={-115} rx={44} ry={28} fill={PALETTE.water} />
      {TREES.map(([cx, cy]) => (
        <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={11} fill={PALETTE.tree} />
      ))}
    </G>
  );
}
