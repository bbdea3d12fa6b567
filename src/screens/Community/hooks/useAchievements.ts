import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { useRecords } from '@/hooks/useRecords';
import { weightRecords } from '@/sync/areas/trackers';
import { walkRecords } from '@/sync/areas/walks';
import { workoutRecords } from '@/sync/areas/workouts';
import type { DraftAttachment } from '@/utils/community/postDraft';
import { type LocalDate, parseLocalDate } from '@/utils/dates';

const MAX_RECENT_COUNT = 20;

export interface AchievementOption extends DraftAttachment {
  date: LocalDate;
  at: string;
}

const compareInstants = (first: { at: string }, second: { at: string }): number =>
  first.at.localeCompare(second.at);

/** Returns everything on this phone that she can attach to a post, newest first. */
export function useAchievements(): AchievementOption[] {
  const workouts = useRecords(workoutRecords).records.filter(({ completed }) => completed);
  const walks = useRecords(walkRecords).records;
  const [firstWeight, ...laterWeights] = [...useRecords(weightRecords).records].sort(compareInstants);

  const options: AchievementOption[] = [
    ...workouts.map(
      ({ id, date, startedAt, videoId, title, completedSec, kcalBurned }): AchievementOption => ({
        refId: id,
        date,
        at: startedAt,
        preview: { type: 'workout', videoId, title, durationSec: completedSec, kcalBurned, thumbUrl: null },
      }),
    ),
    ...walks.map(({ id, date, startedAt, distanceM, durationSec, elevationGainM }): AchievementOption => ({
      refId: id,
      date,
      at: startedAt ?? date,
      preview: { type: 'walk', distanceM, durationSec, elevationGainM },
    })),
    ...laterWeights.map(({ id, date, at, weightKg }): AchievementOption => ({
      refId: id,
      date,
      at,
      preview: {
        type: 'weight',
        changeKg: weightKg - firstWeight!.weightKg,
        dayCount: differenceInCalendarDays(parseLocalDate(date), parseLocalDate(firstWeight!.date)),
      },
    })),
  ];
  return options.sort(compareInstants).reverse();
}

/** Returns the newest of `options`, with only the latest weight among them. */
export function selectRecentAchievements(options: AchievementOption[]): AchievementOption[] {
  const latestWeight = options.find(({ preview }) => preview.type === 'weight');
  return options
    .filter((option) => option.preview.type !== 'weight' || option === latestWeight)
    .slice(0, MAX_RECENT_COUNT);
}
