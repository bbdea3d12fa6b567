import type { ReactNode } from 'react';

import { WelcomeScreen } from '@/screens/Auth/WelcomeScreen';

import { Stack } from '../Stack';

export type AccountParamList = {
  Welcome: undefined;
  Terms: undefined;
  Privacy: undefined;
  Settings: undefined;
};

export const accountRoutes: ReactNode = null;

/** Shown while signed out; the first is the initial route. */
export const signedOutRoutes: ReactNode = <Stack.Screen name="Welcome" component={WelcomeScreen} />;

/** Reachable in every state. */
export const legalRoutes: ReactNode = null;
