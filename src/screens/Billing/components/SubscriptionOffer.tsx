import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { StoreProduct } from '@/services/Billing';

interface SubscriptionOfferProps {
  product: StoreProduct;
}

export function SubscriptionOffer({
  product: { displayPrice, period = 'month' },
}: SubscriptionOfferProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.offer}>
      <AppText variant="button">{t(`billing.periods.${period}.name`)}</AppText>
      <AppText variant="small" color="body">
        <AppText variant="section">{displayPrice}</AppText> {t(`billing.periods.${period}.perPeriod`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});
