import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
