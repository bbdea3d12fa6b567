import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { NumberField } from '@/components/NumberField';
import { Stepper } from '@/components/Stepper';
import { type Amount, changeGramsText, isAmountValid, MAX_GRAMS } from '@/utils/food/amount';
import { formatNumber } from '@/utils/numbers';

const INPUT_WIDTH = 96;
/** Keeps the field and its buttons within a 360 pt screen. */
const MAX_INPUT_SCALE = 1.75;

interface WeightFieldProps {
  amount: Amount;
  onChange: (amount: Amount) => void;
}

/** Grams, typed or stepped. Renders nothing for an item that has no weight. */
export function WeightField({ amount, onChange }: WeightFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { grams } = amount.item;
  if (!grams) return null;

  const stepGrams = grams < 50 ? 5 : 10;
  const roundedGrams = Math.round(grams);
  const changeText = (text: string): void => onChange(changeGramsText(amount, text));

  return (
    <>
      <Stepper
        label={t('food.amount.weight')}
        canDecrement={roundedGrams > stepGrams}
        canIncrement={roundedGrams + stepGrams <= MAX_GRAMS}
        onDecrement={() => changeText(String(roundedGrams - stepGrams))}
        onIncrement={() => changeText(String(roundedGrams + stepGrams))}
      >
        <NumberField
          label={t('food.amount.weightInGrams')}
          hideLabel
          decimal
          selectTextOnFocus
          unit={t('food.gramUnit')}
          value={amount.gramsText}
          onChangeText={changeText}
          containerStyle={{ width: INPUT_WIDTH * Math.min(fontScale, MAX_INPUT_SCALE) }}
        />
      </Stepper>
      {!isAmountValid(amount) && (
        <FieldError message={t('food.amount.weightError', { maximum: formatNumber(MAX_GRAMS) })} />
      )}
    </>
  );
}
