import type { ReactNode } from 'react';

import { AdminPackageEditorScreen } from '@/screens/Billing/admin/AdminPackageEditorScreen';
import { AdminPackagesScreen } from '@/screens/Billing/admin/AdminPackagesScreen';
import { PackageScreen } from '@/screens/Billing/PackageScreen';
import { PaywallScreen } from '@/screens/Billing/PaywallScreen';
import { PointsHistoryScreen } from '@/screens/Billing/PointsHistoryScreen';
import { PointsScreen } from '@/screens/Billing/PointsScreen';
import { SubscriptionScreen } from '@/screens/Billing/SubscriptionScreen';

import { Stack } from '../Stack';

export type BillingParamList = {
  Paywall: undefined;
  /** With `isForPackage` she came from a package to buy points, so the packs are shown first. */
  Points: { isForPackage: true } | undefined;
  PointsHistory: undefined;
  Subscription: undefined;
  Package: { packageId: string };
  AdminPackages: undefined;
  AdminPackageEditor: { packageId?: string };
};

export const billingRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name="Points" component={PointsScreen} />
    <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="Package" component={PackageScreen} />
  </Stack.Group>
);

export const billingAdminRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="AdminPackages" component={AdminPackagesScreen} />
    <Stack.Screen name="AdminPackageEditor" component={AdminPackageEditorScreen} />
  </Stack.Group>
);
