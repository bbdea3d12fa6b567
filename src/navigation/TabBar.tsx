import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import type { TabParamList } from './types';

const ICONS: Record<keyof TabParamList, LucideIcon> = {
  Today: Sun,
  Plan: CalendarCheck,
  Food: Utensils,
  Walk: Footprints,
  Community: Users,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      aria-label={t('today.tabs.label')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const Icon = ICONS[name];
        const label = t(`today.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        const openTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            // The label cannot grow, so iOS shows it enlarged on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={openTab}
            style={styles.tab}
          >
            <Icon size={23} color={colors[color]} />
            <AppText
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  label: { fontSize: 11 },
});
