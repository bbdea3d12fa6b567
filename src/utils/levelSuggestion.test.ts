import { suggestLevel } from './levelSuggestion';

it.each([
  ['beginner', ['too_easy', 'too_easy'], 'intermediate'],
  ['advanced', ['too_hard', 'too_hard'], 'intermediate'],
  ['beginner', ['too_easy', null, 'too_easy'], 'intermediate'],
  ['beginner', ['too_easy', 'right', 'too_easy'], undefined],
  ['beginner', ['too_easy'], undefined],
  ['beginner', ['too_hard', 'too_hard'], undefined],
  ['advanced', ['too_easy', 'too_easy'], undefined],
] as const)('at level %s, ratings %j suggest %s', (level, ratings, expectedLevel) => {
  const workouts = ratings.map((rating, index) => ({ rating, startedAt: `2027-01-0${index + 1}T08:00:00Z` }));
  expect(suggestLevel(level, workouts)).toBe(expectedLevel);
});
