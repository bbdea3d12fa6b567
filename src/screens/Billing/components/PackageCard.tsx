import Package from 'lucide-react-native/icons/package';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PackageSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import type { StoreProducts } from '../hooks/useStoreProducts';
import type { PackageAccess } from '../packageAccess';
import { PackageAccessBadge } from './PackageAccessBadge';

interface PackageCardProps {
  summary: PackageSummary;
  access: PackageAccess;
  store: StoreProducts;
  onPress: () => void;
}

export function PackageCard({ summary, access, store, onPress }: PackageCardProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const fullPrice = store.findProduct(summary.fullProductId)?.displayPrice;
  const price = store.findProduct(summary.discountProductId)?.displayPrice;
  const points = summary.pointsCost;

  return (
    <Card padded={false} onPress={onPress} style={!isTextLarge && styles.row}>
      <Picture
        image={summary.coverUrl}
        fallbackIcon={Package}
        style={isTextLarge ? styles.topCover : styles.sideCover}
      />
      <View style={styles.text}>
        <AppText variant="section">{summary.title}</AppText>
        <AppText variant="small">
          {t('billing.packages.workoutCount', { count: summary.videoIds.length })}
        </AppText>
        <View style={styles.offer}>
          {access === 'locked' ? (
            <>
              {fullPrice ? <AppText variant="button">{fullPrice}</AppText> : null}
              <Badge
                icon={Star}
                tone="points"
                label={
                  price
                    ? t('billing.packages.discount', { price, points })
                    : t('billing.packages.discountWithoutPrice', { points })
                }
              />
            </>
          ) : (
            <PackageAccessBadge access={access} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 132 },
  sideCover: { width: '42%' },
  topCover: { aspectRatio: 4 / 3 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2, padding: spacing.md },
  offer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
