import type { ReactNode } from 'react';

import { AdminScreen } from '@/screens/Admin/AdminScreen';

import { Stack } from '../Stack';
import { billingAdminRoutes } from './billing';
import { communityAdminRoutes } from './community';
import { libraryAdminRoutes } from './library';
import { recipesAdminRoutes } from './recipes';

export type AdminParamList = { Admin: undefined };

export const adminRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Admin" component={AdminScreen} />
    {libraryAdminRoutes}
    {billingAdminRoutes}
    {recipesAdminRoutes}
    {communityAdminRoutes}
  </Stack.Group>
);
