import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MealPhoto } from '@/sync/mealPhotos';

import { ReviewLayout } from './ReviewLayout';
import { useIsAnalysisDelayed } from '../hooks/useMealPhoto';

/** A photo that is being analysed, or that waits for a connection. */
export function ReviewPending({ photo }: { photo: MealPhoto }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isDelayed = useIsAnalysisDelayed();

  const footer = isDelayed && (
    <>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button
        label={t('food.review.addMyself')}
        variant="ghost"
        onPress={() => navigation.navigate('PhotoFood', { photoId: photo.id })}
      />
    </>
  );

  return (
    <ReviewLayout photo={photo} heightRatio={0.46} footer={footer}>
      <View aria-live="polite" style={styles.status}>
        {isDelayed ? (
          <IconTile icon={CloudOff} tone="warning" size={56} round />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
        )}
        <AppText variant="cardTitle" role="heading" align="center">
          {t(isDelayed ? 'food.photo.queuedTitle' : 'food.photo.analysing')}
        </AppText>
        <AppText variant="small" align="center">
          {t(isDelayed ? 'food.photo.queuedMessage' : 'food.photo.analysingMessage')}
        </AppText>
      </View>
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
