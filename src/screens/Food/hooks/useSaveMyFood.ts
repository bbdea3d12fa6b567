import { useState } from 'react';

import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import { myFoodRecords } from '@/sync/areas/food';
import { normaliseItem } from '@/utils/food/foodItem';
import type { Nutrition } from '@/utils/food/nutritionSchema';
import { createId } from '@/utils/ids';

/** Returns a function that saves one of her own foods. A repeated save replaces the same record. */
export function useSaveMyFood(existingId?: string): (nutrition: Nutrition) => Promise<boolean> {
  const { records } = useMember();
  const save = useSave();
  const [id] = useState(() => existingId ?? createId());

  return (nutrition) => {
    const { name, grams, kcal, proteinG, carbG, fatG } = normaliseItem(nutrition);
    return save(records.save(myFoodRecords, { id, name, grams, kcal, proteinG, carbG, fatG }));
  };
}
