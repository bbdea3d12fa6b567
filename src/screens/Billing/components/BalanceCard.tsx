import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { formatNumber } from '@/utils/numbers';

interface BalanceCardProps {
  balance: number;
  actionLabel: string;
  onAction: () => void;
}

export function BalanceCard({ balance, actionLabel, onAction }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="label" color="onPrimaryMuted">
            {t('billing.points.balance')}
          </AppText>
          <AppText variant="display" color="onPrimary" testID="points-balance">
            {formatNumber(balance)}
          </AppText>
          <AppText variant="small" color="onPrimaryMuted">
            {t('billing.points.purpose')}
          </AppText>
        </View>
        {!isTextLarge && (
          <View style={styles.coin}>
            <Star size={32} color={colors.carbs} fill={colors.carbs} />
          </View>
        )}
      </View>
      <Button label={actionLabel} variant="onPrimary" onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.featured,
    backgroundColor: colors.primary,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  coin: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 5,
    borderColor: colors.carbs,
    backgroundColor: colors.pointsTint,
  },
});
