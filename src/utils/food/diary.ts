import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { FoodRecord, Meal, MemberProfile } from '@/api/generated';

import { addLocalDays, type DateRange, getTrailingRange, type LocalDate, parseLocalDate } from '../dates';
import type { DailyValue } from '../statistics';
import { getTargetsOn } from '../targets';
import { type FoodItem, normaliseItem, sumNutrients } from './foodItem';

export const MEALS: Meal[] = ['breakfast', 'lunch', 'dinner', 'snack'];

const DAILY_DECAY = 0.9;
const SAME_MEAL_WEIGHT = 3;

/** Where in the diary an entry goes. */
export interface DiarySlot {
  date: LocalDate;
  meal: Meal;
}

/** The kcal that she logged on a date, with that date's target. */
export interface DayKcal extends DailyValue {
  target: number;
}

export function getDayKcal(entries: FoodRecord[], profile: MemberProfile, date: LocalDate): DayKcal {
  const { kcal } = sumNutrients(entries.filter((entry) => entry.date === date));
  return { date, value: kcal, target: getTargetsOn(profile, date).kcalTarget };
}

/** Returns the meal that is most likely eaten at `now`, in the phone's time zone. */
export function getDefaultMeal(now: Date): Meal {
  const hour = now.getHours();
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}

function countDaysBetween(first: LocalDate, second: LocalDate): number {
  return Math.abs(differenceInCalendarDays(parseLocalDate(first), parseLocalDate(second)));
}

/** Returns the seven days that contain `date`, counting whole weeks back from `today`. */
export function getWeekRange(date: LocalDate, today: LocalDate): DateRange {
  const weekCount = Math.floor(countDaysBetween(date, today) / 7);
  return getTrailingRange(addLocalDays(today, -7 * weekCount), 7);
}

/** Returns the entries of `slot` in the order in which they were logged. */
export function listSlotEntries(entries: FoodRecord[], { date, meal }: DiarySlot): FoodRecord[] {
  return sortEntries(entries.filter((entry) => entry.date === date && entry.meal === meal));
}

function sortEntries(entries: FoodRecord[]): FoodRecord[] {
  const getSortKey = ({ date, at, id }: FoodRecord): string => `${date} ${at ?? ''} ${id}`;
  return [...entries].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

/**
 * Returns each distinct food of `entries` in its latest amount, most likely first. Every use adds to
 * a food's score: less as it ages, and more when it was in the same meal.
 */
export function rankRecentFoods(entries: FoodRecord[], { date, meal }: DiarySlot): FoodItem[] {
  const usageByName = new Map<string, { latestEntry: FoodRecord; score: number }>();
  for (const entry of sortEntries(entries)) {
    const ageDays = countDaysBetween(date, entry.date);
    const score = DAILY_DECAY ** ageDays * (entry.meal === meal ? SAME_MEAL_WEIGHT : 1);
    const name = entry.name.toLowerCase();
    usageByName.set(name, { latestEntry: entry, score: score + (usageByName.get(name)?.score ?? 0) });
  }
  return [...usageByName.values()]
    .sort((a, b) => b.score - a.score)
    .map(({ latestEntry }) => normaliseItem(latestEntry));
}
