import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoSegment } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { formatTimer } from '@/utils/dates';

import { formatSegmentName } from '../formatSegmentName';

interface UpNextCardProps {
  exercise: VideoSegment | undefined;
  remainingSec: number;
}

export function UpNextCard({ exercise, remainingSec }: UpNextCardProps): ReactNode {
  const { t } = useTranslation();
  const thumbUrl = useIsTextLarge() ? null : exercise?.thumbUrl;
  return (
    <View style={styles.card}>
      {thumbUrl ? <Picture image={thumbUrl} style={styles.picture} /> : null}
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('player.upNext')}
        </AppText>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} numberOfLines={2}>
          {exercise ? formatSegmentName(exercise) : t('player.finishLine')}
        </AppText>
      </View>
      <AppText variant="small" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.time}>
        {t('player.timeLeft', { time: formatTimer(remainingSec) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 6,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.screen,
  },
  picture: { width: 62, height: 46, borderRadius: radii.control },
  text: { flex: 1, paddingLeft: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
});
