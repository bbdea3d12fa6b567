import { format } from 'date-fns/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiveSessionDetails } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { colors, tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { formatTime } from '@/utils/dates';

import { SESSION_TONES, SessionBadge } from './SessionBadge';

export function SessionRow({
  session,
  onPress,
}: {
  session: LiveSessionDetails;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { topic, questionCount, state } = session;
  const startsAt = new Date(session.startsAt);
  const { tint, text: color } = tones[SESSION_TONES[state]];

  return (
    <Card padded={false} onPress={onPress} style={styles.card}>
      <View style={[styles.date, { backgroundColor: tint }]}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={{ color }}>
          {format(startsAt, 'MMM')}
        </AppText>
        <AppText variant="statistic" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={{ color }}>
          {format(startsAt, 'd')}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{topic || t('community.live.screenTitle')}</AppText>
        <AppText variant="small">
          {t('community.time.dayAtTime', { day: format(startsAt, 'EEEE'), time: formatTime(startsAt) })}
        </AppText>
        <View style={styles.details}>
          {(state === 'live' || state === 'cancelled') && <SessionBadge state={state} />}
          <AppText variant="smallStrong" color={questionCount > 0 ? 'primary' : 'secondary'}>
            {t('community.sessions.questionCount', { count: questionCount })}
          </AppText>
        </View>
      </View>
      <ChevronRight size={18} color={colors.secondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  date: { minWidth: 60, alignItems: 'center', padding: spacing.sm, borderRadius: radii.card },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
