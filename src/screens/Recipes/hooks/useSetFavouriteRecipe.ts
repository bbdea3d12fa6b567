import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import { api } from '@/api/generated';
import { useOptimisticToggle } from '@/hooks/useOptimisticToggle';
import { useAppDispatch } from '@/store/hooks';

export function useSetFavouriteRecipe(): (recipeId: string, isFavourite: boolean) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const applyToggle = useOptimisticToggle((error) =>
    describeError(error, { offline: t('recipes.favouriteOffline') }),
  );

  function patchCachedIds(recipeId: string, isFavourite: boolean): void {
    dispatch(
      api.util.updateQueryData('listFavouriteRecipes', undefined, ({ ids }) => ({
        ids: isFavourite ? [...ids, recipeId] : ids.filter((id) => id !== recipeId),
      })),
    );
  }

  return (recipeId, isFavourite) => {
    const endpoint = isFavourite ? api.endpoints.addFavouriteRecipe : api.endpoints.removeFavouriteRecipe;
    applyToggle({
      nextValue: isFavourite,
      patchCache: (value) => patchCachedIds(recipeId, value),
      sendRequest: () => dispatch(endpoint.initiate({ recipeId }, { track: false })),
    });
  };
}
