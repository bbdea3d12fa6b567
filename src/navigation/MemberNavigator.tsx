import { type ReactNode, useState } from 'react';

import { toApiError } from '@/api/apiError';
import { useGetAccountQuery, useGetProfileQuery } from '@/api/generated';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { LaunchScreen } from '@/screens/Status/LaunchScreen';
import { SyncIssuesScreen } from '@/screens/Status/SyncIssuesScreen';
import { useSyncTriggers } from '@/session/useSyncTriggers';

import { MainTabs } from './MainTabs';
import { accountRoutes, legalRoutes } from './routes/account';
import { adminRoutes } from './routes/admin';
import { billingRoutes } from './routes/billing';
import { communityRoutes } from './routes/community';
import { foodRoutes } from './routes/food';
import { libraryRoutes } from './routes/library';
import { recipesRoutes } from './routes/recipes';
import { trackersRoutes } from './routes/trackers';
import { walksRoutes } from './routes/walks';
import { workoutRoutes } from './routes/workout';
import { Stack } from './Stack';

export function MemberNavigator(): ReactNode {
  useSyncTriggers();
  const { isAdmin } = useGetAccountQuery(undefined, {
    selectFromResult: ({ data }) => ({ isAdmin: data?.role === 'admin' }),
  });
  const { hasProfile, isProfileMissing } = useGetProfileQuery(undefined, {
    selectFromResult: ({ data, error }) => ({
      hasProfile: data !== undefined,
      isProfileMissing: data === undefined && toApiError(error).code === 'profile_not_found',
    }),
  });
  // Onboarding stays open after it saves the profile, until she leaves its summary.
  const [isOnboarding, setIsOnboarding] = useState(false);
  if (isProfileMissing && !isOnboarding) setIsOnboarding(true);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarding && (
        <Stack.Screen name="Onboarding" options={{ gestureEnabled: false }}>
          {() => <OnboardingScreen onFinish={() => setIsOnboarding(false)} />}
        </Stack.Screen>
      )}
      {!isOnboarding && !hasProfile && <Stack.Screen name="Launch" component={LaunchScreen} />}
      {!isOnboarding && hasProfile && (
        <Stack.Group>
          <Stack.Screen name="Main" component={MainTabs} options={{ animation: 'fade' }} />
          <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
          {accountRoutes}
          {billingRoutes}
          {communityRoutes}
          {foodRoutes}
          {libraryRoutes}
          {recipesRoutes}
          {trackersRoutes}
          {walksRoutes}
          {workoutRoutes}
          {isAdmin && adminRoutes}
        </Stack.Group>
      )}
      {legalRoutes}
    </Stack.Navigator>
  );
}
