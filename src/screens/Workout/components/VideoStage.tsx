import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { Playback } from '../hooks/usePlayback';

const ASPECT_RATIO = 4 / 3;
const CONTROLS_HEIGHT = 425;
const MIN_HEIGHT = 180;

export function VideoStage({
  player,
  status,
  retry,
}: Pick<Playback, 'player' | 'status' | 'retry'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const window = useWindowDimensions();
  const width = Math.min(window.width, Math.max(MIN_HEIGHT, window.height - CONTROLS_HEIGHT) * ASPECT_RATIO);
  const size = { width, height: width / ASPECT_RATIO };

  return (
    <View style={[styles.stage, size, width < window.width && styles.rounded]}>
      {/* A texture view can be clipped and covered on Android; the default surface view cannot. */}
      <VideoView player={player} nativeControls={false} playsInline surfaceType="textureView" style={size} />
      {status === 'loading' && (
        <View style={styles.overlay}>
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        </View>
      )}
      {status === 'error' && (
        <View role="alert" style={[styles.overlay, styles.error]}>
          <AppText color="onPrimary" align="center">
            {t(isOnline ? 'player.error' : 'player.offlineError')}
          </AppText>
          <Button size="small" variant="onPrimary" label={t('common.retry')} onPress={retry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', overflow: 'hidden', backgroundColor: colors.primaryTint },
  rounded: { borderRadius: radii.featured },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  error: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.inverse },
});
