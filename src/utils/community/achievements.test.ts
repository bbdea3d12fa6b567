import { describeAchievement } from './achievements';

it("describes a weight change in the reader's units", () => {
  expect(describeAchievement({ type: 'weight', changeKg: -2, dayCount: 21 }, 'imperial')).toEqual({
    title: 'Down 4.4 lb',
    details: 'In 21 days',
  });
});
