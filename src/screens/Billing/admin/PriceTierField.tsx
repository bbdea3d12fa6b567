import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PriceTier, useGetProductCatalogueQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';

import { useStoreProducts } from '../hooks/useStoreProducts';

const TIERS: PriceTier[] = ['small', 'medium', 'large'];

interface PriceTierFieldProps {
  value: PriceTier;
  onChange: (tier: PriceTier) => void;
}

export function PriceTierField({ value, onChange }: PriceTierFieldProps): ReactNode {
  const { t } = useTranslation();
  const store = useStoreProducts();
  const products = useGetProductCatalogueQuery().data?.priceTiers.find(({ tier }) => tier === value);
  const fullPrice = products && store.findProduct(products.fullProductId)?.displayPrice;
  const discountPrice = products && store.findProduct(products.discountProductId)?.displayPrice;

  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{t('billing.admin.tier')}</AppText>
      <SegmentedControl
        label={t('billing.admin.tier')}
        options={TIERS.map((tier) => ({ value: tier, label: t(`billing.admin.tiers.${tier}`) }))}
        value={value}
        onChange={onChange}
      />
      <AppText variant="caption">
        {fullPrice && discountPrice
          ? t('billing.admin.tierPrices', { fullPrice, discountPrice })
          : t('billing.admin.tierHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
