import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetNextLiveSessionQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Picture } from '@/components/Picture';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useUser } from '@/hooks/useUser';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import coachPortrait from '@assets/illustrations/coach-portrait.webp';

import { LiveSessionButtons } from './LiveSessionButtons';
import { useLiveSession } from '../hooks/useLiveSession';

/** The live Q&A card at the top of the feed. It opens her questions, or the coach's sessions. */
export function LiveSessionSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data, isLoading } = useGetNextLiveSessionQuery();
  const { session, status, title, details } = useLiveSession(data?.session ?? null);
  const isCoach = useUser()?.role === 'admin';
  const isTextLarge = useIsTextLarge();

  if (isLoading) return <Skeleton height={140} radius={radii.featured} />;
  if (!data) return null;

  const openCoachScreen = (): void =>
    session
      ? navigation.navigate('AdminLiveSession', { sessionId: session.id })
      : navigation.navigate('AdminLiveSessionEditor');
  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(isCoach ? 'AdminLiveSessions' : 'LiveSession')}
        style={styles.row}
      >
        {!isTextLarge && <Picture image={coachPortrait} style={styles.portrait} />}
        <View style={styles.text}>
          <AppText variant="label" color="onPrimaryMuted">
            {session?.state === 'scheduled'
              ? t('community.live.eyebrow', { status })
              : t('community.live.screenTitle')}
          </AppText>
          <AppText variant="section" color="onPrimary">
            {title}
          </AppText>
          <AppText variant="small" color="onPrimaryMuted" numberOfLines={2}>
            {session?.topic || details}
          </AppText>
        </View>
        <ChevronRight size={20} color={colors.onPrimary} />
      </Touchable>
      {isCoach && (
        <Button
          size="small"
          variant="onPrimary"
          label={t(session ? 'community.live.manage' : 'community.sessions.schedule')}
          onPress={openCoachScreen}
        />
      )}
      {!isCoach && session && <LiveSessionButtons session={session} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.featured,
    backgroundColor: colors.primary,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  portrait: { width: 56, height: 56, borderRadius: radii.full },
  text: { flex: 1 },
});
