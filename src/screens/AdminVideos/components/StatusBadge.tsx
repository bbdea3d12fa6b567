import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VideoStatus } from '@/api/generated';
import { Badge } from '@/components/Badge';
import type { Tone } from '@/constants/colors';

const STATUS_TONES: Record<VideoStatus, Tone> = {
  processing: 'primary',
  failed: 'destructive',
  draft: 'warning',
  published: 'success',
  unpublished: 'neutral',
};

export function StatusBadge({ status }: { status: VideoStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Badge tone={STATUS_TONES[status]} label={t(`adminVideos.statuses.${status}`)} />
    </View>
  );
}
