import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VideoSummary } from '@/api/generated';
import { ListRow } from '@/components/ListRow';

interface WorkoutRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  video: VideoSummary;
}

export function WorkoutRow({ video, ...rowProps }: WorkoutRowProps): ReactNode {
  const { t } = useTranslation();
  const duration = t('billing.packages.minutes', { minutes: Math.ceil(video.durationSec / 60) });
  return (
    <ListRow
      image={video.thumbUrl}
      icon={Dumbbell}
      title={video.title}
      subtitle={`${duration} · ${t(`plan.levels.${video.level}`)}`}
      {...rowProps}
    />
  );
}
