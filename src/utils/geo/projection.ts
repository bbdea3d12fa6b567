import { calculateOffset, offsetCoordinate } from './geodesy';
import type { Coordinate } from './types';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A north-up view of the ground around `center`. */
export interface Viewport extends Size {
  center: Coordinate;
  metresPerPixel: number;
}

/** Stops a single point or a very short path from being magnified without bound. */
const MIN_METRES_PER_PIXEL = 0.5;

export function projectCoordinate(viewport: Viewport, coordinate: Coordinate): ScreenPoint {
  const { eastM, northM } = calculateOffset(viewport.center, coordinate);
  return {
    x: viewport.width / 2 + eastM / viewport.metresPerPixel,
    y: viewport.height / 2 - northM / viewport.metresPerPixel,
  };
}

export function unprojectPoint(viewport: Viewport, { x, y }: ScreenPoint): Coordinate {
  const { center, width, height, metresPerPixel } = viewport;
  return offsetCoordinate(center, (x - width / 2) * metresPerPixel, (height / 2 - y) * metresPerPixel);
}

/** Returns the centre and extent of `coordinates`, or null when there are none. */
function calculateBounds(
  coordinates: readonly Coordinate[],
): { center: Coordinate; widthM: number; heightM: number } | null {
  const origin = coordinates[0];
  if (!origin) return null;

  let [westM, eastM, southM, northM] = [0, 0, 0, 0];
  for (const coordinate of coordinates) {
    const offset = calculateOffset(origin, coordinate);
    westM = Math.min(westM, offset.eastM);
    eastM = Math.max(eastM, offset.eastM);
    southM = Math.min(southM, offset.northM);
    northM = Math.max(northM, offset.northM);
  }
  const center = offsetCoordinate(origin, (westM + eastM) / 2, (southM + northM) / 2);
  return { center, widthM: eastM - westM, heightM: northM - southM };
}

/** Returns the viewport that centres `coordinates` in `size`, at least `padding` pixels from each edge. */
export function fitViewport(
  coordinates: readonly Coordinate[],
  size: Size,
  padding: number,
): Viewport | null {
  const bounds = calculateBounds(coordinates);
  if (!bounds) return null;

  const metresPerPixel = Math.max(
    bounds.widthM / (size.width - 2 * padding),
    bounds.heightM / (size.height - 2 * padding),
    MIN_METRES_PER_PIXEL,
  );
  return { ...size, center: bounds.center, metresPerPixel };
}

/** Returns the `points` attribute of an SVG polyline. */
export function formatSvgPoints(viewport: Viewport, path: readonly Coordinate[]): string {
  return path
    .map((coordinate) => projectCoordinate(viewport, coordinate))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}
