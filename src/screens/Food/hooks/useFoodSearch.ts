import { skipToken } from '@reduxjs/toolkit/query';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

import { useSearchFoodsQuery } from '@/api/generated';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { listPortionItems } from '@/utils/food/foodItem';

import type { FoodOption, OwnFoods } from './useOwnFoods';

const MAX_OWN_MATCHES = 5;
const MAX_TABLE_MATCHES = 50;
const PLURAL_SUFFIX = /(.{3})s$/i;

export interface FoodSearch {
  ownMatches: FoodOption[];
  tableMatches: FoodOption[];
  status: 'loading' | 'ready' | 'offline' | 'failed';
  retry: () => void;
}

/** Searches her own foods on this phone, and the food table on the server. */
export function useFoodSearch(query: string, { recentFoods, myFoods }: OwnFoods): FoodSearch {
  const isOnline = useIsOnline();
  const sentQuery = useDebouncedValue(query);
  const { data, currentData, isError, isFetching, refetch } = useSearchFoodsQuery(
    sentQuery && isOnline ? { query: sentQuery, limit: MAX_TABLE_MATCHES } : skipToken,
  );

  const ownMatches = useMemo(() => {
    const myFoodNames = new Set(myFoods.map(({ item }) => item.name));
    const options = [...myFoods, ...recentFoods.filter(({ item }) => !myFoodNames.has(item.name))];
    const index = new Fuse(options, {
      keys: ['item.name'],
      // One typo in five letters.
      threshold: 0.2,
      ignoreLocation: true,
      ignoreDiacritics: true,
    });
    const wordQueries = query
      .split(/\s+/)
      .map((word) => ({ 'item.name': word.replace(PLURAL_SUFFIX, '$1') }));
    return query
      ? index.search({ $and: wordQueries }, { limit: MAX_OWN_MATCHES }).map(({ item }) => item)
      : [];
  }, [query, myFoods, recentFoods]);

  function getStatus(): FoodSearch['status'] {
    if (!isOnline) return 'offline';
    if (query !== sentQuery) return 'loading';
    if (currentData) return 'ready';
    return isError && !isFetching ? 'failed' : 'loading';
  }

  const status = getStatus();
  // The previous results stay while she types on, so that the list does not flicker.
  const foods = sentQuery && (status === 'loading' || status === 'ready') ? (data?.items ?? []) : [];
  const tableMatches = foods.flatMap((food) => {
    const portions = listPortionItems(food);
    const [item] = portions;
    return item ? { key: food.id, item, portions } : [];
  });
  return { ownMatches, tableMatches, status, retry: () => void refetch() };
}
