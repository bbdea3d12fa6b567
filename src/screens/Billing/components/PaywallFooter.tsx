import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { TextLink } from '@/components/TextLink';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CheckoutNotice } from './CheckoutNotice';
import { SubscriptionOffer } from './SubscriptionOffer';
import type { Checkout } from '../hooks/useCheckout';

interface PaywallFooterProps {
  checkout: Checkout;
}

export function PaywallFooter({ checkout }: PaywallFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const product = checkout.store.subscription;
  const isStoreUnavailable = checkout.store.status === 'unavailable';

  return (
    <>
      <CheckoutNotice checkout={checkout} />
      {checkout.store.status === 'loading' && <Skeleton height={50} />}
      {product && <SubscriptionOffer product={product} />}
      {isStoreUnavailable ? (
        <Button
          label={t('billing.paywall.browseFree')}
          onPress={() => navigation.popTo('Main', { screen: 'Plan', params: { section: 'library' } })}
        />
      ) : (
        <Button
          label={t('billing.paywall.subscribe')}
          loading={checkout.activeAction === product?.id}
          disabled={!product || !checkout.canBuy}
          onPress={() => product && checkout.buy(product.id)}
        />
      )}
      {product && (
        <AppText variant="caption" align="center">
          {t(`billing.periods.${product.period ?? 'month'}.renewal`, { price: product.displayPrice })}
        </AppText>
      )}
      <View style={styles.links}>
        {!isStoreUnavailable && <TextLink label={t('billing.restore')} onPress={checkout.restore} />}
        <TextLink label={t('billing.terms')} onPress={() => navigation.navigate('Terms')} />
        <TextLink label={t('billing.privacy')} onPress={() => navigation.navigate('Privacy')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
