import { Image, type ImageProps } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { useIsOnline } from '@/hooks/useIsOnline';

export type PictureSource = ImageProps['source'];

interface PictureProps {
  image: PictureSource;
  /** Shows while `image` is missing, loading or failed. */
  fallbackIcon?: LucideIcon;
  /** Without a label the picture is decorative and hidden from screen readers. */
  label?: string;
  /** Which part stays visible when the picture is cropped. Centred by default. */
  position?: ImageProps['contentPosition'];
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  image,
  fallbackIcon: FallbackIcon,
  label,
  position,
  style,
}: PictureProps): ReactNode {
  const isOnline = useIsOnline();
  const [hasFailedOffline, setHasFailedOffline] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  // expo-image does not retry a failed request, so the image is remounted on reconnection.
  if (hasFailedOffline && isOnline) {
    setHasFailedOffline(false);
    setRetryCount(retryCount + 1);
  }

  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {FallbackIcon && <FallbackIcon size={22} color={colors.secondary} />}
      {image ? (
        <Image
          key={retryCount}
          source={image}
          onError={() => setHasFailedOffline(!isOnline)}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit="cover"
          contentPosition={position}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.muted,
  },
});
