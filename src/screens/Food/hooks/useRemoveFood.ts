import { useTranslation } from 'react-i18next';

import type { MyFoodRecord } from '@/api/generated';
import { useUndoableRemove } from '@/hooks/useUndoableRemove';
import type { RecordType } from '@/sync/RecordType';
import { shortenName } from '@/utils/food/foodItem';

/** Returns a function that removes a diary entry or one of her own foods, and offers Undo. */
export function useRemoveFood<Content extends MyFoodRecord>(
  type: RecordType<Content>,
): (record: Content) => Promise<void> {
  const { t } = useTranslation();
  const removeRecord = useUndoableRemove(type);
  return (record) => removeRecord(record, t('food.removed', { name: shortenName(record.name) }));
}
