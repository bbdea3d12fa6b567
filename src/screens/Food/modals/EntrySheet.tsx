import ChefHat from 'lucide-react-native/icons/chef-hat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodRecord } from '@/api/generated';
import { Button } from '@/components/Button';
import { Stepper } from '@/components/Stepper';
import { useToast } from '@/components/ToastProvider';
import { useToday } from '@/hooks/useClock';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { foodRecords } from '@/sync/areas/food';
import { addLocalDays, formatDayLabel, formatLocalDate } from '@/utils/dates';
import { type FoodItem, normaliseItem, shortenName } from '@/utils/food/foodItem';

import { AmountSheet } from './AmountSheet';
import { NutritionSheet } from './NutritionSheet';
import { EditDeleteButtons } from '../components/EditDeleteButtons';
import { MealControl } from '../components/MealControl';
import { useRemoveFood } from '../hooks/useRemoveFood';

interface EntrySheetProps {
  entry: FoodRecord;
  onClose: () => void;
}

/** Edits a diary entry: its amount, meal and day, or its name and nutrients. */
export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useMember();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const today = useToday();
  const save = useSave();
  const removeEntry = useRemoveFood(foodRecords);
  const [meal, setMeal] = useState(entry.meal);
  const [date, setDate] = useState(entry.date);
  const [detailsItem, setDetailsItem] = useState<FoodItem | null>(null);

  const { recipeId } = entry;

  async function saveItem(item: FoodItem): Promise<boolean> {
    const isSaved = await save(records.update(foodRecords, entry.id, { ...normaliseItem(item), meal, date }));
    // The entry leaves the day that is showing, which would otherwise look like a deletion.
    if (isSaved && date !== entry.date) {
      showToast({
        message: t('food.diary.moved', {
          name: shortenName(item.name),
          day: formatLocalDate(date, 'EEEE d MMMM'),
        }),
      });
    }
    return isSaved;
  }

  function openRecipe(id: string): void {
    onClose();
    navigation.navigate('Recipe', { recipeId: id });
  }

  function deleteEntry(): void {
    onClose();
    void removeEntry(entry);
  }

  if (detailsItem) {
    return (
      <NutritionSheet
        title={t('food.form.editDetails')}
        submitLabel={t('common.save')}
        // An existing weight is changed with the amount, where the nutrients follow it.
        weightLabel={detailsItem.grams ? null : t('food.form.weight')}
        initialItem={detailsItem}
        onSubmit={(nutrition) => saveItem({ ...detailsItem, ...nutrition })}
        onClose={onClose}
      />
    );
  }

  return (
    <AmountSheet
      item={entry}
      submitLabel={t('common.save')}
      hasOtherChanges={meal !== entry.meal || date !== entry.date}
      onSubmit={saveItem}
      onClose={onClose}
      renderControls={(item) => (
        <>
          <Stepper
            label={t('food.diary.day')}
            valueText={formatDayLabel(date, today)}
            canIncrement={date < today}
            onDecrement={() => setDate(addLocalDays(date, -1))}
            onIncrement={() => setDate(addLocalDays(date, 1))}
          />
          <MealControl meal={meal} onChange={setMeal} />
          {recipeId && (
            <Button
              label={t('food.diary.viewRecipe')}
              icon={ChefHat}
              variant="tonal"
              size="small"
              onPress={() => openRecipe(recipeId)}
            />
          )}
          <EditDeleteButtons onEdit={() => setDetailsItem(normaliseItem(item))} onDelete={deleteEntry} />
        </>
      )}
    />
  );
}
