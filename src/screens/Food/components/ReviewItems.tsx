import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useToast } from '@/components/ToastProvider';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MealPhoto } from '@/sync/mealPhotos';
import { isAmountValid } from '@/utils/food/amount';
import { describeAmount, formatKcal, sumNutrients } from '@/utils/food/foodItem';
import { createReviewItem, type ReviewItem } from '@/utils/food/reviewItem';

import { MealMenu } from './MealMenu';
import { NutrientRow } from './NutrientRow';
import { ReviewItemEditor } from './ReviewItemEditor';
import { ReviewLayout } from './ReviewLayout';
import { SuggestionChips } from './SuggestionChips';
import { useEditMealPhoto } from '../hooks/useMealPhoto';
import { useSaveReview } from '../hooks/useSaveReview';

/** The estimated items of a photo: one dish, or a plate of separate foods. */
export function ReviewItems({ photo }: { photo: MealPhoto }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const editPhoto = useEditMealPhoto(photo.id);
  const saveReview = useSaveReview(photo);
  const [expandedItemId, setExpandedItemId] = useState<string | null>(null);
  const { id: photoId, items, candidates, meal } = photo;
  const onlyItem = items.length === 1 ? items[0] : undefined;

  function replaceItemsWithUndo(nextItems: ReviewItem[], message: string): void {
    editPhoto({ items: nextItems });
    showToast({ message, onUndo: () => editPhoto({ items }) });
  }

  function renderEditor(reviewItem: ReviewItem): ReactNode {
    return (
      <ReviewItemEditor
        reviewItem={reviewItem}
        onChange={(changed) =>
          editPhoto({ items: items.map((line) => (line.id === changed.id ? changed : line)) })
        }
        onSearch={() => navigation.navigate('PhotoFood', { photoId, itemId: reviewItem.id })}
      />
    );
  }

  function renderPlateItem(reviewItem: ReviewItem): ReactNode {
    const { id, amount } = reviewItem;
    const { name, kcal } = amount.item;
    // An invalid weight keeps its editor open, because it is why Save is disabled.
    const isExpanded = id === expandedItemId || !isAmountValid(amount);
    const Chevron = isExpanded ? ChevronUp : ChevronDown;
    const removeItem = (): void =>
      replaceItemsWithUndo(
        items.filter((line) => line.id !== id),
        t('food.removed', { name }),
      );

    return (
      <View key={id}>
        <ListRow
          title={name}
          subtitle={describeAmount(amount.item, { suffix: formatKcal(kcal) })}
          trailing={<Chevron size={18} color={colors.secondary} />}
          action={
            <IconButton
              icon={X}
              label={t('food.review.removeFood', { name })}
              variant="muted"
              size={32}
              onPress={removeItem}
            />
          }
          onPress={() => setExpandedItemId(isExpanded ? null : id)}
        />
        {isExpanded && <View style={styles.plateEditor}>{renderEditor(reviewItem)}</View>}
        <Divider />
      </View>
    );
  }

  const saveButton = (
    <Button
      label={t('food.review.saveTo', { meal: t(`food.mealNames.${meal}`) })}
      disabled={!items.every(({ amount }) => isAmountValid(amount))}
      onPress={() => void saveReview(items)}
    />
  );

  return (
    <ReviewLayout photo={photo} heightRatio={0.32} footer={saveButton}>
      <AppText variant="statistic" role="heading">
        {onlyItem?.amount.item.name ?? t('food.review.plateTitle')}
      </AppText>
      <NutrientRow nutrients={sumNutrients(items.map(({ amount }) => amount.item))} />
      {onlyItem ? renderEditor(onlyItem) : <View>{items.map(renderPlateItem)}</View>}
      {!onlyItem && candidates.length > 0 && (
        <SuggestionChips
          title={t('food.review.orOneDish')}
          suggestions={candidates}
          onChoose={(dish) =>
            replaceItemsWithUndo(
              [createReviewItem(dish, candidates)],
              t('food.review.changedTo', { name: dish.item.name }),
            )
          }
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t('food.review.addItem')}
          icon={Plus}
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('PhotoFood', { photoId })}
        />
        <MealMenu meal={meal} onChange={(nextMeal) => editPhoto({ meal: nextMeal })} />
      </View>
      <AppText variant="caption">{t('food.review.estimate')}</AppText>
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  plateEditor: { gap: spacing.md, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
});
