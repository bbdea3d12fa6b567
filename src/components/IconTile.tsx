import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { radii } from '@/constants/layout';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'primary',
  size = 40,
  round = false,
}: IconTileProps): ReactNode {
  const borderRadius = round ? radii.full : size / 4;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint }]}
    >
      <Icon size={Math.round(size / 3 + 7)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
