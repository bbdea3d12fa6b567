import type { ReactNode } from 'react';

import { ChangeEmailCodeScreen } from '@/screens/Auth/ChangeEmailCodeScreen';
import { ChangeEmailScreen } from '@/screens/Auth/ChangeEmailScreen';
import { SignInCodeScreen } from '@/screens/Auth/SignInCodeScreen';
import { SignInScreen } from '@/screens/Auth/SignInScreen';
import { WelcomeScreen } from '@/screens/Auth/WelcomeScreen';
import { PrivacyScreen } from '@/screens/Legal/PrivacyScreen';
import { TermsScreen } from '@/screens/Legal/TermsScreen';
import { DeleteAccountScreen } from '@/screens/Settings/DeleteAccountScreen';
import { ExportScreen } from '@/screens/Settings/ExportScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';

import { Stack } from '../Stack';

export type AccountParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  Terms: undefined;
  Privacy: undefined;
  Settings: undefined;
  ChangeEmail: undefined;
  ChangeEmailCode: { email: string };
  Export: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangeEmailCode" component={ChangeEmailCodeScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

/** Shown while signed out; the first is the initial route. */
export const signedOutRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Group>
);

/** Reachable in every state. */
export const legalRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </Stack.Group>
);
