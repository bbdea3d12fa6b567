import { format } from 'date-fns/format';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Entitlement, useGetEntitlementQuery } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FeaturedCard } from '@/components/FeaturedCard';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { Skeleton } from '@/components/Skeleton';
import { useToast } from '@/components/ToastProvider';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRefresh } from '@/hooks/useRefresh';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

import { CheckoutNotice } from './components/CheckoutNotice';
import { PremiumBenefits } from './components/PremiumBenefits';
import { useCheckout } from './hooks/useCheckout';

function getMembership({ premiumActive, expiresAt }: Entitlement): 'active' | 'coach' | 'ended' | 'free' {
  if (premiumActive) return expiresAt ? 'active' : 'coach';
  return expiresAt ? 'ended' : 'free';
}

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showToast } = useToast();
  const { data, error, refetch } = useGetEntitlementQuery();
  const { isRefreshing, refresh } = useRefresh(refetch);
  const entitlement = useEntitlement();
  const checkout = useCheckout();

  const membership = getMembership(entitlement);
  const hasSubscribed = entitlement.expiresAt !== null;
  const date = entitlement.expiresAt ? format(entitlement.expiresAt, 'd MMMM yyyy') : '';
  const openManagement = (): void => {
    billing
      .openSubscriptionManagement()
      .catch(() => showToast({ message: t('billing.subscription.manageFailed') }));
  };

  return (
    <Screen
      header={<ScreenHeader title={t('billing.subscription.title')} />}
      refreshing={isRefreshing}
      onRefresh={refresh}
    >
      {!data && (error ? <QueryError error={error} onRetry={refetch} /> : <Skeleton height={120} />)}
      {data && (
        <FeaturedCard
          eyebrow={t('billing.subscription.eyebrow')}
          title={t(entitlement.premiumActive ? 'billing.premiumName' : 'billing.subscription.freeName')}
          badge={entitlement.premiumActive ? t('billing.subscription.activeBadge') : undefined}
          description={t(`billing.subscription.${membership}`, { date })}
        >
          {!entitlement.premiumActive && (
            <Button
              label={t('billing.seePremium')}
              variant="onPrimary"
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
        </FeaturedCard>
      )}
      <CheckoutNotice checkout={checkout} />
      <SectionHeader title={t('billing.subscription.benefits')} />
      <Card>
        <PremiumBenefits />
      </Card>
      <SettingGroup footer={membership === 'active' ? t('billing.subscription.footer') : undefined}>
        {hasSubscribed && (
          <SettingRow icon={CreditCard} label={t('billing.subscription.manage')} onPress={openManagement} />
        )}
        <SettingRow
          icon={RotateCcw}
          label={t('billing.restore')}
          disabled={checkout.store.status !== 'ready'}
          onPress={checkout.restore}
        />
        <SettingRow icon={FileText} label={t('billing.terms')} onPress={() => navigation.navigate('Terms')} />
        <SettingRow
          icon={Shield}
          label={t('billing.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SettingGroup>
    </Screen>
  );
}
