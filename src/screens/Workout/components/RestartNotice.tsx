import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useSave } from '@/hooks/useSave';
import type { WorkoutParams } from '@/navigation/routes/workout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { formatTimer } from '@/utils/dates';

import { useSavedProgress } from '../hooks/useSavedProgress';
import { removeProgress } from '../WorkoutTracker';

/** Offers to play an unfinished workout from its start. Renders nothing for any other workout. */
export function RestartNotice({ videoId, planDayId }: WorkoutParams): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const member = useMember();
  const save = useSave();
  const progress = useSavedProgress().find((saved) => saved.videoId === videoId);
  if (!progress) return null;

  async function restart(): Promise<void> {
    if (await save(removeProgress(member, videoId))) navigation.navigate('Player', { videoId, planDayId });
  }

  return (
    <Notice
      icon={CirclePause}
      message={t('player.stoppedAt', { time: formatTimer(progress.positionSec) })}
      actionLabel={t('player.startOver')}
      onAction={() => void restart()}
    />
  );
}
