import { VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { Playback } from '../hooks/usePlayback';

interface VideoStageProps extends Pick<Playback, 'player' | 'status' | 'retry'> {
  height: number;
  isPaused: boolean;
}

export function VideoStage({ player, status, retry, height, isPaused }: VideoStageProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.stage, { height }]}>
      {/* A texture view can be clipped and covered on Android; the default surface view cannot. */}
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        surfaceType="textureView"
        style={styles.video}
      />
      {isPaused && (
        <View aria-live="polite" style={styles.paused}>
          <Badge onPrimary icon={Pause} label={t('player.paused')} />
        </View>
      )}
      {status === 'loading' && (
        <View style={styles.overlay}>
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        </View>
      )}
      {status === 'error' && (
        <View role="alert" style={[styles.overlay, styles.error]}>
          <AppText color="onPrimary" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {t(isOnline ? 'player.error' : 'player.offlineError')}
          </AppText>
          <Button size="small" variant="onPrimary" label={t('common.retry')} onPress={retry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: colors.primaryTint },
  video: { width: '100%', height: '100%' },
  paused: { position: 'absolute', top: spacing.md, left: spacing.screen },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  error: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.inverse },
});
