import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { isTooLong } from './limits';

const DEFAULT_START_HOUR = 19;
const STREAM_URL_PATTERN = /^https:\/\/[^\s/.]+(\.[^\s/.]+)+(\/\S*)?$/i;

export interface SessionForm {
  topic: string;
  startsAt: Date;
  streamUrl: string;
  isRepeated: boolean;
}

export type SessionFormErrors = Record<'topic' | 'startsAt' | 'streamUrl', boolean>;

export function createSessionForm(now: Date): SessionForm {
  const startsAt = set(addDays(now, 1), {
    hours: DEFAULT_START_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  return { topic: '', startsAt, streamUrl: '', isRepeated: false };
}

/** Adds the scheme that people leave out when they type a link. */
export function normaliseStreamUrl(text: string): string {
  const trimmed = text.trim();
  return trimmed.includes('://') ? trimmed : `https://${trimmed}`;
}

/** An unchanged start, `savedStartsAt`, stays valid after it has passed. */
export function validateSessionForm(form: SessionForm, now: Date, savedStartsAt?: Date): SessionFormErrors {
  return {
    topic: isTooLong(form.topic, 'topic'),
    startsAt: form.startsAt <= now && form.startsAt.getTime() !== savedStartsAt?.getTime(),
    streamUrl: !STREAM_URL_PATTERN.test(normaliseStreamUrl(form.streamUrl)),
  };
}
