import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { ReviewItems } from './components/ReviewItems';
import { ReviewManualEntry } from './components/ReviewManualEntry';
import { ReviewPending } from './components/ReviewPending';
import { useMealPhoto } from './hooks/useMealPhoto';

/** Nothing is logged until she saves. Closing the screen leaves the photo and her edits in the diary. */
export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const photo = useMealPhoto(route.params.photoId);
  if (!photo) return null;
  if (photo.items.length > 0) return <ReviewItems photo={photo} />;
  if (photo.status === 'pending') return <ReviewPending photo={photo} />;
  return <ReviewManualEntry photo={photo} status={photo.status} />;
}
