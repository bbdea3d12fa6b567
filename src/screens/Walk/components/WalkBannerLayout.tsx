import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { WalkBanner } from './WalkBanner';
import { useHasActiveWalk } from '../hooks/useActiveWalk';

/** Shows the banner above the tabs during a walk. The banner then takes the top inset from them. */
export function WalkBannerLayout({ children }: { children: ReactNode }): ReactNode {
  const hasActiveWalk = useHasActiveWalk();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (hasActiveWalk ? { ...insets, top: 0 } : insets),
    [hasActiveWalk, insets],
  );
  return (
    <View style={styles.layout}>
      {hasActiveWalk && <WalkBanner />}
      <SafeAreaInsetsContext.Provider value={contentInsets}>{children}</SafeAreaInsetsContext.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
