import { useTranslation } from 'react-i18next';

import type { FoodRecord } from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import { foodRecords } from '@/sync/areas/food';
import type { RecordInput } from '@/sync/RecordType';
import type { DiarySlot } from '@/utils/food/diary';
import { type FoodItem, normaliseItem, shortenName } from '@/utils/food/foodItem';
import { createId } from '@/utils/ids';

export type LoggedItem = FoodItem & Partial<Pick<FoodRecord, 'id' | 'mediaId' | 'aiConfidence'>>;

function getSource({ mediaId, recipeId }: LoggedItem): FoodRecord['source'] {
  if (mediaId) return 'photo';
  return recipeId ? 'recipe' : 'manual';
}

/** Returns a function that adds items to the diary, offers Undo, and resolves to whether they were saved. */
export function useLogFood(): (items: LoggedItem[], slot: DiarySlot) => Promise<boolean> {
  const { t } = useTranslation();
  const { records, services } = useMember();
  const { showToast } = useToast();
  const save = useSave();

  return async (items, { date, meal }) => {
    const nowMs = services.clock.now().getTime();
    const entries = items.map((item, index): RecordInput<FoodRecord> => ({
      ...normaliseItem(item),
      id: item.id ?? createId(),
      // A millisecond apart, so that the diary lists them in this order.
      at: new Date(nowMs + index).toISOString(),
      date,
      meal,
      source: getSource(item),
      mediaId: item.mediaId ?? null,
      aiConfidence: item.aiConfidence ?? null,
    }));
    if (!(await save(records.save(foodRecords, ...entries)))) return false;

    services.haptics.play('success');
    showToast({
      message: t('food.added', {
        count: items.length,
        name: shortenName(items[0]?.name ?? ''),
        meal: t(`food.mealNames.${meal}`),
      }),
      onUndo: () => void save(Promise.all(entries.map(({ id }) => records.remove(foodRecords, id)))),
    });
    return true;
  };
}
