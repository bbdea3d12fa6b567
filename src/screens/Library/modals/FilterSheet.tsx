import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { spacing } from '@/constants/layout';
import { LEVELS } from '@/utils/levelSuggestion';
import { countSheetFilters, LENGTHS, type LibraryFilters } from '@/utils/videos/libraryFilters';

interface FilterSheetProps {
  visible: boolean;
  filters: LibraryFilters;
  onChange: (change: LibraryFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filters, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <View style={styles.footer}>
      <Button
        label={t('common.clear')}
        variant="secondary"
        disabled={countSheetFilters(filters) === 0}
        onPress={() => onChange({ level: undefined, length: undefined, lowImpact: false, freeOnly: false })}
      />
      <Button label={t('library.filters.apply')} onPress={onClose} style={styles.applyButton} />
    </View>
  );

  return (
    <BottomSheet visible={visible} title={t('library.filters.title')} onClose={onClose} footer={footer}>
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
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  applyButton: { flex: 1 },
});
