import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProductCatalogueQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryError } from '@/components/QueryError';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { useEntitlement } from '@/hooks/useEntitlement';

import { CheckoutNotice } from './CheckoutNotice';
import { useCheckout } from '../hooks/useCheckout';

export function PointsPacks(): ReactNode {
  const { t } = useTranslation();
  const { premiumActive } = useEntitlement();
  const { data: catalogue, error, isLoading, refetch } = useGetProductCatalogueQuery();
  const checkout = useCheckout();
  const offers = (catalogue?.pointsPacks ?? []).flatMap(({ productId, points }) => {
    const product = checkout.store.findProduct(productId);
    return product ? [{ ...product, name: t('billing.points.count', { count: points }) }] : [];
  });

  return (
    <>
      <SectionHeader title={t('billing.packs.title')} />
      {premiumActive && offers.length > 0 && <Notice message={t('billing.packs.premiumNote')} />}
      {!premiumActive && offers.length > 0 && <AppText variant="small">{t('billing.packs.note')}</AppText>}
      <CheckoutNotice checkout={checkout} />
      {(isLoading || checkout.store.status === 'loading') && <Skeleton height={190} />}
      {!catalogue && error && checkout.store.status === 'ready' ? (
        <QueryError error={error} onRetry={refetch} />
      ) : null}
      {offers.length > 0 && (
        <ListCard>
          {offers.map(({ id, name, displayPrice }) => (
            <ListRow
              key={id}
              icon={Star}
              tone="points"
              title={name}
              action={
                <Button
                  label={displayPrice}
                  aria-label={t('billing.packs.buy', { name, price: displayPrice })}
                  variant="tonal"
                  size="small"
                  loading={checkout.activeAction === id}
                  disabled={!checkout.canBuy}
                  onPress={() => checkout.buy(id)}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
