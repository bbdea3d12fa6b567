import CloudOff from 'lucide-react-native/icons/cloud-off';
import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { flattenPages } from '@/api/paging';
import { AppText } from '@/components/AppText';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToday } from '@/hooks/useClock';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { useDayTotals } from '@/screens/Food/hooks/useDayTotals';
import { formatKcal } from '@/utils/food/foodItem';
import { countFilters, type RecipeFilters, toListArguments } from '@/utils/recipes/filters';

import { NoRecipes } from './components/NoRecipes';
import { RecipeGrid } from './components/RecipeGrid';
import { RecipeSearchBar } from './components/RecipeSearchBar';
import { useRecipeList } from './hooks/useRecipeList';

export function RecipesScreen({ navigation, route }: ScreenProps<'Recipes'>): ReactNode {
  const { t } = useTranslation();
  const { showsFavourites = false, date, meal } = route.params ?? {};
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<RecipeFilters>({});
  const query = useDebouncedValue(searchText.trim());
  const { remainingKcal } = useDayTotals(useToday());
  const listArguments = { ...toListArguments(filters, remainingKcal), query, favourites: showsFavourites };
  const { pagedQuery, isOffline } = useRecipeList(listArguments);

  const openRecipe = useCallback(
    (recipeId: string) => {
      Keyboard.dismiss();
      navigation.navigate('Recipe', { date, meal, recipeId });
    },
    [navigation, date, meal],
  );

  function showAll(): void {
    setSearchText('');
    setFilters({});
    if (showsFavourites) navigation.goBack();
  }

  function renderListHeader(): ReactNode {
    if (isOffline) {
      const hasRecipes = flattenPages(pagedQuery.currentData).length > 0;
      return hasRecipes && <Notice variant="warning" icon={CloudOff} message={t('recipes.offline.notice')} />;
    }
    if (!filters.fitsToday || remainingKcal <= 0) return null;
    return (
      <AppText variant="small">{t('recipes.filters.remaining', { kcal: formatKcal(remainingKcal) })}</AppText>
    );
  }

  function renderEmptyState(): ReactElement {
    if (isOffline)
      return <ErrorState offline message={t('recipes.offline.emptyMessage')} onRetry={pagedQuery.refetch} />;
    if (filters.fitsToday && remainingKcal <= 0) return <NoRecipes reason="target" onShowAll={showAll} />;
    const isNarrowed = query !== '' || countFilters(filters) > 0;
    return (
      <NoRecipes reason={showsFavourites && !isNarrowed ? 'favourites' : 'matches'} onShowAll={showAll} />
    );
  }

  const favouritesButton = showsFavourites ? undefined : (
    <IconButton
      icon={Heart}
      label={t('recipes.showFavourites')}
      onPress={() => navigation.push('Recipes', { date, meal, showsFavourites: true })}
    />
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <ScreenHeader
          title={t(showsFavourites ? 'recipes.favourites' : 'recipes.title')}
          action={favouritesButton}
        />
      }
    >
      <RecipeSearchBar
        text={searchText}
        onChangeText={setSearchText}
        filters={filters}
        onChangeFilters={setFilters}
        canFilter={!isOffline}
      />
      <RecipeGrid
        query={pagedQuery}
        listArguments={listArguments}
        header={renderListHeader()}
        empty={renderEmptyState()}
        onOpen={openRecipe}
      />
    </Screen>
  );
}
