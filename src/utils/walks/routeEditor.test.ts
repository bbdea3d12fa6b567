import { createCoordinate, createPath } from '@test/syntheticTracks';

import {
  createRouteEditorState,
  getRoutePath,
  MAX_ROUTE_POINT_COUNT,
  reduceRouteEditor,
  type RouteEditorAction,
} from './routeEditor';

const path = createPath([0, 0], [0, 200], [200, 200]);
const [first, second, third] = path;
const coordinate = createCoordinate(50, 50);

const editPath = (...actions: RouteEditorAction[]) =>
  getRoutePath(actions.reduce(reduceRouteEditor, createRouteEditorState(path)));

describe('reduceRouteEditor', () => {
  it('appends a pressed coordinate', () => {
    expect(editPath({ type: 'mapPressed', coordinate })).toEqual([...path, coordinate]);
  });

  it('moves the selected point to a pressed coordinate', () => {
    const edited = editPath({ type: 'pointPressed', index: 1 }, { type: 'mapPressed', coordinate });

    expect(edited).toEqual([first, coordinate, third]);
  });

  it('inserts a midpoint after the selected point', () => {
    const edited = editPath({ type: 'pointPressed', index: 0 }, { type: 'pointInserted' });

    const midpoint = { lat: expect.closeTo(createCoordinate(0, 100).lat, 7), lng: first!.lng };
    expect(edited).toEqual([first, midpoint, second, third]);
  });

  it('deletes the selected point', () => {
    expect(editPath({ type: 'pointPressed', index: 1 }, { type: 'pointDeleted' })).toEqual([first, third]);
  });

  it('keeps a loop closed when its first point moves', () => {
    const edited = editPath({ type: 'loopToggled' }, { type: 'pointMoved', index: 0, coordinate });

    expect(edited).toEqual([coordinate, second, third, coordinate]);
  });

  it('undoes one edit at a time', () => {
    const edited = editPath({ type: 'mapPressed', coordinate }, { type: 'loopToggled' }, { type: 'undone' });

    expect(edited).toEqual([...path, coordinate]);
  });

  it('recognises a saved loop', () => {
    expect(createRouteEditorState([...path, first!])).toMatchObject({ points: path, isLoop: true });
  });

  it('refuses a point beyond the limit', () => {
    const fullPath = Array.from({ length: MAX_ROUTE_POINT_COUNT }, (_, index) => createCoordinate(0, index));
    const state = createRouteEditorState(fullPath);

    expect(reduceRouteEditor(state, { type: 'mapPressed', coordinate })).toBe(state);
  });
});
