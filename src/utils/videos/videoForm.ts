import { z } from 'zod';

import type { Category, Focus, Level, TimedCue, VideoInput } from '@/api/generated';
import { i18next } from '@/locales';

import { formatTimer } from '../dates';
import { parseWholeNumber } from '../numbers';
import { createTextSchema } from '../textSchema';

export const FOCUSES: Focus[] = [
  'full_body',
  'cardio',
  'abs',
  'legs',
  'glutes',
  'hips',
  'back',
  'upper_body',
];
export const VIDEO_LIMITS = { title: 60, description: 500, cueName: 40, cueTip: 120, cueCount: 200 };

export interface CueFields {
  minutes: string;
  seconds: string;
  name: string;
  tip: string;
}

function createText(max: number): z.ZodString {
  return createTextSchema(max, i18next.t('adminVideos.editor.tooLong', { max }));
}

function createRequiredText(max: number): z.ZodString {
  return createText(max).min(1, i18next.t('adminVideos.editor.required'));
}

/** An empty field counts as 0. */
function createTimePart() {
  return z
    .string()
    .transform((text) => (text.trim() ? parseWholeNumber(text) : 0))
    .pipe(
      z.number(i18next.t('adminVideos.cues.wholeNumber')).min(0, i18next.t('adminVideos.cues.wholeNumber')),
    );
}

export function createVideoSchema(): z.ZodType<VideoInput, VideoInput> {
  return z.object({
    title: createRequiredText(VIDEO_LIMITS.title),
    description: createText(VIDEO_LIMITS.description),
    category: z.custom<Category>(),
    level: z.custom<Level>(),
    focus: z.custom<Focus>(),
    premium: z.boolean(),
    lowImpact: z.boolean(),
    hasOwnAudio: z.boolean(),
    cues: z.custom<TimedCue[]>(),
  });
}

export function createCueSchema(durationSec: number, otherCues: TimedCue[]): z.ZodType<TimedCue, CueFields> {
  return z
    .object({
      minutes: createTimePart(),
      seconds: createTimePart(),
      name: createRequiredText(VIDEO_LIMITS.cueName),
      tip: createText(VIDEO_LIMITS.cueTip),
    })
    .transform(({ minutes, seconds, name, tip }) => ({ atSec: minutes * 60 + seconds, name, tip }))
    .refine(({ atSec }) => atSec < durationSec, {
      path: ['seconds'],
      message: i18next.t('adminVideos.cues.afterEnd', { time: formatTimer(durationSec) }),
    })
    .refine(({ atSec }) => otherCues.every((cue) => cue.atSec !== atSec), {
      path: ['seconds'],
      message: i18next.t('adminVideos.cues.timeTaken'),
    });
}

export function toCueFields({ atSec, name, tip }: TimedCue): CueFields {
  return { minutes: String(Math.floor(atSec / 60)), seconds: String(atSec % 60), name, tip };
}

export function toVideoInput(video: VideoInput): VideoInput {
  const { title, description, category, level, focus, premium, lowImpact, hasOwnAudio, cues } = video;
  return { title, description, category, level, focus, premium, lowImpact, hasOwnAudio, cues };
}
