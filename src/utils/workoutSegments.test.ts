import { buildTenMinuteVideo } from '@test/factories/plan';

import { findCue, locatePosition, summarizePhases } from './workoutSegments';

const { segments } = buildTenMinuteVideo();

it('counts down to the end of the current exercise', () => {
  expect(locatePosition(segments, 600, 98.2)).toMatchObject({ exerciseNumber: 2, remainingSec: 22 });
});

it('skips back to the start of an exercise that is under way', () => {
  expect(locatePosition(segments, 600, 70).backSec).toBe(60);
});

it('skips back to the previous exercise just after a start', () => {
  expect(locatePosition(segments, 600, 61).backSec).toBe(0);
});

it('skips by 15 seconds in a video without segments', () => {
  expect(locatePosition([], 600, 100)).toMatchObject({ backSec: 85, forwardSec: 115, remainingSec: 500 });
});

it('finds a cue in exactly one of two adjacent spans', () => {
  expect([findCue(segments, [59.75, 60]), findCue(segments, [60, 60.25])?.text]).toEqual([
    undefined,
    'Move 2. Go.',
  ]);
});

it('counts the left and right sides of a move as one round', () => {
  const lunges = (['left', 'right', 'left', 'right'] as const).map((side) => ({ ...segments[0]!, side }));
  expect(summarizePhases(lunges)[0]!.moves).toMatchObject([{ roundCount: 2 }]);
});

it("includes rests in a phase's duration", () => {
  const rest = { ...segments[1]!, kind: 'rest' as const, durationSec: 15 };
  expect(summarizePhases([segments[0]!, rest])[0]!.durationSec).toBe(75);
});
