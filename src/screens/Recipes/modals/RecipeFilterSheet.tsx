import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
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
  const footer = (
    <View style={styles.footer}>
      <Button
        label={t('common.clear')}
        variant="secondary"
        disabled={countFilters(filters) === 0}
        onPress={() => onChange({})}
      />
      <Button label={t('recipes.filters.apply')} onPress={onClose} style={styles.applyButton} />
    </View>
  );

  return (
    <BottomSheet visible={visible} title={t('recipes.filters.title')} onClose={onClose} footer={footer}>
      {GROUP_NAMES.map((name) => (
        <View key={name} style={styles.group}>
          <AppText variant="label" role="heading">
            {t(`recipes.filters.${name}`)}
          </AppText>
          <FilterChips wrap options={groups[name]} filters={filters} onChange={onChange} />
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.sm },
  applyButton: { flex: 1 },
});
