import CirclePlay from 'lucide-react-native/icons/circle-play';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { describeEffort } from '@/utils/videos/videoText';
import restImage from '@assets/illustrations/rest.webp';

import { getDayStatus } from '../dayStatus';
import type { MemberPlanDay } from '../hooks/usePlan';
import { usePlanActions } from '../hooks/usePlanActions';

interface UpcomingDayRowProps {
  day: MemberPlanDay;
}

export function UpcomingDayRow({ day }: UpcomingDayRowProps): ReactNode {
  const { t } = useTranslation();
  const { openDay } = usePlanActions();
  const { video } = day;
  const status = getDayStatus(day);
  const isPlayable = status === 'available' && video !== null;
  const eyebrowKey =
    status === 'available' || status === 'premium' || status === 'recovery' ? status : 'plain';
  return (
    <ListCard>
      <ListRow
        imageShape="wide"
        icon={Dumbbell}
        image={video ? { uri: video.thumbUrl } : restImage}
        tone={status === 'available' ? 'primary' : 'neutral'}
        eyebrow={t(`plan.eyebrow.${eyebrowKey}`, { day: day.dayIndex })}
        title={video?.title ?? t('plan.rest.title')}
        subtitle={video ? describeEffort(video.durationSec, video.kcalEstimate) : t('plan.rest.summary')}
        trailing={
          (isPlayable && <CirclePlay size={30} color={colors.primary} />) ||
          (day.needsPremium && <Lock size={18} color={colors.pointsText} />)
        }
        chevron={!isPlayable && !day.needsPremium}
        onPress={() => openDay(day)}
      />
    </ListCard>
  );
}
