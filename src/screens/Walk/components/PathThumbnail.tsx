import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { Coordinate } from '@/utils/geo/types';

import { PathDrawing } from './PathDrawing';

export function PathThumbnail({
  path,
  tone,
}: {
  path?: readonly Coordinate[];
  tone: 'primary' | 'steps';
}): ReactNode {
  const segments = useMemo(() => (path ? [path] : []), [path]);
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <PathDrawing segments={segments} width={38} height={38} color={tones[tone].solid} strokeWidth={2.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 7, borderRadius: radii.control },
});
