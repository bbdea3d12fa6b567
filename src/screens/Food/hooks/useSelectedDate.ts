import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LocalDate } from '@/utils/dates';

/**
 * Holds the diary's date. It follows `today` across midnight unless she picked an earlier date, and
 * returns to today when she changes tab, so that a later meal is not logged under the wrong date.
 */
export function useSelectedDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const navigation = useNavigation();
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        // A screen pushed over the tabs also blurs this one, but leaves it the active tab.
        const tabs = navigation.getState();
        if (tabs?.routes[tabs.index]?.name !== 'Food') setPastDate(null);
      }),
    [navigation],
  );

  return [pastDate ?? today, (date) => setPastDate(date < today ? date : null)];
}
