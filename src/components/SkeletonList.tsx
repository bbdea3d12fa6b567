import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  count?: number;
  itemHeight?: number;
}

export function SkeletonList({ count = 4, itemHeight = 72 }: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={itemHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.card },
});
