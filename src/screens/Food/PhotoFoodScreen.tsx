import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/types';
import { useMember } from '@/session/hooks';
import { updateMealPhoto } from '@/sync/mealPhotos';
import type { FoodItem } from '@/utils/food/foodItem';
import { createReviewItem, replaceSuggestion } from '@/utils/food/reviewItem';

import { FoodPicker } from './components/FoodPicker';
import { useMealPhoto } from './hooks/useMealPhoto';

export function PhotoFoodScreen({ route, navigation }: ScreenProps<'PhotoFood'>): ReactNode {
  const { t } = useTranslation();
  const { photoId, itemId } = route.params;
  const member = useMember();
  const save = useSave();
  const photo = useMealPhoto(photoId);

  async function pickItem(item: FoodItem): Promise<boolean> {
    const suggestion = { item, confidence: null };
    const isSaved = await save(
      updateMealPhoto(member, photoId, ({ items }) => ({
        items: itemId
          ? items.map((line) => (line.id === itemId ? replaceSuggestion(line, suggestion) : line))
          : [...items, createReviewItem(suggestion)],
      })),
    );
    if (isSaved) navigation.popTo('Review', { photoId });
    return isSaved;
  }

  return (
    <Screen
      header={<ScreenHeader title={t(itemId ? 'food.review.changeTitle' : 'food.review.addTitle')} />}
      scroll={false}
      padded={false}
      background="card"
    >
      {photo && (
        <FoodPicker slot={photo} submitLabel={t('food.review.useFood')} focusSearch onPick={pickItem} />
      )}
    </Screen>
  );
}
