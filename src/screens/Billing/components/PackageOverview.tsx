import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PackageDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Picture } from '@/components/Picture';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useCheckout } from '../hooks/useCheckout';
import { PackagePurchaseSheet } from '../modals/PackagePurchaseSheet';
import { getPackageAccess } from '../packageAccess';
import { CheckoutNotice } from './CheckoutNotice';
import { WorkoutRow } from './WorkoutRow';

interface PackageOverviewProps {
  detail: PackageDetail;
}

export function PackageOverview({ detail }: PackageOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const checkout = useCheckout();
  const access = getPackageAccess(useEntitlement(), detail.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const fullPrice = checkout.store.findProduct(detail.fullProductId)?.displayPrice;
  const discountPrice = checkout.store.findProduct(detail.discountProductId)?.displayPrice;
  const isForSale = Boolean(fullPrice && discountPrice) && checkout.store.status === 'ready';
  const isSheetVisible = isSheetOpen && access !== 'owned';
  const minutes = Math.round(detail.videos.reduce((sum, video) => sum + video.durationSec, 0) / 60);
  const [firstVideo] = detail.videos;
  const openSheet = (): void => setIsSheetOpen(true);
  const openWorkout = (videoId: string): void => navigation.navigate('Workout', { videoId });
  const openPoints = (): void => {
    setIsSheetOpen(false);
    navigation.navigate('Points');
  };

  const lockedFooter = (
    <>
      {!isSheetVisible && <CheckoutNotice checkout={checkout} />}
      <Button label={t('billing.packages.unlock')} disabled={!isForSale} onPress={openSheet} />
      {isForSale && (
        <AppText variant="caption" align="center">
          {t('billing.packages.prices', { fullPrice, discountPrice, points: detail.pointsCost })}
        </AppText>
      )}
    </>
  );
  const unlockedFooter = firstVideo && (
    <Button label={t('billing.packages.start')} onPress={() => openWorkout(firstVideo.id)} />
  );
  const noticeActions = {
    owned: { variant: 'success' },
    included: isForSale ? { actionLabel: t('billing.packages.keep'), onAction: openSheet } : {},
    locked: { actionLabel: t('billing.seePremium'), onAction: () => navigation.navigate('Paywall') },
  } as const;

  return (
    <Screen
      header={<ScreenHeader title={t('billing.packages.screenTitle')} />}
      background="card"
      footer={access === 'locked' ? lockedFooter : unlockedFooter}
    >
      <Picture image={detail.coverUrl} fallbackIcon={Package} style={styles.cover} />
      <AppText variant="label" color="primary">
        {`${t('billing.packages.workoutCount', { count: detail.videos.length })} · ${t('billing.packages.minutes', { minutes })}`}
      </AppText>
      <Heading title={detail.title} subtitle={detail.description} />
      <Notice message={t(`billing.packages.${access}Note`)} {...noticeActions[access]} />
      <ListCard>
        {detail.videos.map((video) => {
          const isLocked = access === 'locked' && video.isLocked;
          return (
            <WorkoutRow
              key={video.id}
              video={video}
              imageShape="wide"
              chevron={!isLocked}
              trailing={isLocked && <Lock size={16} color={colors.secondary} />}
              onPress={() => openWorkout(video.id)}
            />
          );
        })}
      </ListCard>
      <PackagePurchaseSheet
        visible={isSheetVisible}
        detail={detail}
        checkout={checkout}
        onClose={() => setIsSheetOpen(false)}
        onGetPoints={openPoints}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3, marginBottom: spacing.xs, borderRadius: radii.featured },
});
