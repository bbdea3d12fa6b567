import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Picture } from '@/components/Picture';
import { colors, tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { describeAchievement } from '@/utils/community/achievements';
import type { Achievement } from '@/utils/community/postDraft';

export const ACHIEVEMENT_STYLES = {
  workout: { icon: Dumbbell, tone: 'success' },
  walk: { icon: Footprints, tone: 'primary' },
  weight: { icon: Scale, tone: 'fasting' },
} as const;

interface AchievementTileProps {
  achievement: Achievement;
  action?: ReactNode;
}

export function AchievementTile({ achievement, action }: AchievementTileProps): ReactNode {
  const { t } = useTranslation();
  const { title, details } = describeAchievement(achievement, useProfile().unitSystem);
  const { icon, tone } = ACHIEVEMENT_STYLES[achievement.type];
  return (
    <View style={styles.tile}>
      {achievement.type === 'workout' && achievement.thumbUrl ? (
        <Picture image={{ uri: achievement.thumbUrl }} fallbackIcon={icon} style={styles.picture} />
      ) : (
        <IconTile icon={icon} tone={tone} size={60} />
      )}
      <View style={styles.text}>
        <AppText variant="label" style={{ color: tones[tone].text }}>
          {t(`community.achievement.${achievement.type}`)}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{details}</AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.screen,
  },
  picture: { width: 88, height: 66, borderRadius: radii.control },
  text: { flex: 1 },
});
