import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import type { LibraryFilters } from '@/utils/videos/libraryFilters';

interface ActiveFiltersProps {
  filters: LibraryFilters;
  onChange: (change: LibraryFilters) => void;
}

/** The filters that are set in the sheet. A tap removes one. */
export function ActiveFilters({
  filters: { level, length, lowImpact, freeOnly },
  onChange,
}: ActiveFiltersProps): ReactNode {
  const { t } = useTranslation();
  const activeFilters = [
    level && { label: t(`plan.levels.${level}`), removal: { level: undefined } },
    length && { label: t(`library.lengths.${length}`), removal: { length: undefined } },
    lowImpact && { label: t('library.filters.lowImpact'), removal: { lowImpact: false } },
    freeOnly && { label: t('library.filters.freeOnly'), removal: { freeOnly: false } },
  ].flatMap((filter) => filter || []);

  return (
    <View style={styles.row}>
      {activeFilters.map(({ label, removal }) => (
        <Touchable
          key={label}
          aria-label={t('library.filters.remove', { label })}
          onPress={() => onChange(removal)}
          style={styles.target}
        >
          <Badge tone="primary" icon={X} label={label} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.sm },
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
