import { isPermanentError, toApiError } from '@/api/apiError';
import type { FoodEstimate, MealAnalysis } from '@/api/generated';
import { i18next } from '@/locales';
import type { Member } from '@/session/Member';
import type { StoredValue } from '@/store/StoredValues';
import type { DiarySlot } from '@/utils/food/diary';
import { normaliseItem } from '@/utils/food/foodItem';
import type { NutritionText } from '@/utils/food/nutritionSchema';
import { createReviewItem, type ReviewItem, type Suggestion } from '@/utils/food/reviewItem';
import { createId } from '@/utils/ids';

import type { JobType } from './JobType';
import { uploadMedia } from './uploadMedia';

const ANALYSIS_TIMEOUT_MS = 20_000;
// Well inside the 30 days for which the server keeps a photo that no entry uses.
const REUPLOAD_AGE_MS = 7 * 24 * 3_600_000;

export type MealPhotoStatus = 'pending' | 'analysed' | 'timeout' | 'unavailable' | 'refused';

/** A photo that waits for her review, with her edits so far. It is outside the diary's totals. */
export interface MealPhoto extends DiarySlot {
  /** Also the media id. */
  id: string;
  capturedAtMs: number;
  status: MealPhotoStatus;
  items: ReviewItem[];
  /** Whole dishes that the analyser considered but did not choose. */
  candidates: Suggestion[];
  /** What she has typed into manual entry. */
  manualEntry?: NutritionText;
}

export const mealPhotos: StoredValue<MealPhoto[]> = { name: 'mealPhotos', defaultValue: [] };

export const getMealPhotoPath = (id: string): string => `meal-photos/${id}.jpg`;

const isAwaitingReview = ({ values }: Member, id: string): boolean =>
  values.get(mealPhotos).some((photo) => photo.id === id);

export function updateMealPhoto(
  { values }: Member,
  id: string,
  getChanges: (photo: MealPhoto) => Partial<MealPhoto>,
): Promise<void> {
  return values.update(mealPhotos, (photos) =>
    photos.map((photo) => (photo.id === id ? { ...photo, ...getChanges(photo) } : photo)),
  );
}

function toSuggestion(food: FoodEstimate): Suggestion {
  return { item: normaliseItem(food), confidence: food.confidence };
}

async function analysePhoto(member: Member, id: string): Promise<void> {
  const { data } = await member.http.post<MealAnalysis>(
    '/food/analyse',
    { mediaId: id },
    { timeout: ANALYSIS_TIMEOUT_MS },
  );
  const items = data.items.map((food) =>
    createReviewItem(toSuggestion(food), food.alternatives.map(toSuggestion)),
  );
  await updateMealPhoto(member, id, (photo) => ({
    status: 'analysed',
    // Foods that she added while waiting outrank the estimate.
    items: photo.items.length > 0 ? photo.items : items,
    candidates: data.suggestions.map(toSuggestion),
  }));
}

/** Returns the status that ends the job, or null when the outbox should send it again. */
function getFailureStatus(error: unknown, isUploaded: boolean): MealPhotoStatus | null {
  const apiError = toApiError(error);
  if (isPermanentError(apiError)) return 'refused';
  if (!isUploaded) return null;
  if (apiError.code === 'timeout' || apiError.code === 'analysis_timeout') return 'timeout';
  return apiError.status !== null && apiError.status >= 500 ? 'unavailable' : null;
}

export const mealPhotoJob: JobType<string> = {
  kind: 'mealPhoto',
  async send(id, member) {
    const path = getMealPhotoPath(id);
    let isUploaded = false;
    try {
      // The file is removed only after its upload, so without it this is a repeat of an interrupted job.
      if (await member.files.getUri(path)) await uploadMedia(member, { id, purpose: 'meal', path });
      isUploaded = true;
      if (isAwaitingReview(member, id)) await analysePhoto(member, id);
    } catch (error) {
      const status = getFailureStatus(error, isUploaded);
      if (!status) throw error;
      await updateMealPhoto(member, id, () => ({ status }));
    }
    if (!isAwaitingReview(member, id)) await member.files.remove(path);
  },
  describe: () => i18next.t('food.photo.name'),
};

/** Keeps the JPEG at `uri` and queues its upload and analysis. Resolves to the photo's id. */
export async function addMealPhoto(member: Member, uri: string, { date, meal }: DiarySlot): Promise<string> {
  const id = createId();
  const capturedAtMs = member.services.clock.now().getTime();
  await member.files.importFile(uri, getMealPhotoPath(id));
  await member.jobs.enqueue(mealPhotoJob, id, id);
  await member.values.update(mealPhotos, (photos) => [
    ...photos,
    { id, date, meal, capturedAtMs, status: 'pending' as const, items: [], candidates: [] },
  ]);
  return id;
}

export async function retryMealPhoto(member: Member, id: string): Promise<void> {
  await member.jobs.enqueue(mealPhotoJob, id, id);
  await updateMealPhoto(member, id, () => ({ status: 'pending' }));
}

function removeFromReview({ values }: Member, id: string): Promise<void> {
  return values.update(mealPhotos, (photos) => photos.filter((photo) => photo.id !== id));
}

export async function discardMealPhoto(member: Member, id: string): Promise<void> {
  await removeFromReview(member, id);
  await member.jobs.remove(id);
  await member.files.remove(getMealPhotoPath(id));
}

/** Ends the review of a photo whose entries are saved. Its file is kept until the server has it. */
export async function completeMealPhoto(member: Member, photo: MealPhoto): Promise<void> {
  const ageMs = member.services.clock.now().getTime() - photo.capturedAtMs;
  if (photo.status !== 'pending' && ageMs < REUPLOAD_AGE_MS) return discardMealPhoto(member, photo.id);
  await removeFromReview(member, photo.id);
  if (!member.jobs.list().some((job) => job.id === photo.id)) {
    await member.jobs.enqueue(mealPhotoJob, photo.id, photo.id);
  }
}
