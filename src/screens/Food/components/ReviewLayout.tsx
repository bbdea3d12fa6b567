import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { HeroScreen } from '@/components/HeroScreen';
import { IconButton } from '@/components/IconButton';
import { useSave } from '@/hooks/useSave';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { discardMealPhoto, type MealPhoto } from '@/sync/mealPhotos';

import { useMealPhotoSource } from '../hooks/useMealPhoto';

interface ReviewLayoutProps {
  photo: MealPhoto;
  heightRatio: number;
  footer: ReactNode;
  children: ReactNode;
}

/** The photo with close, retake and discard, above the content of one review state. */
export function ReviewLayout({ photo, heightRatio, footer, children }: ReviewLayoutProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const navigation = useRootNavigation();
  const save = useSave();
  const image = useMealPhotoSource(photo.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function retakePhoto(): void {
    navigation.replace('Camera', { slot: { date: photo.date, meal: photo.meal }, replacedPhotoId: photo.id });
  }

  async function discardPhoto(): Promise<void> {
    setIsConfirmingDiscard(false);
    if (await save(discardMealPhoto(member, photo.id))) navigation.goBack();
  }

  const actions = (
    <>
      <IconButton
        icon={Camera}
        label={t('food.review.retake')}
        variant="floating"
        size={40}
        onPress={retakePhoto}
      />
      <IconButton
        icon={Trash}
        label={t('food.review.discard')}
        variant="floating"
        size={40}
        onPress={() => setIsConfirmingDiscard(true)}
      />
    </>
  );

  return (
    <HeroScreen image={image} heightRatio={heightRatio} leading="close" action={actions} footer={footer}>
      {children}
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title={t('food.review.discardTitle')}
        message={t('food.review.discardMessage')}
        confirmLabel={t('common.discard')}
        destructive
        onConfirm={() => void discardPhoto()}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </HeroScreen>
  );
}
