import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { IconButton } from './IconButton';
import { SearchField } from './SearchField';

interface FilterSearchFieldProps extends ComponentProps<typeof SearchField> {
  filterLabel: string;
  isFiltered: boolean;
  /** Without it the filter button is hidden. */
  onOpenFilters?: () => void;
}

export function FilterSearchField(props: FilterSearchFieldProps): ReactNode {
  const { filterLabel, isFiltered, onOpenFilters, ...fieldProps } = props;
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SearchField {...fieldProps} />
      </View>
      {onOpenFilters && (
        <IconButton
          icon={SlidersHorizontal}
          label={filterLabel}
          variant={isFiltered ? 'primary' : 'outline'}
          onPress={onOpenFilters}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
