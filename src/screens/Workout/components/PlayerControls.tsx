import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/layout';

interface PlayerControlsProps {
  isPaused: boolean;
  onTogglePause: () => void;
  onBack: () => void;
  onForward: () => void;
}

export function PlayerControls({
  isPaused,
  onTogglePause,
  onBack,
  onForward,
}: PlayerControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton icon={SkipBack} variant="muted" size={54} label={t('player.skipBack')} onPress={onBack} />
      <IconButton
        icon={isPaused ? Play : Pause}
        variant="primary"
        size={72}
        filled
        label={t(isPaused ? 'player.play' : 'player.pause')}
        onPress={onTogglePause}
      />
      <IconButton
        icon={SkipForward}
        variant="muted"
        size={54}
        label={t('player.skipForward')}
        onPress={onForward}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
