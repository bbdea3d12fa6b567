import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { spacing } from '@/constants/layout';
import type { Suggestion } from '@/utils/food/reviewItem';

interface SuggestionChipsProps {
  title: string;
  suggestions: Suggestion[];
  onChoose: (suggestion: Suggestion) => void;
  onSearch?: () => void;
}

export function SuggestionChips({ title, suggestions, onChoose, onSearch }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      {suggestions.length > 0 && <AppText variant="caption">{title}</AppText>}
      <ChipRow wrap>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.item.name}
            label={suggestion.item.name}
            onPress={() => onChoose(suggestion)}
          />
        ))}
        {onSearch && <Chip label={t('food.review.searchFoods')} icon={Search} onPress={onSearch} />}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
