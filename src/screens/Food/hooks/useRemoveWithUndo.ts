import { useTranslation } from 'react-i18next';

import type { MyFoodRecord } from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import type { RecordType } from '@/sync/RecordType';

/** Returns a function that removes a diary entry or one of her own foods, and offers Undo. */
export function useRemoveWithUndo<Content extends MyFoodRecord>(
  type: RecordType<Content>,
): (record: Content) => Promise<void> {
  const { t } = useTranslation();
  const { records } = useMember();
  const { showToast } = useToast();
  const save = useSave();

  return async (record) => {
    if (!(await save(records.remove(type, record.id)))) return;
    showToast({
      message: t('food.removed', { name: record.name }),
      onUndo: () => void save(records.save<Content>(type, record)),
    });
  };
}
