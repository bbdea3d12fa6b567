import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatKcal, formatMinutes } from '@/utils/videos/videoText';

export function WorkoutFacts({ video }: { video: VideoSummary }): ReactNode {
  const { t } = useTranslation();
  const facts = [
    { icon: Clock, color: colors.primary, text: formatMinutes(video.durationSec) },
    { icon: Flame, color: colors.protein, text: formatKcal(video.kcalEstimate) },
    { icon: ChartNoAxesColumnIncreasing, color: colors.steps, text: t(`plan.levels.${video.level}`) },
  ];
  return (
    <View style={styles.row}>
      {facts.map(({ icon: Icon, color, text }) => (
        <View key={text} style={styles.fact}>
          <Icon size={18} strokeWidth={2.3} color={color} />
          <AppText variant="bodyStrong">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
