import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { i18next } from '@/locales';

import { addLocalDays, formatLocalDate, type LocalDate, parseLocalDate, toLocalDate } from './dates';

export interface Week<Item> {
  /** The date of the week's Monday. */
  id: LocalDate;
  items: Item[];
}

const getMonday = (date: LocalDate): LocalDate => toLocalDate(startOfISOWeek(parseLocalDate(date)));

/** Groups `items` newest date first. Items of one date keep their order. */
export function groupByWeek<Item>(items: readonly Item[], getDate: (item: Item) => LocalDate): Week<Item>[] {
  const weeks: Week<Item>[] = [];
  for (const item of [...items].sort((a, b) => getDate(b).localeCompare(getDate(a)))) {
    const id = getMonday(getDate(item));
    const week = weeks.at(-1);
    if (week?.id === id) week.items.push(item);
    else weeks.push({ id, items: [item] });
  }
  return weeks;
}

/** Returns "This week", "Last week" or the week's dates, with the year when that differs from `today`'s. */
export function formatWeekLabel(monday: LocalDate, today: LocalDate): string {
  if (monday === getMonday(today)) return i18next.t('dates.thisWeek');
  if (monday === getMonday(addLocalDays(today, -7))) return i18next.t('dates.lastWeek');
  const sunday = addLocalDays(monday, 6);
  const endPattern = sunday.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy';
  return `${formatLocalDate(monday, 'd MMM')} – ${formatLocalDate(sunday, endPattern)}`;
}
