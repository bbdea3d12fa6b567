import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingRow } from '@/components/SettingRow';
import type { FoodItem } from '@/utils/food/foodItem';
import type { Nutrition } from '@/utils/food/nutritionSchema';

import { NutritionSheet } from './NutritionSheet';
import { useSaveMyFood } from '../hooks/useSaveMyFood';

interface QuickEntrySheetProps {
  name: string;
  submitLabel: string;
  onPick: (item: FoodItem) => Promise<boolean>;
  onClose: () => void;
}

export function QuickEntrySheet({ name, submitLabel, onPick, onClose }: QuickEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const saveMyFood = useSaveMyFood();
  const [isMyFood, setIsMyFood] = useState(false);

  async function submit(nutrition: Nutrition): Promise<boolean> {
    if (isMyFood && !(await saveMyFood(nutrition))) return false;
    return onPick(nutrition);
  }

  return (
    <NutritionSheet
      title={t('food.picker.quickEntry')}
      submitLabel={submitLabel}
      weightLabel={t(isMyFood ? 'food.form.servingSize' : 'food.form.weight')}
      initialItem={{ name }}
      onSubmit={submit}
      onClose={onClose}
    >
      <SettingRow label={t('food.form.saveToMyFoods')} checked={isMyFood} onCheckedChange={setIsMyFood} />
    </NutritionSheet>
  );
}
