import type { ReactNode } from 'react';

export type RecipesParamList = { Recipes: undefined; AdminRecipes: undefined };

export const recipesRoutes: ReactNode = null;

export const recipesAdminRoutes: ReactNode = null;
