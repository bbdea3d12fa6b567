import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SkeletonList } from '@/components/SkeletonList';
import { spacing } from '@/constants/layout';
import type { DiarySlot } from '@/utils/food/diary';
import type { FoodItem } from '@/utils/food/foodItem';

import { type FoodListRow, FoodOptionList } from './FoodOptionList';
import { SearchStatus } from './SearchStatus';
import { useFoodSearch } from '../hooks/useFoodSearch';
import { type FoodOption, useOwnFoods } from '../hooks/useOwnFoods';
import { FoodOptionSheet } from '../modals/FoodOptionSheet';
import { MyFoodSheet } from '../modals/MyFoodSheet';
import { QuickEntrySheet } from '../modals/QuickEntrySheet';

interface FoodPickerProps {
  slot: DiarySlot;
  submitLabel: string;
  focusSearch?: boolean;
  /** Resolves to whether the item was saved. */
  onPick: (item: FoodItem) => Promise<boolean>;
}

/** Recent foods, "My foods", search and quick entry. It fills a screen that does not scroll or pad. */
export function FoodPicker({ slot, submitLabel, focusSearch, onPick }: FoodPickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [section, setSection] = useState<'recentFoods' | 'myFoods'>('recentFoods');
  const [sheet, setSheet] = useState<FoodOption | 'quickEntry' | 'newFood' | null>(null);
  const query = text.trim();
  const ownFoods = useOwnFoods(slot);
  const search = useFoodSearch(query, ownFoods);

  function openSheet(nextSheet: typeof sheet): void {
    Keyboard.dismiss();
    setSheet(nextSheet);
  }

  async function pickItem(item: FoodItem): Promise<boolean> {
    // The keyboard would cover the confirmation and its Undo.
    Keyboard.dismiss();
    const isSaved = await onPick(item);
    if (isSaved) setText('');
    return isSaved;
  }

  function listRows(): FoodListRow[] {
    if (!query) return ownFoods[section];
    const { ownMatches, tableMatches } = search;
    if (ownMatches.length === 0) return tableMatches;
    const tableRows = tableMatches.length > 0 ? [t('food.picker.allFoods'), ...tableMatches] : [];
    return [t('food.picker.yourFoods'), ...ownMatches, ...tableRows];
  }

  function renderFooter(): ReactElement {
    if (query) return <SearchStatus search={search} onQuickEntry={() => openSheet('quickEntry')} />;
    if (ownFoods.isLoading) return <SkeletonList itemHeight={52} />;
    return (
      <>
        {ownFoods[section].length === 0 && (
          <EmptyState
            icon={section === 'myFoods' ? Bookmark : History}
            title={t(`food.picker.${section}EmptyTitle`)}
            message={t(`food.picker.${section}EmptyMessage`)}
          />
        )}
        {section === 'myFoods' && (
          <Button
            label={t('food.picker.createFood')}
            icon={Plus}
            variant="tonal"
            onPress={() => openSheet('newFood')}
          />
        )}
      </>
    );
  }

  const sheetProps = { submitLabel, onPick: pickItem, onClose: () => setSheet(null) };
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder={t('food.picker.searchPlaceholder')}
          value={text}
          onChangeText={setText}
          autoFocus={focusSearch}
        />
        {!query && (
          <ChipRow>
            {(['recentFoods', 'myFoods'] as const).map((name) => (
              <Chip
                key={name}
                label={t(`food.picker.${name}`)}
                selected={name === section}
                onPress={() => setSection(name)}
              />
            ))}
            <Chip label={t('food.picker.quickEntry')} icon={Zap} onPress={() => openSheet('quickEntry')} />
          </ChipRow>
        )}
      </View>
      <FoodOptionList
        // A new list scrolls back to its top.
        key={query ? search.tableMatches[0]?.key : section}
        rows={listRows()}
        footer={renderFooter()}
        onOpen={openSheet}
        onAdd={({ item }) => void pickItem(item)}
      />
      {sheet === 'quickEntry' && <QuickEntrySheet name={query} {...sheetProps} />}
      {sheet === 'newFood' && <MyFoodSheet onClose={sheetProps.onClose} />}
      {sheet && typeof sheet === 'object' && <FoodOptionSheet option={sheet} {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
