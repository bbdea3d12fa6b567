import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { spacing } from '@/constants/layout';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { type MealPhoto, type MealPhotoStatus, retryMealPhoto } from '@/sync/mealPhotos';
import { createReviewItem } from '@/utils/food/reviewItem';

import { MealMenu } from './MealMenu';
import { NutritionFields } from './NutritionFields';
import { ReviewLayout } from './ReviewLayout';
import { SuggestionChips } from './SuggestionChips';
import { useEditMealPhoto } from '../hooks/useMealPhoto';
import { useNutritionForm } from '../hooks/useNutritionForm';
import { useSaveReview } from '../hooks/useSaveReview';

interface ReviewManualEntryProps {
  photo: MealPhoto;
  status: Exclude<MealPhotoStatus, 'pending'>;
}

/** A photo whose analysis gave no meal: the reason, the analyser's candidates and manual entry. */
export function ReviewManualEntry({ photo, status }: ReviewManualEntryProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useRootNavigation();
  const save = useSave();
  const editPhoto = useEditMealPhoto(photo.id);
  const saveReview = useSaveReview(photo);
  const form = useNutritionForm(photo.manualEntry);
  const submit = form.handleSubmit((item) => saveReview([createReviewItem({ item, confidence: null })]));

  const saveButton = (
    <Button
      label={t('food.review.saveTo', { meal: t(`food.mealNames.${photo.meal}`) })}
      loading={form.formState.isSubmitting}
      onPress={() => void submit()}
    />
  );

  return (
    <ReviewLayout photo={photo} heightRatio={0.24} footer={saveButton}>
      <View aria-live="polite" style={styles.message}>
        <AppText variant="statistic" role="heading">
          {t('food.photo.notRecognised')}
        </AppText>
        <AppText variant="small">{t(`food.photo.reasons.${status}`)}</AppText>
      </View>
      {(status === 'timeout' || status === 'unavailable') && (
        <Button
          label={t('common.retry')}
          icon={RotateCw}
          variant="tonal"
          onPress={() => void save(retryMealPhoto(member, photo.id))}
        />
      )}
      <SuggestionChips
        title={t('food.review.couldItBe')}
        suggestions={photo.candidates}
        onChoose={(suggestion) => editPhoto({ items: [createReviewItem(suggestion, photo.candidates)] })}
        onSearch={() => navigation.navigate('PhotoFood', { photoId: photo.id })}
      />
      <View style={styles.formHeader}>
        <AppText variant="section" role="heading">
          {t('food.review.manualEntry')}
        </AppText>
        <MealMenu meal={photo.meal} onChange={(meal) => editPhoto({ meal })} />
      </View>
      <NutritionFields
        form={form}
        weightLabel={t('food.form.weight')}
        onChange={(manualEntry) => editPhoto({ manualEntry })}
      />
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  formHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
  },
});
