import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { i18next } from '@/locales';
import type { Clock } from '@/services/Clock';
import { MAX_LENGTHS } from '@/utils/community/limits';
import { createTextSchema } from '@/utils/textSchema';

const DEFAULT_START_HOUR = 19;
const STREAM_URL_PATTERN = /^https:\/\/[^\s/.]+(\.[^\s/.]+)+(\/\S*)?$/i;

export interface SessionForm {
  topic: string;
  startsAt: Date;
  streamUrl: string;
  isRepeated: boolean;
}

export function createSessionForm(now: Date): SessionForm {
  const startsAt = setHours(startOfDay(addDays(now, 1)), DEFAULT_START_HOUR);
  return { topic: '', startsAt, streamUrl: '', isRepeated: false };
}

/** Returns the first weekly repeat of `startsAt` that is after `now`, at the same local time of day. */
export function calculateNextRepeat(startsAt: Date, now: Date): Date {
  return addWeeks(startsAt, Math.max(differenceInWeeks(now, startsAt), 0) + 1);
}

/** Adds the scheme that people leave out when they type a link. */
function addScheme(link: string): string {
  return link.includes('://') ? link : `https://${link}`;
}

/** An unchanged start, `savedStartsAt`, stays valid after it has passed. */
export function createSessionSchema(
  clock: Pick<Clock, 'now'>,
  savedStartsAt?: Date,
): z.ZodType<SessionForm, SessionForm> {
  return z.object({
    topic: createTextSchema(MAX_LENGTHS.topic, i18next.t('community.editor.errors.topic')),
    startsAt: z
      .date()
      .refine(
        (startsAt) => startsAt > clock.now() || startsAt.getTime() === savedStartsAt?.getTime(),
        i18next.t('community.editor.errors.startsAt'),
      ),
    streamUrl: z
      .string()
      .trim()
      .overwrite(addScheme)
      .regex(STREAM_URL_PATTERN, i18next.t('community.editor.errors.streamUrl')),
    isRepeated: z.boolean(),
  });
}
