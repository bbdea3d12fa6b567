import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeDetail } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/useClock';
import { MealControl } from '@/screens/Food/components/MealControl';
import { useLogFood } from '@/screens/Food/hooks/useLogFood';
import { AmountSheet } from '@/screens/Food/modals/AmountSheet';
import { useServices } from '@/services/ServicesContext';
import { formatDayLabel } from '@/utils/dates';
import { type DiarySlot, getDefaultMeal } from '@/utils/food/diary';
import type { FoodItem } from '@/utils/food/foodItem';

interface LogRecipeSheetProps {
  recipe: RecipeDetail;
  slot: Partial<DiarySlot>;
  onClose: () => void;
}

export function LogRecipeSheet({ recipe, slot, onClose }: LogRecipeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const logFood = useLogFood();
  const [meal, setMeal] = useState(() => slot.meal ?? getDefaultMeal(clock.now()));
  const [date, setDate] = useState(slot.date ?? today);

  const serving: FoodItem = {
    name: recipe.title,
    // Cooking changes the weight, so the sum of the ingredients would mislead.
    grams: null,
    kcal: recipe.kcalPerServing,
    proteinG: recipe.proteinG,
    carbG: recipe.carbG,
    fatG: recipe.fatG,
    recipeId: recipe.id,
    portionLabel: t('food.amount.serving'),
    portionCount: 1,
  };

  return (
    <AmountSheet
      item={serving}
      submitLabel={t('food.addTo', { meal: t(`food.mealNames.${meal}`) })}
      onSubmit={(item) => logFood([item], { date, meal })}
      onClose={onClose}
      renderControls={() => (
        <>
          {date !== today && (
            <Notice
              message={t('recipes.detail.otherDay', { day: formatDayLabel(date, today) })}
              actionLabel={t('recipes.detail.useToday')}
              onAction={() => setDate(today)}
            />
          )}
          <MealControl meal={meal} onChange={setMeal} />
        </>
      )}
    />
  );
}
