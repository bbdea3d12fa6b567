import { z } from 'zod';

import { countCharacters } from './text';

/** Trims the text and limits it to `maxLength` code points, as the server does. */
export function createTextSchema(maxLength: number, tooLongMessage?: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, tooLongMessage);
}
