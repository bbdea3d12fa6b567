import { getDayOfYear } from 'date-fns/getDayOfYear';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useListVideosQuery } from '@/api/generated';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { parseLocalDate, toWholeMinutes } from '@/utils/dates';

/** Offers a free Library workout at her level, a different one each day. */
export function FreeWorkoutRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const { level, lowImpact } = useProfile();
  const videos = useListVideosQuery({ level, lowImpact, premium: false, limit: 20 }).data?.items ?? [];
  const video = videos[getDayOfYear(parseLocalDate(today)) % videos.length];
  if (!video) return null;
  return (
    <ListCard>
      <ListRow
        imageShape="wide"
        icon={Dumbbell}
        image={{ uri: video.thumbUrl }}
        tone="primary"
        eyebrow={t('today.plan.freeWorkout')}
        title={video.title}
        subtitle={t('plan.videoSummary', {
          minutes: toWholeMinutes(video.durationSec),
          kcal: video.kcalEstimate,
        })}
        trailing={<CirclePlay size={30} color={colors.primary} />}
        onPress={() => navigation.navigate('Workout', { videoId: video.id })}
      />
    </ListCard>
  );
}
