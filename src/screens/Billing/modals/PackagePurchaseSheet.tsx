import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PackageDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { OptionCard } from '@/components/OptionCard';

import { CheckoutNotice } from '../components/CheckoutNotice';
import type { Checkout } from '../hooks/useCheckout';

interface PackagePurchaseSheetProps {
  visible: boolean;
  detail: PackageDetail;
  checkout: Checkout;
  onClose: () => void;
  onGetPoints: () => void;
}

export function PackagePurchaseSheet({
  visible,
  detail,
  checkout,
  onClose,
  onGetPoints,
}: PackagePurchaseSheetProps): ReactNode {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<'discount' | 'full' | null>(null);
  const { pointsCost: points, availablePoints: available, reservedPoints } = detail;
  const hasEnoughPoints = available >= points;
  const isDiscountChosen = choice ? choice === 'discount' : hasEnoughPoints;
  const fullPrice = checkout.store.findProduct(detail.fullProductId)?.displayPrice;
  const discountPrice = checkout.store.findProduct(detail.discountProductId)?.displayPrice;

  const paymentButton = (
    <Button
      label={
        isDiscountChosen
          ? t('billing.packages.redeem', { price: discountPrice })
          : t('billing.packages.buy', { price: fullPrice })
      }
      loading={checkout.activeAction !== null}
      disabled={!checkout.canBuy}
      onPress={() =>
        isDiscountChosen ? checkout.redeem(detail.id) : checkout.buy(detail.fullProductId, detail.id)
      }
    />
  );

  return (
    <BottomSheet
      visible={visible}
      title={detail.title}
      onClose={onClose}
      footer={
        isDiscountChosen && !hasEnoughPoints ? (
          <Button label={t('billing.packages.getPoints')} icon={Star} onPress={onGetPoints} />
        ) : (
          paymentButton
        )
      }
    >
      <OptionCard
        title={t('billing.packages.usePoints')}
        description={t(
          hasEnoughPoints ? 'billing.packages.pointsAvailable' : 'billing.packages.pointsMissing',
          { points, available },
        )}
        selected={isDiscountChosen}
        onPress={() => setChoice('discount')}
        trailing={<AppText variant="section">{discountPrice}</AppText>}
      />
      <OptionCard
        title={t('billing.packages.fullPrice')}
        description={t('billing.packages.fullPriceDescription')}
        selected={!isDiscountChosen}
        onPress={() => setChoice('full')}
        trailing={<AppText variant="section">{fullPrice}</AppText>}
      />
      <CheckoutNotice checkout={checkout} />
      {reservedPoints > 0 && (
        <AppText variant="caption">{t('billing.packages.pointsHeld', { points: reservedPoints })}</AppText>
      )}
      <AppText variant="caption">{t('billing.packages.deductionNote')}</AppText>
    </BottomSheet>
  );
}
