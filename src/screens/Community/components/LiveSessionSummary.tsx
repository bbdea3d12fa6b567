import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetNextLiveSessionQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import { useUser } from '@/hooks/useUser';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { LiveSessionCard } from './LiveSessionCard';

/** The live Q&A card at the top of the feed, with a link to her questions, or to the coach's sessions. */
export function LiveSessionSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data, isLoading } = useGetNextLiveSessionQuery();
  const isCoach = useUser()?.role === 'admin';

  if (isLoading) return <Skeleton height={176} radius={radii.featured} />;
  if (!data) return null;
  return (
    <LiveSessionCard session={data.session}>
      <Touchable
        onPress={() => navigation.navigate(isCoach ? 'AdminLiveSessions' : 'LiveSession')}
        style={styles.link}
      >
        <AppText variant="smallStrong" color="onPrimary" style={styles.label}>
          {t(isCoach ? 'community.live.manage' : 'community.live.openDetails')}
        </AppText>
        <ChevronRight size={18} color={colors.onPrimary} />
      </Touchable>
    </LiveSessionCard>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  label: { flex: 1 },
});
