import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkoutRecord } from '@/api/generated';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { StatRow } from '@/components/StatRow';
import { formatTimer } from '@/utils/dates';

import { useWorkoutPoints } from '../hooks/useWorkoutPoints';

interface SummaryStatisticsProps {
  workout: WorkoutRecord;
  recentWorkouts: WorkoutRecord[];
}

export function SummaryStatistics({ workout, recentWorkouts }: SummaryStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const { points, status, streakPoints } = useWorkoutPoints(workout, recentWorkouts);
  return (
    <>
      <Card>
        <StatRow
          items={[
            { label: t('player.summary.time'), value: formatTimer(workout.completedSec) },
            { label: t('player.kcal'), value: String(workout.kcalBurned) },
            {
              label: t(status === 'pending' ? 'player.summary.pendingPoints' : 'player.summary.points'),
              value: points ? `+${points}` : '–',
              color: 'pointsText',
            },
          ]}
        />
      </Card>
      {status === 'repeat' && <Notice message={t('player.summary.repeat')} />}
      {streakPoints > 0 && (
        <Notice
          variant="success"
          icon={Flame}
          message={t('player.summary.streak', { points: streakPoints })}
        />
      )}
    </>
  );
}
