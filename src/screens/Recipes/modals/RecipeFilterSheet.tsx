import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FilterSheet } from '@/components/FilterSheet';
import { spacing } from '@/constants/layout';
import {
  countFilters,
  type FilterGroupName,
  getFilterGroups,
  type RecipeFilters,
} from '@/utils/recipes/filters';

import { FilterChips } from '../components/FilterChips';

const GROUP_NAMES: FilterGroupName[] = ['meal', 'diet', 'time', 'nutrition'];

interface RecipeFilterSheetProps {
  visible: boolean;
  filters: RecipeFilters;
  onChange: (filters: RecipeFilters) => void;
  onClose: () => void;
}

export function RecipeFilterSheet({
  visible,
  filters,
  onChange,
  onClose,
}: RecipeFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const groups = getFilterGroups();

  return (
    <FilterSheet
      visible={visible}
      title={t('recipes.filters.title')}
      applyLabel={t('recipes.filters.apply')}
      canClear={countFilters(filters) > 0}
      onClear={() => onChange({})}
      onClose={onClose}
    >
      {GROUP_NAMES.map((name) => (
        <View key={name} style={styles.group}>
          <AppText variant="label" role="heading">
            {t(`recipes.filters.${name}`)}
          </AppText>
          <FilterChips wrap options={groups[name]} filters={filters} onChange={onChange} />
        </View>
      ))}
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
});
