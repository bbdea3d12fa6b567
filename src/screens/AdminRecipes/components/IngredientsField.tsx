import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecipeIngredient } from '@/api/generated';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useToast } from '@/components/ToastProvider';
import { formatGrams } from '@/utils/food/foodItem';
import { formatMeasure } from '@/utils/recipes/measures';
import type { RecipeForm } from '@/utils/recipes/recipeForm';

import { IngredientSheet } from '../modals/IngredientSheet';

export function IngredientsField({ form }: { form: RecipeForm }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { field, fieldState } = useController({ control: form.control, name: 'ingredients' });
  const ingredients = field.value;
  // An index past the end of the list is a new ingredient.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function spliceIngredients(index: number, deleteCount: number, ...added: RecipeIngredient[]): void {
    const nextIngredients = [...form.getValues('ingredients')];
    nextIngredients.splice(index, deleteCount, ...added);
    field.onChange(nextIngredients);
  }

  function removeIngredient(ingredient: RecipeIngredient, index: number): void {
    spliceIngredients(index, 1);
    showToast({
      message: t('food.removed', { name: ingredient.name }),
      onUndo: () => spliceIngredients(index, 0, ingredient),
    });
  }

  return (
    <>
      {ingredients.length > 0 && (
        <ListCard>
          {ingredients.map((ingredient, index) => (
            <ListRow
              key={`${index} ${ingredient.foodId}`}
              title={ingredient.name}
              subtitle={[formatMeasure(ingredient.measure), formatGrams(ingredient.grams), ingredient.note]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => setEditedIndex(index)}
              action={
                <IconButton
                  icon={Trash}
                  label={t('recipes.admin.removeIngredient', { name: ingredient.name })}
                  color="secondary"
                  onPress={() => removeIngredient(ingredient, index)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <Button
        label={t('recipes.admin.addIngredient')}
        icon={Plus}
        variant="tonal"
        onPress={() => setEditedIndex(ingredients.length)}
      />
      <FieldError message={fieldState.error?.message} />
      {editedIndex !== null && (
        <IngredientSheet
          ingredient={ingredients[editedIndex]}
          onSubmit={(ingredient) => spliceIngredients(editedIndex, 1, ingredient)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
