import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meal } from '@/api/generated';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { MEALS } from '@/utils/food/diary';

interface MealMenuProps {
  meal: Meal;
  onChange: (meal: Meal) => void;
}

export function MealMenu({ meal, onChange }: MealMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`food.meals.${meal}`);

  return (
    <>
      <Button
        label={label}
        aria-label={t('food.changeMeal', { meal: label })}
        icon={ChevronDown}
        variant="ghost"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('food.whichMeal')}
        onClose={() => setIsOpen(false)}
        actions={MEALS.map((option) => ({
          label: t(`food.meals.${option}`),
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
