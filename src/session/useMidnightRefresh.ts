import { useEffect, useRef } from 'react';

import { api } from '@/api/generated';
import { useToday } from '@/hooks/useClock';
import { useAppDispatch } from '@/store/hooks';

/** Refetches the points summary when the date changes, because the server computes her streak for today. */
export function useMidnightRefresh(): void {
  const dispatch = useAppDispatch();
  const today = useToday();
  const refreshedDate = useRef(today);

  useEffect(() => {
    if (refreshedDate.current === today) return;
    refreshedDate.current = today;
    dispatch(api.util.invalidateTags(['points']));
  }, [dispatch, today]);
}
