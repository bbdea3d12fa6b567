import Package from 'lucide-react-native/icons/package';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePackagePagesInfiniteQuery } from '@/api/billing';
import { useGetPointsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { PlanTabHeader } from '@/screens/Plan/components/PlanTabHeader';

import { PackageCard } from './components/PackageCard';
import { useStoreProducts } from './hooks/useStoreProducts';
import { getPackageAccess } from './packageAccess';

export function PackagesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const entitlement = useEntitlement();
  const store = useStoreProducts();
  const packages = usePackagePagesInfiniteQuery();
  const { data: points } = useGetPointsQuery();

  const balanceButton = points && (
    <Button
      label={t('billing.points.count', { count: points.balance })}
      icon={Star}
      variant="tonal"
      tone="points"
      size="small"
      onPress={() => navigation.navigate('Points')}
    />
  );

  return (
    <Screen
      header={<PlanTabHeader section="packages" action={balanceButton} />}
      scroll={false}
      padded={false}
    >
      <PagedList
        query={packages}
        skeletonHeight={132}
        onRefresh={store.retry}
        header={<AppText variant="small">{t('billing.packages.intro')}</AppText>}
        renderItem={(summary) => (
          <PackageCard
            summary={summary}
            access={getPackageAccess(entitlement, summary.id)}
            store={store}
            onPress={() => navigation.navigate('Package', { packageId: summary.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Package}
            title={t('billing.packages.emptyTitle')}
            message={t('billing.packages.emptyMessage')}
            actionLabel={t('billing.packages.openLibrary')}
            onAction={() => navigation.navigate('Main', { screen: 'Plan', params: { section: 'library' } })}
          />
        }
      />
    </Screen>
  );
}
