import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MemberPlanDay } from '@/screens/Plan/hooks/usePlan';
import { useMember } from '@/session/hooks';
import { formatTimer } from '@/utils/dates';

import { useSavedProgress } from '../hooks/useSavedProgress';
import { removeProgress } from '../WorkoutTracker';

interface StartActionsProps {
  videoId: string;
  day: MemberPlanDay | undefined;
  isLocked: boolean;
  isDownloaded: boolean;
}

export function StartActions({ videoId, day, isLocked, isDownloaded }: StartActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const member = useMember();
  const save = useSave();
  const isOnline = useIsOnline();
  const progress = useSavedProgress().find((saved) => saved.videoId === videoId);
  const start = (): void => navigation.navigate('Player', { videoId, planDayId: day?.id });

  async function startOver(): Promise<void> {
    if (await save(removeProgress(member, videoId))) start();
  }

  if (isLocked || day?.needsPremium)
    return <Button icon={Lock} label={t('player.unlock')} onPress={() => navigation.navigate('Paywall')} />;
  if (day?.state === 'locked') return <Notice message={t('plan.notReached', { day: day.dayIndex - 1 })} />;
  if (!isOnline && !isDownloaded)
    return <Notice variant="warning" icon={CloudOff} message={t('player.notSaved')} />;
  if (!progress)
    return (
      <Button
        icon={Play}
        label={t(day?.state === 'done' ? 'player.repeat' : 'player.start')}
        onPress={start}
      />
    );
  return (
    <>
      <Button
        icon={Play}
        label={t('player.resumeAt', { time: formatTimer(progress.positionSec) })}
        onPress={start}
      />
      <Button variant="ghost" label={t('player.startOver')} onPress={() => void startOver()} />
    </>
  );
}
