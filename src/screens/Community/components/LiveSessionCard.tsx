import Radio from 'lucide-react-native/icons/radio';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { LiveSessionDetails } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';
import { useToast } from '@/components/ToastProvider';
import { spacing } from '@/constants/layout';
import { useNow } from '@/hooks/useClock';
import { formatCountdown, formatSessionStart } from '@/utils/community/times';

import { AskQuestionSheet } from '../modals/AskQuestionSheet';

const COUNTDOWN_INTERVAL_MS = 15_000;

interface LiveSessionCardProps {
  session: LiveSessionDetails | null;
  /** A link below the buttons. */
  children?: ReactNode;
}

export function LiveSessionCard({ session, children }: LiveSessionCardProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const [isAsking, setIsAsking] = useState(false);

  // A cached session may have expired while the phone was offline.
  if (!session || new Date(session.expiresAt) <= now) {
    return (
      <FeaturedCard title={t('community.live.title')} description={t('community.live.none')}>
        {children}
      </FeaturedCard>
    );
  }

  const { streamUrl, topic, questionCount } = session;
  const startsAt = new Date(session.startsAt);
  const time = streamUrl ? t('community.live.onAir') : formatSessionStart(startsAt, now);
  const joinStream = (): void => {
    if (streamUrl)
      Linking.openURL(streamUrl).catch(() => showToast({ message: t('community.live.joinFailed') }));
  };

  return (
    <FeaturedCard
      title={t('community.live.title')}
      badge={streamUrl ? t('community.live.liveNow') : formatCountdown(startsAt, now)}
      description={
        questionCount > 0 ? t('community.live.timeAndQuestions', { time, count: questionCount }) : time
      }
    >
      {topic ? (
        <AppText variant="bodyStrong" color="onPrimary">
          {topic}
        </AppText>
      ) : null}
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="onPrimary"
          label={t('community.live.ask')}
          onPress={() => setIsAsking(true)}
          style={styles.askButton}
        />
        <Button
          size="small"
          variant="onPrimary"
          icon={Radio}
          label={t('community.live.join')}
          disabled={!streamUrl}
          onPress={joinStream}
          style={styles.joinButton}
        />
      </View>
      {children}
      <AskQuestionSheet sessionId={session.id} visible={isAsking} onClose={() => setIsAsking(false)} />
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  askButton: { flexGrow: 2 },
  joinButton: { flexGrow: 1 },
});
