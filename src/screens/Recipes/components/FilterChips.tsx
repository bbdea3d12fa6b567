import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { type FilterOption, type RecipeFilters, toggleFilter } from '@/utils/recipes/filters';

interface FilterChipsProps {
  options: FilterOption[];
  filters: RecipeFilters;
  onChange: (filters: RecipeFilters) => void;
  wrap?: boolean;
}

export function FilterChips({ options, filters, onChange, wrap }: FilterChipsProps): ReactNode {
  return (
    <ChipRow wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={filters[option.name] === option.value}
          onPress={() => onChange(toggleFilter(filters, option))}
        />
      ))}
    </ChipRow>
  );
}
