import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyFoodRecord } from '@/api/generated';

import { NutritionSheet } from './NutritionSheet';
import { useSaveMyFood } from '../hooks/useSaveMyFood';

export function MyFoodSheet({ myFood, onClose }: { myFood?: MyFoodRecord; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <NutritionSheet
      title={t(myFood ? 'food.form.editMyFood' : 'food.picker.createFood')}
      submitLabel={t('food.form.saveToMyFoods')}
      weightLabel={t('food.form.servingSize')}
      initialItem={myFood}
      onSubmit={useSaveMyFood(myFood?.id)}
      onClose={onClose}
    />
  );
}
