import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MemberPlanDay } from '@/screens/Plan/hooks/usePlan';
import { formatTimer } from '@/utils/dates';

import { SkipDayButton } from './SkipDayButton';
import { useSavedProgress } from '../hooks/useSavedProgress';

interface StartActionsProps {
  videoId: string;
  day: MemberPlanDay | undefined;
  isLocked: boolean;
  /** She is offline, and the video is not downloaded. */
  needsConnection: boolean;
}

export function StartActions({ videoId, day, isLocked, needsConnection }: StartActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const progress = useSavedProgress().find((saved) => saved.videoId === videoId);

  if (isLocked || day?.needsPremium)
    return <Button icon={Lock} label={t('player.unlock')} onPress={() => navigation.navigate('Paywall')} />;
  if (day?.state === 'locked') return <Notice message={t('plan.notReached', { day: day.dayIndex - 1 })} />;

  const startLabel = progress
    ? t('player.resumeAt', { time: formatTimer(progress.positionSec) })
    : t(day?.state === 'done' ? 'player.repeat' : 'player.start');
  return (
    <View style={styles.row}>
      {day?.state === 'available' && <SkipDayButton day={day} style={styles.skipButton} />}
      {needsConnection ? (
        <Button
          variant="tonal"
          icon={Download}
          label={t('library.saved.screenTitle')}
          onPress={() => navigation.navigate('SavedVideos')}
          style={styles.mainButton}
        />
      ) : (
        <Button
          icon={Play}
          label={startLabel}
          onPress={() => navigation.navigate('Player', { videoId, planDayId: day?.id })}
          style={styles.mainButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  skipButton: { flexGrow: 1 },
  mainButton: { flexGrow: 8, maxWidth: '100%' },
});
