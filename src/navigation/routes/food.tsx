import type { ReactNode } from 'react';

import { AddFoodScreen } from '@/screens/Food/AddFoodScreen';
import { CameraScreen } from '@/screens/Food/CameraScreen';
import { PhotoFoodScreen } from '@/screens/Food/PhotoFoodScreen';
import { ReviewScreen } from '@/screens/Food/ReviewScreen';
import type { DiarySlot } from '@/utils/food/diary';

import { Stack } from '../Stack';

export type FoodParamList = {
  AddFood: DiarySlot & { focusSearch?: boolean };
  /** Without a slot, the photo goes under the current date and meal. */
  Camera: { slot?: DiarySlot; replacedPhotoId?: string } | undefined;
  Review: { photoId: string };
  /** Picks a food for a photo's review: another item, or a replacement for the item `itemId`. */
  PhotoFood: { photoId: string; itemId?: string };
};

export const foodRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="AddFood" component={AddFoodScreen} />
    <Stack.Screen name="Camera" component={CameraScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name="Review" component={ReviewScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="PhotoFood" component={PhotoFoodScreen} />
  </Stack.Group>
);
