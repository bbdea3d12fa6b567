import { randomUUID } from 'node:crypto';

import type { AnalysedItem, Food, FoodRecord } from '@/api/generated';

export function buildEntry(overrides: Partial<FoodRecord> = {}): FoodRecord {
  return {
    id: randomUUID(),
    updatedAt: '2027-01-11T08:00:00.000Z',
    isDeleted: false,
    at: '2027-01-11T08:00:00.000Z',
    date: '2027-01-11',
    meal: 'breakfast',
    source: 'manual',
    name: 'Porridge',
    grams: 200,
    kcal: 150,
    proteinG: 5,
    carbG: 24,
    fatG: 4,
    mediaId: null,
    aiConfidence: null,
    foodId: null,
    foodGroup: null,
    recipeId: null,
    portionLabel: null,
    portionCount: null,
    ...overrides,
  };
}

export function buildFood(overrides: Partial<Food> = {}): Food {
  return {
    id: 'banana',
    name: 'Banana',
    group: 'fruit_and_nuts',
    kcal: 90,
    proteinG: 1,
    carbG: 23,
    fatG: 0.5,
    portions: [
      { label: '1 medium', grams: 120 },
      { label: '1 cup', grams: 150 },
    ],
    ...overrides,
  };
}

export function buildAnalysedItem(overrides: Partial<AnalysedItem> = {}): AnalysedItem {
  return {
    label: 'pasta',
    foodId: 'pasta_with_sauce',
    name: 'Pasta with sauce',
    grams: 300,
    kcal: 375,
    proteinG: 18,
    carbG: 57,
    fatG: 9,
    confidence: 0.9,
    per100g: { kcal: 125, proteinG: 6, carbG: 19, fatG: 3 },
    alternatives: [],
    ...overrides,
  };
}
