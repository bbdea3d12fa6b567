import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Divider } from '@/components/Divider';
import { Stepper } from '@/components/Stepper';
import { type Amount, changePortionCount, createAmount } from '@/utils/food/amount';
import type { FoodItem } from '@/utils/food/foodItem';
import { formatNumber } from '@/utils/numbers';

import { NutrientRow } from './NutrientRow';
import { WeightField } from './WeightField';

const MIN_COUNT = 0.5;
const MAX_COUNT = 30;
// Counts go up in halves to here, and then in whole portions.
const HALF_STEP_LIMIT = 2;

interface AmountEditorProps {
  amount: Amount;
  portions: FoodItem[];
  onChange: (amount: Amount) => void;
}

/** Household portion, count and weight, with the nutrients that they add up to. */
export function AmountEditor({ amount, portions, onChange }: AmountEditorProps): ReactNode {
  const { t } = useTranslation();
  const { item } = amount;
  const count = item.portionCount ?? 1;
  // A single portion is a choice only when a typed weight has replaced it.
  const hasPortionChoice = portions.some(({ portionLabel }) => portionLabel !== item.portionLabel);
  const changeCount = (nextCount: number): void => onChange(changePortionCount(amount, nextCount));

  return (
    <>
      <NutrientRow nutrients={item} />
      <Divider />
      {hasPortionChoice && (
        <ChipRow wrap>
          {portions.map((portion) => (
            <Chip
              key={portion.portionLabel}
              label={portion.portionLabel ?? ''}
              selected={portion.portionLabel === item.portionLabel}
              onPress={() => onChange(createAmount(portion))}
            />
          ))}
        </ChipRow>
      )}
      {!hasPortionChoice && item.portionLabel ? (
        <AppText variant="small">{t('food.amount.portion', { portion: item.portionLabel })}</AppText>
      ) : null}
      {item.portionLabel || !item.grams ? (
        <Stepper
          label={t('food.amount.count')}
          valueText={formatNumber(count, 2)}
          canDecrement={count > MIN_COUNT}
          canIncrement={count < MAX_COUNT}
          onDecrement={() => changeCount(count - (count <= HALF_STEP_LIMIT ? 0.5 : 1))}
          onIncrement={() => changeCount(count + (count < HALF_STEP_LIMIT ? 0.5 : 1))}
        />
      ) : null}
      <WeightField amount={amount} onChange={onChange} />
    </>
  );
}
