import { skipToken } from '@reduxjs/toolkit/query';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Food, useSearchFoodsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryError } from '@/components/QueryError';
import { SearchField } from '@/components/SearchField';
import { SkeletonList } from '@/components/SkeletonList';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatKcal } from '@/utils/food/foodItem';

export function IngredientSearch({ onSelect }: { onSelect: (food: Food) => void }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const { data, error, refetch } = useSearchFoodsQuery(query ? { query } : skipToken);

  function renderResults(): ReactNode {
    if (!query) return <AppText variant="small">{t('recipes.admin.ingredient.searchHint')}</AppText>;
    if (error) return <QueryError error={error} onRetry={refetch} />;
    if (!data) return <SkeletonList itemHeight={52} />;
    if (data.items.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title={t('recipes.admin.ingredient.noMatchesTitle')}
          message={t('recipes.admin.ingredient.noMatchesMessage')}
        />
      );
    }
    return data.items.map((food) => (
      <ListRow
        key={food.id}
        title={food.name}
        subtitle={t('recipes.admin.ingredient.per100g', { kcal: formatKcal(food.kcal) })}
        chevron
        divider
        onPress={() => onSelect(food)}
      />
    ));
  }

  return (
    <>
      <SearchField
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('recipes.admin.ingredient.search')}
      />
      <View style={styles.results}>{renderResults()}</View>
    </>
  );
}

// The sheet keeps its height as the results come and go.
const styles = StyleSheet.create({ results: { minHeight: 800 } });
