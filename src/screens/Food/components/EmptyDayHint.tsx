import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

/** An empty plate between a fork and a knife, beside what to do next. */
export function EmptyDayHint(): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      {!isTextLarge && (
        <Svg width={76} height={48}>
          <Circle cx={38} cy={24} r={23} fill={colors.primaryTintStrong} />
          <Circle cx={38} cy={24} r={16} fill={colors.card} />
          <Path d="M31 29 Q31 17 45 18 Q45 31 31 29 Z" fill={colors.steps} />
          <Path
            d="M2 6v9a4 4 0 0 0 8 0V6M6 6v36M72 42V6q-6 6-5 19h5"
            fill="none"
            stroke={colors.carbs}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t('food.diary.emptyTitle')}</AppText>
        <AppText variant="caption">{t('food.diary.emptyMessage')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
