import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { createAmount } from '@/utils/food/amount';
import { scaleItem } from '@/utils/food/foodItem';
import { replaceSuggestion, type ReviewItem } from '@/utils/food/reviewItem';

import { SuggestionChips } from './SuggestionChips';
import { WeightField } from './WeightField';

const PORTION_FACTORS = { small: 0.7, regular: 1, large: 1.4 };
const PORTION_SIZES = ['small', 'regular', 'large'] as const;

type PortionSize = keyof typeof PORTION_FACTORS;

interface ReviewItemEditorProps {
  reviewItem: ReviewItem;
  onChange: (reviewItem: ReviewItem) => void;
  onSearch: () => void;
}

/** One item's alternatives, portion size and grams. */
export function ReviewItemEditor({ reviewItem, onChange, onSearch }: ReviewItemEditorProps): ReactNode {
  const { t } = useTranslation();
  const { suggestion, alternatives, amount } = reviewItem;

  function createSizeAmount(size: PortionSize): ReviewItem['amount'] {
    if (size === 'regular') return createAmount(suggestion.item);
    const item = scaleItem(suggestion.item, PORTION_FACTORS[size]);
    return createAmount({ ...item, portionLabel: null, portionCount: null });
  }

  const selectedSize = PORTION_SIZES.find((size) => {
    const { item, gramsText } = createSizeAmount(size);
    return item.grams ? gramsText === amount.gramsText : item.kcal === amount.item.kcal;
  });

  return (
    <>
      <SuggestionChips
        title={t('food.review.orIsIt')}
        suggestions={alternatives}
        onChoose={(alternative) => onChange(replaceSuggestion(reviewItem, alternative))}
        onSearch={onSearch}
      />
      <View style={styles.portion}>
        <WeightField
          amount={amount}
          onChange={(nextAmount) => onChange({ ...reviewItem, amount: nextAmount })}
        />
        <SegmentedControl
          label={t('food.review.portionSize')}
          options={PORTION_SIZES.map((value) => ({ value, label: t(`food.review.sizes.${value}`) }))}
          value={selectedSize ?? null}
          onChange={(size) => onChange({ ...reviewItem, amount: createSizeAmount(size) })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  portion: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.screen,
  },
});
