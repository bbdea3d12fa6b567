import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MealPhoto } from '@/sync/mealPhotos';

import { useIsAnalysisDelayed, useMealPhotoSource } from '../hooks/useMealPhoto';

interface MealPhotoRowProps {
  photo: MealPhoto;
}

/** A photo that waits for analysis or for her review. */
export function MealPhotoRow({ photo }: MealPhotoRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isDelayed = useIsAnalysisDelayed();
  const image = useMealPhotoSource(photo.id);

  function getSubtitle(): string {
    if (photo.items.length > 0) return photo.items.map(({ amount }) => amount.item.name).join(', ');
    if (photo.status !== 'pending') return t('food.photo.notRecognised');
    return t(isDelayed ? 'food.photo.queuedShort' : 'food.photo.analysing');
  }

  return (
    <ListRow
      title={t('food.photo.rowTitle')}
      subtitle={getSubtitle()}
      image={image}
      icon={Camera}
      chevron
      onPress={() => navigation.navigate('Review', { photoId: photo.id })}
    />
  );
}
