import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { completeMealPhoto, type MealPhoto } from '@/sync/mealPhotos';
import type { ReviewItem } from '@/utils/food/reviewItem';

import { useLogFood } from './useLogFood';

/** Returns a function that logs the reviewed items of `photo` and goes back to the diary. */
export function useSaveReview(photo: MealPhoto): (items: ReviewItem[]) => Promise<void> {
  const member = useMember();
  const navigation = useRootNavigation();
  const logFood = useLogFood();
  const save = useSave();

  return async (items) => {
    const loggedItems = items.map(({ id, amount, suggestion }) => ({
      ...amount.item,
      id,
      mediaId: photo.status === 'refused' ? null : photo.id,
      aiConfidence: suggestion.confidence,
    }));
    if (!(await logFood(loggedItems, photo))) return;
    await save(completeMealPhoto(member, photo));
    navigation.popTo('Main', { screen: 'Food' });
  };
}
