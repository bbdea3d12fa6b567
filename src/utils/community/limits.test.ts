import { isTooLong } from './limits';

it.each([
  [1000, false],
  [1001, true],
])('counts %d emoji as that many characters, as the server does', (emojiCount, expected) => {
  expect(isTooLong('💪'.repeat(emojiCount), 'post')).toBe(expected);
});

it('ignores surrounding whitespace', () => {
  expect(isTooLong(` ${'a'.repeat(1000)}\n`, 'post')).toBe(false);
});
