import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/constants/colors';

const PALETTE = {
  sun: '#fde68a',
  farHill: '#a5c8fb',
  middleHill: '#a7e3bd',
  nearHill: '#6fcf97',
  tree: '#2f9e63',
};
const TREES = [
  'translate(44 50)',
  'translate(66 53) scale(.75)',
  'translate(300 66)',
  'translate(322 66) scale(.8)',
];

/** Decorative hills with a winding path. */
export function Landscape(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 360 104" preserveAspectRatio="xMidYMid slice">
        <Circle cx={284} cy={26} r={15} fill={PALETTE.sun} />
        <Path d="M96 26a7 7 0 0 1 10-7 10 10 0 0 1 19 0 6 6 0 0 1 8 7z" fill={colors.card} />
        <Path d="M0 58Q60 22 130 50T262 44T360 38V104H0z" fill={PALETTE.farHill} />
        <Path d="M0 54Q50 44 110 62Q190 22 262 56T360 60V104H0z" fill={PALETTE.middleHill} />
        <Path d="M0 84Q90 62 190 82T360 70V104H0z" fill={PALETTE.nearHill} />
        <Path
          d="M108 104C140 84 214 84 186 66Q168 54 199 44Q182 55 202 64C240 84 180 90 168 104z"
          fill={colors.card}
        />
        {TREES.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d="M0-26C12-14 13 0 0 0S-12-14 0-26" fill={PALETTE.tree} />
            <Path d="M0-10V7" stroke={colors.body} strokeWidth={2} strokeLinecap="round" />
          </G>
        ))}
        <Path d="M199 45c-7-8-9-11-9-15a9 9 0 0 1 18 0c0 4-2 7-9 15z" fill={colors.primary} />
        <Circle cx={199} cy={30} r={3.5} fill={colors.card} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 360 / 104,
    backgroundColor: colors.primaryTintStrong,
  },
});
