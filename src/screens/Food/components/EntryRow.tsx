import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodRecord } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { useServices } from '@/services/ServicesContext';
import { foodRecords } from '@/sync/areas/food';
import { describeAmount, formatKcal } from '@/utils/food/foodItem';
import { formatNumber } from '@/utils/numbers';

import { getFoodIcon } from './foodIcons';
import { useMealPhotoSource } from '../hooks/useMealPhoto';
import { useRemoveFood } from '../hooks/useRemoveFood';

interface EntryRowProps {
  entry: FoodRecord;
  onEdit: (entry: FoodRecord) => void;
}

export const EntryRow = memo(function EntryRow({ entry, onEdit }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const removeEntry = useRemoveFood(foodRecords);
  const photo = useMealPhotoSource(entry.mediaId);
  const recipeCover = entry.recipeId ? { uri: `${apiUrl}/recipes/${entry.recipeId}/image` } : undefined;
  const prefix = entry.source === 'photo' ? t('food.diary.fromPhoto') : '';
  const subtitle = describeAmount(entry, { prefix }) || t('food.picker.quickEntry');

  return (
    <SwipeToDelete
      label={t('food.diary.deleteFood', { name: entry.name })}
      onDelete={() => void removeEntry(entry)}
    >
      <ListRow
        title={entry.name}
        subtitle={subtitle}
        image={photo ?? recipeCover}
        {...getFoodIcon(entry)}
        value={formatNumber(entry.kcal)}
        aria-label={`${entry.name}, ${subtitle}, ${formatKcal(entry.kcal)}`}
        onPress={() => onEdit(entry)}
      />
    </SwipeToDelete>
  );
});
