import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodRecord } from '@/api/generated';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { useToday } from '@/hooks/useClock';
import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import { foodRecords } from '@/sync/areas/food';
import { addLocalDays, formatDayLabel } from '@/utils/dates';
import { MEALS } from '@/utils/food/diary';
import { type FoodItem, normaliseItem } from '@/utils/food/foodItem';

import { AmountSheet } from './AmountSheet';
import { NutritionSheet } from './NutritionSheet';
import { EditDeleteButtons } from '../components/EditDeleteButtons';
import { useRemoveWithUndo } from '../hooks/useRemoveWithUndo';

interface EntrySheetProps {
  entry: FoodRecord;
  onClose: () => void;
}

/** Edits a diary entry: its amount, meal and day, or its name and nutrients. */
export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useMember();
  const today = useToday();
  const save = useSave();
  const removeEntry = useRemoveWithUndo(foodRecords);
  const [meal, setMeal] = useState(entry.meal);
  const [date, setDate] = useState(entry.date);
  const [detailsItem, setDetailsItem] = useState<FoodItem | null>(null);

  const saveItem = (item: FoodItem): Promise<boolean> =>
    save(records.update(foodRecords, entry.id, { ...normaliseItem(item), meal, date }));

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
          <SegmentedControl
            label={t('food.whichMeal')}
            options={MEALS.map((value) => ({ value, label: t(`food.meals.${value}`) }))}
            value={meal}
            onChange={setMeal}
          />
          <EditDeleteButtons onEdit={() => setDetailsItem(normaliseItem(item))} onDelete={deleteEntry} />
        </>
      )}
    />
  );
}
