import Heart from 'lucide-react-native/icons/heart';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FilterSearchField } from '@/components/FilterSearchField';
import { CATEGORIES, type LibraryFilters } from '@/utils/videos/libraryFilters';

import { LibraryFilterSheet } from '../modals/LibraryFilterSheet';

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
      <FilterSearchField
        value={searchText}
        onChangeText={onChangeSearchText}
        placeholder={t('library.search')}
        filterLabel={t('library.filters.title')}
        isFiltered={filterLabels.length > 0}
        onOpenFilters={() => setIsSheetOpen(true)}
      />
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
      <LibraryFilterSheet
        visible={isSheetOpen}
        filters={filters}
        onChange={onChangeFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
