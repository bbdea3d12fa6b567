import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/layout';
import { describeAmount, formatKcal } from '@/utils/food/foodItem';

import { getFoodIcon } from './foodIcons';
import type { FoodOption } from '../hooks/useOwnFoods';

/** A food, or the heading of the foods that follow. */
export type FoodListRow = FoodOption | string;

interface FoodOptionListProps {
  rows: FoodListRow[];
  footer: ReactElement | null;
  onOpen: (option: FoodOption) => void;
  onAdd: (option: FoodOption) => void;
}

export function FoodOptionList({ rows, footer, onOpen, onAdd }: FoodOptionListProps): ReactNode {
  const { t } = useTranslation();

  function renderRow({ item: row }: { item: FoodListRow }): ReactElement {
    if (typeof row === 'string') {
      return (
        <AppText variant="label" role="heading" style={styles.heading}>
          {row}
        </AppText>
      );
    }
    const { item } = row;
    return (
      <ListRow
        title={item.name}
        subtitle={describeAmount(item, { suffix: formatKcal(item.kcal) })}
        {...getFoodIcon(item)}
        divider
        onPress={() => onOpen(row)}
        action={
          <IconButton
            icon={Plus}
            label={t('food.picker.addFood', { name: item.name })}
            variant="tonal"
            size={34}
            onPress={() => onAdd(row)}
          />
        }
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.key)}
      getItemType={(row) => typeof row}
      // New results start from the top, instead of following a row that they share with the old ones.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  heading: { paddingTop: spacing.md },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
});
