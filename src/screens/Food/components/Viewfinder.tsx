import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { pickImage } from '@/utils/images';

import type { Capture } from '../hooks/useCapture';

interface ViewfinderProps extends Capture {
  onClose: () => void;
  onMountError: () => void;
}

export function Viewfinder({ isCapturing, capture, onClose, onMountError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon={X} label={t('common.close')} color="onPrimary" onPress={onClose} />
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.hint}
        >
          {t('food.camera.hint')}
        </AppText>
      </View>
      <View style={styles.preview}>
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
        />
        <View style={styles.plateGuide} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Images}
          label={t('food.camera.library')}
          color="onPrimary"
          size={56}
          disabled={isCapturing}
          onPress={() => void capture(pickImage)}
        />
        <Touchable
          aria-label={t('food.camera.shutter')}
          disabled={!isReady || isCapturing}
          onPress={() => void capture(async () => cameraRef.current?.takePictureAsync())}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {isCapturing && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
          </View>
        </Touchable>
        <IconButton
          icon={isTorchOn ? Zap : ZapOff}
          label={t(isTorchOn ? 'food.camera.lightOff' : 'food.camera.lightOn')}
          color="onPrimary"
          size={56}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  hint: { flex: 1, marginRight: 44 },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  plateGuide: {
    width: '84%',
    aspectRatio: 1,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    opacity: 0.7,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.xl,
  },
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onPrimary,
  },
  shutter: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
});
