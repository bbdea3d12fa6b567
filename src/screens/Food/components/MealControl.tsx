import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meal } from '@/api/generated';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MEALS } from '@/utils/food/diary';

export function MealControl({ meal, onChange }: { meal: Meal; onChange: (meal: Meal) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('food.whichMeal')}
      options={MEALS.map((value) => ({ value, label: t(`food.meals.${value}`) }))}
      value={meal}
      onChange={onChange}
    />
  );
}
