import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { WorkoutPosition } from '@/utils/workoutSegments';

interface PlayerHeaderProps {
  position: WorkoutPosition;
  exerciseCount: number;
  isMuted: boolean;
  onToggleMute: () => void;
  onClose: () => void;
}

export function PlayerHeader({
  position,
  exerciseCount,
  isMuted,
  onToggleMute,
  onClose,
}: PlayerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const muteButton = (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={t(isMuted ? 'player.unmute' : 'player.mute')}
      onPress={onToggleMute}
    />
  );
  return (
    <ScreenHeader leading="close" onBack={onClose} action={muteButton}>
      {position.segment && (
        <>
          <AppText variant="label" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t(`player.phases.${position.segment.phase}`)}
          </AppText>
          <AppText variant="section" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t('player.exerciseCount', { number: position.exerciseNumber, count: exerciseCount })}
          </AppText>
        </>
      )}
    </ScreenHeader>
  );
}
