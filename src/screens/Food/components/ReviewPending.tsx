import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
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
          <IconTile icon={CloudOff} tone="warning" size={48} round />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
        )}
        <View style={styles.text}>
          <AppText variant="cardTitle" role="heading">
            {t(isDelayed ? 'food.photo.queuedTitle' : 'food.photo.analysing')}
          </AppText>
          <AppText variant="small">
            {t(isDelayed ? 'food.photo.queuedMessage' : 'food.photo.analysingMessage')}
          </AppText>
        </View>
      </View>
      {!isDelayed && (
        <>
          <View style={styles.nutrients}>
            {Array.from({ length: 4 }, (_, index) => (
              <Skeleton key={index} height={52} style={styles.text} />
            ))}
          </View>
          <Skeleton height={112} />
        </>
      )}
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1 },
  nutrients: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
});
