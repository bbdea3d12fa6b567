import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdminPackagePagesInfiniteQuery } from '@/api/billing';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import type { ScreenProps } from '@/navigation/types';

export function AdminPackagesScreen({ navigation }: ScreenProps<'AdminPackages'>): ReactNode {
  const { t } = useTranslation();
  const packages = useAdminPackagePagesInfiniteQuery();

  return (
    <Screen
      header={<ScreenHeader title={t('billing.admin.title')} />}
      footer={
        <Button
          label={t('billing.admin.create')}
          icon={Plus}
          onPress={() => navigation.navigate('AdminPackageEditor', {})}
        />
      }
      scroll={false}
      padded={false}
    >
      <PagedList
        query={packages}
        skeletonHeight={88}
        renderItem={({ id, title, coverUrl, videoIds, priceTier, pointsCost, isPublished }) => (
          <Card padded={false} style={styles.card}>
            <ListRow
              image={coverUrl}
              imageShape="wide"
              icon={Package}
              title={title}
              subtitle={t('billing.admin.summary', {
                count: videoIds.length,
                tier: t(`billing.admin.tiers.${priceTier}`),
                points: pointsCost,
              })}
              trailing={!isPublished && <Badge label={t('billing.admin.draft')} tone="warning" />}
              chevron
              onPress={() => navigation.navigate('AdminPackageEditor', { packageId: id })}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Package}
            title={t('billing.admin.emptyTitle')}
            message={t('billing.admin.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.md } });
