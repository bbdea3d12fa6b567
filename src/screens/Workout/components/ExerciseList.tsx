import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSegment } from '@/api/generated';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatTimer } from '@/utils/dates';

import { formatSegmentName } from '../formatSegmentName';

interface ExerciseListProps {
  exercises: VideoSegment[];
}

/** Lists each move of each phase once, with the number of its rounds. */
export function ExerciseList({ exercises }: ExerciseListProps): ReactNode {
  const { t } = useTranslation();
  return [...new Set(exercises.map(({ phase }) => phase))].map((phase) => {
    const phaseExercises = exercises.filter((exercise) => exercise.phase === phase);
    const names = phaseExercises.map(formatSegmentName);
    return (
      <Fragment key={phase}>
        <SectionHeader title={t(`player.phases.${phase}`)} />
        <ListCard>
          {[...new Set(names)].map((name) => {
            const { thumbUrl, durationSec } = phaseExercises[names.indexOf(name)]!;
            const count = names.filter((otherName) => otherName === name).length;
            return (
              <ListRow
                key={name}
                imageShape="wide"
                image={thumbUrl ? { uri: thumbUrl } : undefined}
                title={name}
                subtitle={t('player.rounds', { count, time: formatTimer(durationSec) })}
              />
            );
          })}
        </ListCard>
      </Fragment>
    );
  });
}
