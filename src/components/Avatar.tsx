import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { radii } from '@/constants/layout';

import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['primary', 'protein', 'fat', 'fasting', 'water', 'points', 'steps'];

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
}

function deriveTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ name, imageUrl, size = 40, tone = deriveTone(name) }: AvatarProps): ReactNode {
  const [initial = ''] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].text }]}
    >
      <AppText
        variant="button"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {imageUrl ? (
        <Image source={{ uri: imageUrl }} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.full },
});
