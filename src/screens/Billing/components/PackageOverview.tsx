import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PackageDetail } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HeroScreen } from '@/components/HeroScreen';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/layout';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRecords } from '@/hooks/useRecords';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useHeroHeightRatio, WorkoutHero } from '@/screens/Workout/components/WorkoutHero';
import { workoutRecords } from '@/sync/areas/workouts';

import { useCheckout } from '../hooks/useCheckout';
import { PackagePurchaseSheet } from '../modals/PackagePurchaseSheet';
import { getPackageAccess } from '../packageAccess';
import { CheckoutNotice } from './CheckoutNotice';
import { PackageWorkouts } from './PackageWorkouts';

interface PackageOverviewProps {
  detail: PackageDetail;
}

export function PackageOverview({ detail }: PackageOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const checkout = useCheckout();
  const access = getPackageAccess(useEntitlement(), detail.id);
  const workouts = useRecords(workoutRecords).records;
  const heroHeightRatio = useHeroHeightRatio();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const fullPrice = checkout.store.findProduct(detail.fullProductId)?.displayPrice;
  const discountPrice = checkout.store.findProduct(detail.discountProductId)?.displayPrice;
  const isForSale = Boolean(fullPrice && discountPrice) && checkout.store.status === 'ready';
  const isSheetVisible = isSheetOpen && access !== 'owned';
  const minutes = Math.round(detail.videos.reduce((sum, video) => sum + video.durationSec, 0) / 60);
  const doneVideoIds = new Set(workouts.filter(({ completed }) => completed).map(({ videoId }) => videoId));
  const nextVideo = detail.videos.find(({ id }) => !doneVideoIds.has(id)) ?? detail.videos[0];
  const openSheet = (): void => setIsSheetOpen(true);
  const openWorkout = (videoId: string): void => navigation.navigate('Workout', { videoId });
  const openPoints = (): void => {
    setIsSheetOpen(false);
    navigation.navigate('Points', { isForPackage: true });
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
  const unlockedFooter = nextVideo && (
    <Button
      label={t('billing.packages.start', { title: nextVideo.title })}
      icon={Play}
      onPress={() => openWorkout(nextVideo.id)}
    />
  );
  const noticeActions = {
    owned: { variant: 'success' },
    included: isForSale ? { actionLabel: t('billing.packages.keep'), onAction: openSheet } : {},
    locked: { actionLabel: t('billing.seePremium'), onAction: () => navigation.navigate('Paywall') },
  } as const;

  return (
    <HeroScreen
      hero={detail.coverUrl ? <WorkoutHero imageUri={detail.coverUrl} /> : undefined}
      heightRatio={heroHeightRatio}
      leading="back"
      footer={access === 'locked' ? lockedFooter : unlockedFooter}
    >
      <View style={styles.heading}>
        <AppText variant="label" color="primary">
          {`${t('billing.packages.workoutCount', { count: detail.videos.length })} · ${t('billing.packages.minutes', { minutes })}`}
        </AppText>
        <AppText variant="title" role="heading">
          {detail.title}
        </AppText>
        {detail.description ? <AppText variant="small">{detail.description}</AppText> : null}
      </View>
      <Notice message={t(`billing.packages.${access}Note`)} {...noticeActions[access]} />
      <PackageWorkouts
        videos={detail.videos}
        doneVideoIds={doneVideoIds}
        isLocked={access === 'locked'}
        onOpen={openWorkout}
      />
      <PackagePurchaseSheet
        visible={isSheetVisible}
        detail={detail}
        checkout={checkout}
        onClose={() => setIsSheetOpen(false)}
        onGetPoints={openPoints}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
