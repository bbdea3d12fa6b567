import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { StreakBadge } from '@/screens/Plan/components/StreakBadge';
import celebrateImage from '@assets/illustrations/celebrate.webp';

interface DoneCardProps {
  eyebrow: string;
  activityName: string;
  onPress: () => void;
  children?: ReactNode;
}

/** Replaces the featured card for the rest of the date on which she trained. */
export function DoneCard({ eyebrow, activityName, onPress, children }: DoneCardProps): ReactNode {
  const { t } = useTranslation();
  const hasPicture = !useIsTextLarge();
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.text}>
          <View>
            <AppText variant="label" color="successText">
              {eyebrow}
            </AppText>
            <AppText variant="title">{t('today.plan.doneToday')}</AppText>
            <AppText variant="small">{activityName}</AppText>
          </View>
          <StreakBadge />
        </View>
        {hasPicture && <Picture image={celebrateImage} style={styles.picture} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  picture: { width: 96, height: 96, borderRadius: radii.card },
});
