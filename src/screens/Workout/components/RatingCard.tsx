import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DifficultyRating, Level, WorkoutRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useToast } from '@/components/ToastProvider';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useMember } from '@/session/hooks';
import type { StoredValue } from '@/store/StoredValues';
import { queueProfileChange } from '@/sync/areas/profile';
import { workoutRecords } from '@/sync/areas/workouts';
import { suggestLevel } from '@/utils/levelSuggestion';

const RATINGS: DifficultyRating[] = ['too_easy', 'right', 'too_hard'];
// Ratings up to this instant led to her last change of level, and must not suggest another.
const levelChangedAtMs: StoredValue<number> = { name: 'levelChangedAtMs', defaultValue: 0 };

interface RatingCardProps {
  workout: WorkoutRecord;
  recentWorkouts: WorkoutRecord[];
}

export function RatingCard({ workout, recentWorkouts }: RatingCardProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const save = useSave();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { level } = useProfile();
  const [changedAtMs, setChangedAtMs] = useStoredValue(levelChangedAtMs);
  const suggestedLevel =
    workout.rating &&
    suggestLevel(
      level,
      recentWorkouts.filter(({ startedAt }) => Date.parse(startedAt) > changedAtMs),
    );

  async function changeLevel(newLevel: Level): Promise<void> {
    const writes = [
      setChangedAtMs(Date.parse(workout.startedAt)),
      queueProfileChange(member, { level: newLevel }),
    ];
    if (await save(Promise.all(writes)))
      showToast({ message: t(isOnline ? 'plan.adjust.saved' : 'plan.adjust.queued') });
  }

  return (
    <Card>
      <AppText variant="bodyStrong">{t('player.rating.question')}</AppText>
      <SegmentedControl
        label={t('player.rating.question')}
        options={RATINGS.map((value) => ({ value, label: t(`player.rating.${value}`) }))}
        value={workout.rating}
        onChange={(rating) => void save(member.records.update(workoutRecords, workout.id, { rating }))}
      />
      {suggestedLevel && (
        <Notice
          message={t(
            workout.rating === 'too_easy' ? 'player.rating.offerHarder' : 'player.rating.offerEasier',
          )}
          actionLabel={t('player.rating.switchLevel', { level: t(`plan.levels.${suggestedLevel}`) })}
          onAction={() => void changeLevel(suggestedLevel)}
        />
      )}
    </Card>
  );
}
