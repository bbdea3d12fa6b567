import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyFoodRecord } from '@/api/generated';
import { SettingRow } from '@/components/SettingRow';
import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import { myFoodRecords } from '@/sync/areas/food';
import { type FoodItem, normaliseItem } from '@/utils/food/foodItem';
import type { Nutrition } from '@/utils/food/nutritionSchema';
import { createId } from '@/utils/ids';

import { AmountSheet } from './AmountSheet';
import { NutritionSheet } from './NutritionSheet';
import { EditDeleteButtons } from '../components/EditDeleteButtons';
import type { FoodOption } from '../hooks/useFoodOptions';
import { useRemoveWithUndo } from '../hooks/useRemoveWithUndo';

interface PickerSheetProps {
  submitLabel: string;
  onPick: (item: FoodItem) => Promise<boolean>;
  onClose: () => void;
}

/** Returns a function that saves one of her own foods. A repeated save replaces the same record. */
function useSaveMyFood(existingId?: string): (nutrition: Nutrition) => Promise<boolean> {
  const { records } = useMember();
  const save = useSave();
  const [id] = useState(() => existingId ?? createId());

  return (nutrition) => {
    const { name, grams, kcal, proteinG, carbG, fatG } = normaliseItem(nutrition);
    return save(records.save(myFoodRecords, { id, name, grams, kcal, proteinG, carbG, fatG }));
  };
}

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

export function QuickEntrySheet({
  name,
  submitLabel,
  onPick,
  onClose,
}: PickerSheetProps & { name: string }): ReactNode {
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

/** Chooses the amount of a listed food. One of her own foods can also be edited or deleted. */
export function OptionSheet({
  option: { item, portions, myFood },
  submitLabel,
  onPick,
  onClose,
}: PickerSheetProps & { option: FoodOption }): ReactNode {
  const removeMyFood = useRemoveWithUndo(myFoodRecords);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <MyFoodSheet myFood={myFood} onClose={onClose} />;

  function deleteMyFood(record: MyFoodRecord): void {
    onClose();
    void removeMyFood(record);
  }

  return (
    <AmountSheet
      item={item}
      portions={portions}
      submitLabel={submitLabel}
      onSubmit={onPick}
      onClose={onClose}
      renderControls={() =>
        myFood && (
          <EditDeleteButtons onEdit={() => setIsEditing(true)} onDelete={() => deleteMyFood(myFood)} />
        )
      }
    />
  );
}
