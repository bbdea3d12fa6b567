import { useMemo, useState } from 'react';

import type { MyFoodRecord } from '@/api/generated';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { foodRecords, myFoodRecords } from '@/sync/areas/food';
import { getTrailingRange } from '@/utils/dates';
import { type DiarySlot, rankRecentFoods } from '@/utils/food/diary';
import { type FoodItem, getServingItem } from '@/utils/food/foodItem';

const RECENT_DAY_COUNT = 60;

/** A row of the food picker. */
export interface FoodOption {
  key: string;
  item: FoodItem;
  /** The household portions of a food from the table. */
  portions?: FoodItem[];
  myFood?: MyFoodRecord;
}

export interface OwnFoods {
  recentFoods: FoodOption[];
  myFoods: FoodOption[];
  isLoading: boolean;
}

const getRecentKey = (name: string): string => `recent/${name.toLowerCase()}`;

/** Returns her recent foods and "My foods", from this phone. */
export function useOwnFoods(slot: DiarySlot): OwnFoods {
  const entries = useRecords(foodRecords, getTrailingRange(useToday(), RECENT_DAY_COUNT));
  const { records, isLoading } = useRecords(myFoodRecords);

  // Ranked once, so that rows do not move under her finger while she adds several foods. New foods go last.
  const [recentFoods, setRecentFoods] = useState<FoodOption[]>([]);
  const listedKeys = new Set(recentFoods.map(({ key }) => key));
  const unlistedEntries = entries.records.filter(({ name }) => !listedKeys.has(getRecentKey(name)));
  if (!entries.isLoading && unlistedEntries.length > 0) {
    const addedFoods = rankRecentFoods(unlistedEntries, slot).map((item) => ({
      key: getRecentKey(item.name),
      item,
    }));
    setRecentFoods([...recentFoods, ...addedFoods]);
  }

  const myFoods = useMemo(
    () =>
      records
        .map((myFood) => ({ key: myFood.id, item: getServingItem(myFood), myFood }))
        .sort((a, b) => a.item.name.localeCompare(b.item.name)),
    [records],
  );
  return { recentFoods, myFoods, isLoading: isLoading || entries.isLoading };
}
