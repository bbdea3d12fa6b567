import type { ReactNode } from 'react';

export type BillingParamList = {
  Paywall: undefined;
  Points: undefined;
  Subscription: undefined;
  AdminPackages: undefined;
};

export const billingRoutes: ReactNode = null;

export const billingAdminRoutes: ReactNode = null;
