import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, use } from 'react';

import { colors } from '@/constants/colors';
import { MemberContext } from '@/session/hooks';

import { MemberNavigator } from './MemberNavigator';
import { navigationRef } from './navigationRef';
import { legalRoutes, signedOutRoutes } from './routes/account';
import { Stack } from './Stack';
import type { RootStackParamList } from './types';

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.screen, primary: colors.primary },
};

const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['bluebell://'],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: { screens: { Today: 'today', Plan: 'plan', Food: 'food', Walk: 'walk', Community: 'community' } },
      Water: 'water',
      Fasting: 'fasting',
      Recipes: 'recipes',
    },
  },
};

export function RootNavigator(): ReactNode {
  const isSignedIn = use(MemberContext) !== null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      {isSignedIn ? (
        <MemberNavigator />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {signedOutRoutes}
          {legalRoutes}
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
