import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { RefreshControl, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` contains its own list. */
  scroll?: boolean;
  padded?: boolean;
  background?: 'screen' | 'card';
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  padded = true,
  background = 'screen',
  onRefresh,
  refreshing = false,
  contentStyle,
  testID,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingContainer
      bottomInset={bottomInset}
      style={{ backgroundColor: colors[background] }}
      testID={testID}
    >
      <View style={{ paddingTop: insets.top }}>{header}</View>
      {scroll ? (
        <FormScrollView
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refreshing} onRefresh={onRefresh} colors={[colors.primary]} />
            )
          }
          contentContainerStyle={[
            styles.scrollContent,
            padded && styles.padded,
            { paddingBottom: contentInset + spacing.lg },
            contentStyle,
          ]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View
          style={[
            styles.fixedContent,
            padded && styles.padded,
            { paddingBottom: contentInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {footer ? <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  padded: { gap: spacing.card, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
