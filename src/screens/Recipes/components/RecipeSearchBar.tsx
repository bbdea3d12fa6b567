import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterSearchField } from '@/components/FilterSearchField';
import { spacing } from '@/constants/layout';
import { countFilters, getFilterGroups, type RecipeFilters } from '@/utils/recipes/filters';

import { FilterChips } from './FilterChips';
import { RecipeFilterSheet } from '../modals/RecipeFilterSheet';

interface RecipeSearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  filters: RecipeFilters;
  onChangeFilters: (filters: RecipeFilters) => void;
  canFilter: boolean;
}

export function RecipeSearchBar(props: RecipeSearchBarProps): ReactNode {
  const { text, onChangeText, filters, onChangeFilters, canFilter } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { nutrition, meal, diet, time } = getFilterGroups();
  const filterCount = countFilters(filters);
  // A filter that only the sheet offers joins the row while it is on, so that none is hidden.
  const selectedSheetOptions = [...diet, ...time].filter(({ name, value }) => filters[name] === value);

  return (
    <View style={styles.bar}>
      <FilterSearchField
        value={text}
        onChangeText={onChangeText}
        placeholder={t('recipes.searchPlaceholder')}
        filterLabel={
          filterCount > 0
            ? t('recipes.filters.titleWithCount', { value: filterCount })
            : t('recipes.filters.title')
        }
        isFiltered={filterCount > 0}
        onOpenFilters={canFilter ? () => setIsSheetOpen(true) : undefined}
      />
      {canFilter && (
        <FilterChips
          options={[...selectedSheetOptions, ...nutrition, ...meal]}
          filters={filters}
          onChange={onChangeFilters}
        />
      )}
      <RecipeFilterSheet
        visible={isSheetOpen}
        filters={filters}
        onChange={onChangeFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
