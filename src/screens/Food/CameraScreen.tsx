import { useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { toLocalDate } from '@/utils/dates';
import { getDefaultMeal } from '@/utils/food/diary';
import { pickImage } from '@/utils/images';

import { Viewfinder } from './components/Viewfinder';
import { useCapture } from './hooks/useCapture';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactNode {
  const { t } = useTranslation();
  const now = useServices().clock.now();
  const slot = route.params?.slot ?? { date: toLocalDate(now), meal: getDefaultMeal(now) };
  const { isCapturing, capture } = useCapture(slot, route.params?.replacedPhotoId);
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    get: false,
    request: true,
  });
  const [hasMountFailed, setHasMountFailed] = useState(false);

  // She may come back from the system settings with the camera allowed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission?.granted && !hasMountFailed) {
    return (
      <Viewfinder
        isCapturing={isCapturing}
        capture={capture}
        onClose={() => navigation.goBack()}
        onMountError={() => setHasMountFailed(true)}
      />
    );
  }

  function getRemedy(): { actionLabel: string; onAction: () => void } {
    if (hasMountFailed) return { actionLabel: t('common.retry'), onAction: () => setHasMountFailed(false) };
    // Android shows its prompt again after one refusal.
    if (permission?.canAskAgain)
      return { actionLabel: t('food.camera.allow'), onAction: () => void requestPermission() };
    return { actionLabel: t('common.openSettings'), onAction: () => void Linking.openSettings() };
  }

  const problem = hasMountFailed ? 'unavailable' : 'denied';
  return (
    <Screen header={<ScreenHeader title={t('food.diary.snapMeal')} leading="close" />}>
      {permission && (
        <>
          <EmptyState
            icon={CameraOff}
            title={t(`food.camera.${problem}Title`)}
            message={t(`food.camera.${problem}Message`)}
            {...getRemedy()}
          />
          <Button
            label={t('food.camera.library')}
            icon={Images}
            variant="tonal"
            loading={isCapturing}
            onPress={() => void capture(pickImage)}
          />
          <Button
            label={t('food.review.searchFoods')}
            icon={Search}
            variant="ghost"
            onPress={() => navigation.replace('AddFood', { ...slot, focusSearch: true })}
          />
        </>
      )}
    </Screen>
  );
}
