import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ComponentProps, ReactNode } from 'react';

import type { VideoSummary } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { describeVideo } from '@/utils/videos/videoText';

interface WorkoutRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  video: VideoSummary;
}

export function WorkoutRow({ video, ...rowProps }: WorkoutRowProps): ReactNode {
  return (
    <ListRow
      image={video.thumbUrl}
      icon={Dumbbell}
      title={video.title}
      subtitle={describeVideo(video)}
      {...rowProps}
    />
  );
}
