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

/** `initialRouteName` is placed under the screen of a link that launches the app, so that Back leads to it. */
function createLinking(initialRouteName: 'Main' | 'Welcome'): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['bluebell://'],
    config: {
      initialRouteName,
      screens: {
        Main: {
          screens: { Today: 'today', Plan: 'plan', Food: 'food', Walk: 'walk', Community: 'community' },
        },
        Water: 'water',
        Fasting: 'fasting',
        Recipes: 'recipes',
        // Health Connect opens this one; see plugins/withHealthPrivacyLink.js.
        Privacy: 'privacy',
      },
    },
  };
}

const memberLinking = createLinking('Main');
const signedOutLinking = createLinking('Welcome');

export function RootNavigator(): ReactNode {
  const isSignedIn = use(MemberContext) !== null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={isSignedIn ? memberLinking : signedOutLinking}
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
