import { createId } from '../ids';
import { type Amount, createAmount } from './amount';
import type { FoodItem } from './foodItem';

/** A food that may be in a photo, in its typical portion. */
export interface Suggestion {
  item: FoodItem;
  /** Null when she chose the food herself. */
  confidence: number | null;
}

/** One line of a photo's review. `id` becomes the entry's id, so saving twice cannot duplicate it. */
export interface ReviewItem {
  id: string;
  suggestion: Suggestion;
  alternatives: Suggestion[];
  amount: Amount;
}

/** Creates a line for `suggestion`. `options` may include it; the others become its alternatives. */
export function createReviewItem(suggestion: Suggestion, options: Suggestion[] = []): ReviewItem {
  return {
    id: createId(),
    suggestion,
    alternatives: options.filter(({ item }) => item.name !== suggestion.item.name),
    amount: createAmount(suggestion.item),
  };
}

/** Changes the line's food. The previous one becomes the first alternative, so one tap restores it. */
export function replaceSuggestion(reviewItem: ReviewItem, suggestion: Suggestion): ReviewItem {
  const options = [reviewItem.suggestion, ...reviewItem.alternatives];
  return { ...createReviewItem(suggestion, options), id: reviewItem.id };
}
