import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/StatRow';
import { formatGrams, type Nutrients } from '@/utils/food/foodItem';
import { formatNumber } from '@/utils/numbers';

import { MACRONUTRIENTS } from './macronutrients';

export function NutrientRow({ nutrients }: { nutrients: Nutrients }): ReactNode {
  const { t } = useTranslation();
  const macronutrientItems = MACRONUTRIENTS.map(({ name, field }) => ({
    label: t(`food.nutrients.${name}`),
    value: formatGrams(nutrients[field]),
    color: `${name}Text` as const,
  }));
  return (
    <StatRow
      items={[{ label: t('food.kcal'), value: formatNumber(nutrients.kcal) }, ...macronutrientItems]}
    />
  );
}
