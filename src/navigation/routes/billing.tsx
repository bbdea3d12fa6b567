import type { ReactNode } from 'react';

import { PaywallScreen } from '@/screens/Billing/PaywallScreen';
import { PointsHistoryScreen } from '@/screens/Billing/PointsHistoryScreen';
import { PointsScreen } from '@/screens/Billing/PointsScreen';
import { SubscriptionScreen } from '@/screens/Billing/SubscriptionScreen';

import { Stack } from '../Stack';

export type BillingParamList = {
  Paywall: undefined;
  Points: undefined;
  PointsHistory: undefined;
  Subscription: undefined;
  AdminPackages: undefined;
};

export const billingRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name="Points" component={PointsScreen} />
    <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </Stack.Group>
);

export const billingAdminRoutes: ReactNode = null;
