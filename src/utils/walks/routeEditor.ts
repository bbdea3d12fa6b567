import { calculateDistanceM, interpolateCoordinate } from '@/utils/geo/geodesy';
import { reducePath } from '@/utils/geo/simplifyPath';
import type { Coordinate, TrackPoint } from '@/utils/geo/types';

export const MAX_ROUTE_POINT_COUNT = 500;
const WALKED_ROUTE_TOLERANCE_M = 8;

/** A closed loop stores its first point once, so that moving that point keeps the loop closed. */
interface RouteShape {
  points: readonly Coordinate[];
  isLoop: boolean;
}

export interface RouteEditorState extends RouteShape {
  selectedIndex: number | null;
  history: readonly RouteShape[];
}

export type RouteEditorAction =
  /** Moves the selected point, or appends a point when none is selected. */
  | { type: 'mapPressed'; coordinate: Coordinate }
  | { type: 'pointPressed'; index: number }
  | { type: 'pointMoved'; index: number; coordinate: Coordinate }
  /** Inserts a point halfway along the segment after the selected point (before it, for the last). */
  | { type: 'pointInserted' }
  | { type: 'pointDeleted' }
  | { type: 'selectionCleared' }
  | { type: 'loopToggled' }
  | { type: 'undone' };

const MIN_LOOP_POINT_COUNT = 2;

/** Returns the points in walking order, with the first repeated at the end of a loop. */
export function getRoutePath({ points, isLoop }: RouteShape): readonly Coordinate[] {
  return isLoop ? [...points, ...points.slice(0, 1)] : points;
}

/** Returns the corners of a walked track, with their elevations. */
export function convertTrackToRoute(track: readonly TrackPoint[]): Omit<TrackPoint, 't'>[] {
  const corners = reducePath(track, WALKED_ROUTE_TOLERANCE_M, MAX_ROUTE_POINT_COUNT);
  return corners.map(({ lat, lng, ele }) => ({ lat, lng, ele }));
}

export function createRouteEditorState(path: readonly Coordinate[]): RouteEditorState {
  const [first, last] = [path[0], path.at(-1)];
  const isLoop =
    path.length > MIN_LOOP_POINT_COUNT && !!first && !!last && calculateDistanceM(first, last) < 1;
  return { points: isLoop ? path.slice(0, -1) : path, isLoop, selectedIndex: null, history: [] };
}

/** Records an undoable edit, or refuses it when the route would exceed `MAX_ROUTE_POINT_COUNT`. */
function applyEdit(
  state: RouteEditorState,
  { points = state.points, isLoop = state.isLoop }: Partial<RouteShape>,
  selectedIndex: number | null = null,
): RouteEditorState {
  const shape = { points, isLoop: isLoop && points.length >= MIN_LOOP_POINT_COUNT };
  if (getRoutePath(shape).length > MAX_ROUTE_POINT_COUNT) return state;
  const history = [...state.history, { points: state.points, isLoop: state.isLoop }];
  return { ...shape, selectedIndex, history };
}

function movePoint(state: RouteEditorState, movedIndex: number, coordinate: Coordinate): RouteEditorState {
  const points = state.points.map((point, index) => (index === movedIndex ? coordinate : point));
  return applyEdit(state, { points });
}

function insertPoint(state: RouteEditorState, selectedIndex: number): RouteEditorState {
  const path = getRoutePath(state);
  const index = Math.min(selectedIndex + 1, path.length - 1);
  const [start, end] = [path[index - 1], path[index]];
  if (!start || !end) return state;

  const midpoint = interpolateCoordinate(start, end, 0.5);
  const points = [...state.points.slice(0, index), midpoint, ...state.points.slice(index)];
  return applyEdit(state, { points }, index);
}

export function reduceRouteEditor(state: RouteEditorState, action: RouteEditorAction): RouteEditorState {
  const { points, selectedIndex, history } = state;
  switch (action.type) {
    case 'mapPressed':
      return selectedIndex === null
        ? applyEdit(state, { points: [...points, action.coordinate] })
        : movePoint(state, selectedIndex, action.coordinate);
    case 'pointPressed':
      return { ...state, selectedIndex: action.index === selectedIndex ? null : action.index };
    case 'pointMoved':
      return movePoint(state, action.index, action.coordinate);
    case 'pointInserted':
      return selectedIndex === null ? state : insertPoint(state, selectedIndex);
    case 'pointDeleted':
      return applyEdit(state, { points: points.filter((_, index) => index !== selectedIndex) });
    case 'selectionCleared':
      return { ...state, selectedIndex: null };
    case 'loopToggled':
      return applyEdit(state, { isLoop: !state.isLoop });
    case 'undone':
      return { ...state, ...history.at(-1), selectedIndex: null, history: history.slice(0, -1) };
  }
}
