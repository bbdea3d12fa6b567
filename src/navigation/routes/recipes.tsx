import type { ReactNode } from 'react';

import { AdminRecipesScreen } from '@/screens/AdminRecipes/AdminRecipesScreen';
import { RecipeEditorScreen } from '@/screens/AdminRecipes/RecipeEditorScreen';
import { RecipeScreen } from '@/screens/Recipes/RecipeScreen';
import { RecipesScreen } from '@/screens/Recipes/RecipesScreen';
import type { DiarySlot } from '@/utils/food/diary';

import { Stack } from '../Stack';

/** A date and meal preset "Add to log". They default to the current ones. */
export type RecipesParamList = {
  Recipes: (Partial<DiarySlot> & { showsFavourites?: boolean }) | undefined;
  Recipe: Partial<DiarySlot> & { recipeId: string };
  AdminRecipes: undefined;
  AdminRecipeEditor: { recipeId: string } | undefined;
};

export const recipesRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Recipes" component={RecipesScreen} />
    <Stack.Screen name="Recipe" component={RecipeScreen} />
  </Stack.Group>
);

export const recipesAdminRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="AdminRecipes" component={AdminRecipesScreen} />
    <Stack.Screen name="AdminRecipeEditor" component={RecipeEditorScreen} />
  </Stack.Group>
);
