import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { FilterSheet } from '@/components/FilterSheet';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { LEVELS } from '@/utils/levelSuggestion';
import { countSheetFilters, LENGTHS, type LibraryFilters } from '@/utils/videos/libraryFilters';

interface LibraryFilterSheetProps {
  visible: boolean;
  filters: LibraryFilters;
  onChange: (change: LibraryFilters) => void;
  onClose: () => void;
}

export function LibraryFilterSheet({
  visible,
  filters,
  onChange,
  onClose,
}: LibraryFilterSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <FilterSheet
      visible={visible}
      title={t('library.filters.title')}
      applyLabel={t('library.filters.apply')}
      canClear={countSheetFilters(filters) > 0}
      onClear={() => onChange({ level: undefined, length: undefined, lowImpact: false, freeOnly: false })}
      onClose={onClose}
    >
      <ChipGroup
        label={t('library.filters.level')}
        values={[undefined, ...LEVELS]}
        value={filters.level}
        getLabel={(level) => t(level ? `plan.levels.${level}` : 'library.filters.any')}
        onChange={(level) => onChange({ level })}
      />
      <ChipGroup
        label={t('library.filters.length')}
        values={[undefined, ...LENGTHS]}
        value={filters.length}
        getLabel={(length) => t(length ? `library.lengths.${length}` : 'library.filters.any')}
        onChange={(length) => onChange({ length })}
      />
      <SettingGroup>
        <SettingRow
          label={t('library.filters.lowImpact')}
          description={t('library.filters.lowImpactHint')}
          checked={Boolean(filters.lowImpact)}
          onCheckedChange={(lowImpact) => onChange({ lowImpact })}
        />
        <SettingRow
          label={t('library.filters.freeOnly')}
          checked={Boolean(filters.freeOnly)}
          onCheckedChange={(freeOnly) => onChange({ freeOnly })}
        />
      </SettingGroup>
    </FilterSheet>
  );
}
