import Heart from 'lucide-react-native/icons/heart';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { spacing } from '@/constants/layout';
import { CATEGORIES, type LibraryFilters, MAX_QUERY_LENGTH } from '@/utils/videos/libraryFilters';

import { FilterSheet } from '../modals/FilterSheet';

interface LibraryControlsProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  filters: LibraryFilters;
  onChangeFilters: (change: LibraryFilters) => void;
}

export function LibraryControls(props: LibraryControlsProps): ReactNode {
  const { searchText, onChangeSearchText, filters, onChangeFilters } = props;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterLabels = [
    filters.level && t(`plan.levels.${filters.level}`),
    filters.length && t(`library.lengths.${filters.length}`),
    filters.lowImpact && t('library.filters.lowImpact'),
    filters.freeOnly && t('library.filters.freeOnly'),
  ].filter(Boolean);

  const getChipProps = (collection: LibraryFilters['collection']) => ({
    selected: filters.collection === collection,
    onPress: () => onChangeFilters({ collection }),
  });

  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            value={searchText}
            onChangeText={onChangeSearchText}
            placeholder={t('library.search')}
            maxLength={MAX_QUERY_LENGTH}
          />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label={t('library.filters.title')}
          variant={filterLabels.length > 0 ? 'primary' : 'outline'}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ChipRow>
        <Chip label={t('library.all')} {...getChipProps(undefined)} />
        <Chip label={t('library.favourites')} icon={Heart} {...getChipProps('favourites')} />
        {CATEGORIES.map((category) => (
          <Chip key={category} label={t(`plan.categories.${category}`)} {...getChipProps(category)} />
        ))}
      </ChipRow>
      {filterLabels.length > 0 && (
        <AppText variant="smallStrong" color="primary">
          {filterLabels.join(' · ')}
        </AppText>
      )}
      <FilterSheet
        visible={isSheetOpen}
        filters={filters}
        onChange={onChangeFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
