import { countCharacters } from '../text';

/** The server's limits, in code points after trimming. */
export const MAX_LENGTHS = { post: 1000, comment: 500, question: 300, answer: 1000, topic: 80 };

export function isTooLong(text: string, kind: keyof typeof MAX_LENGTHS): boolean {
  return countCharacters(text.trim()) > MAX_LENGTHS[kind];
}
