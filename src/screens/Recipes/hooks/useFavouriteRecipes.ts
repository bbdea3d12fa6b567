import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/apiError';
import {
  api,
  useAddFavouriteRecipeMutation,
  useListFavouriteRecipesQuery,
  useRemoveFavouriteRecipeMutation,
} from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { useMember } from '@/session/hooks';

export interface FavouriteRecipes {
  isFavourite: (recipeId: string) => boolean;
  toggleFavourite: (recipeId: string) => void;
}

/** A toggle shows at once, and is reverted with a message if the server does not record it. */
export function useFavouriteRecipes(): FavouriteRecipes {
  const { t } = useTranslation();
  const { store, services } = useMember();
  const { showToast } = useToast();
  const { data } = useListFavouriteRecipesQuery();
  const [addFavourite] = useAddFavouriteRecipeMutation();
  const [removeFavourite] = useRemoveFavouriteRecipeMutation();

  const isFavourite = (recipeId: string): boolean => data?.ids.includes(recipeId) ?? false;

  function toggleFavourite(recipeId: string): void {
    const wasFavourite = isFavourite(recipeId);
    services.haptics.play('tap');
    const patch = store.dispatch(
      api.util.updateQueryData('listFavouriteRecipes', undefined, ({ ids }) => ({
        ids: wasFavourite ? ids.filter((id) => id !== recipeId) : [...ids, recipeId],
      })),
    );
    (wasFavourite ? removeFavourite : addFavourite)({ recipeId })
      .unwrap()
      .catch((error) => {
        patch.undo();
        showToast({ message: describeError(error, { offline: t('recipes.favouriteOffline') }) });
      });
  }

  return { isFavourite, toggleFavourite };
}
