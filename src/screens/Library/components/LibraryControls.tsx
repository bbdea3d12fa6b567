import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FilterSearchField } from '@/components/FilterSearchField';
import { CATEGORIES, countSheetFilters, type LibraryFilters } from '@/utils/videos/libraryFilters';

import { ActiveFilters } from './ActiveFilters';

interface LibraryControlsProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  filters: LibraryFilters;
  onChangeFilters: (change: LibraryFilters) => void;
  onOpenFilters: () => void;
}

export function LibraryControls(props: LibraryControlsProps): ReactNode {
  const { searchText, onChangeSearchText, filters, onChangeFilters, onOpenFilters } = props;
  const { t } = useTranslation();
  const isFiltered = countSheetFilters(filters) > 0;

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
        isFiltered={isFiltered}
        onOpenFilters={onOpenFilters}
      />
      <ChipRow>
        <Chip label={t('library.all')} {...getChipProps(undefined)} />
        <Chip label={t('library.favourites')} icon={Heart} {...getChipProps('favourites')} />
        {CATEGORIES.map((category) => (
          <Chip key={category} label={t(`plan.categories.${category}`)} {...getChipProps(category)} />
        ))}
      </ChipRow>
      {isFiltered && <ActiveFilters filters={filters} onChange={onChangeFilters} />}
    </>
  );
}
