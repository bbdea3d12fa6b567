import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { FoodItem } from '@/utils/food/foodItem';
import type { Nutrition } from '@/utils/food/nutritionSchema';

import { NutritionFields } from '../components/NutritionFields';
import { useNutritionForm } from '../hooks/useNutritionForm';

interface NutritionSheetProps {
  title: string;
  submitLabel: string;
  weightLabel: string | null;
  initialItem?: Partial<FoodItem>;
  /** Resolves to whether the values were saved. The sheet stays open with her text if they were not. */
  onSubmit: (nutrition: Nutrition) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

/** A name with calories and macros: a quick entry, one of her own foods, or an entry's details. */
export function NutritionSheet(props: NutritionSheetProps): ReactNode {
  const { title, submitLabel, weightLabel, initialItem, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const form = useNutritionForm(initialItem);
  const { isDirty, isSubmitting } = form.formState;
  const [hasFailed, setHasFailed] = useState(false);

  const submit = form.handleSubmit(async (nutrition) => {
    if (await onSubmit(nutrition)) onClose();
    else setHasFailed(true);
  });

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label={submitLabel} loading={isSubmitting} onPress={() => void submit()} />}
    >
      {hasFailed && <Notice variant="error" message={t('sync.saveFailed')} />}
      <NutritionFields form={form} weightLabel={weightLabel} />
      {children}
    </BottomSheet>
  );
}
