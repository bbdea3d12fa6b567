import type { ReactNode } from 'react';

import { LiveWalkScreen } from '@/screens/Walk/LiveWalkScreen';
import { RouteBuilderScreen } from '@/screens/Walk/RouteBuilderScreen';
import { SavedRoutesScreen } from '@/screens/Walk/SavedRoutesScreen';
import { WalkHistoryScreen } from '@/screens/Walk/WalkHistoryScreen';
import { WalkSummaryScreen } from '@/screens/Walk/WalkSummaryScreen';

import { Stack } from '../Stack';

export type WalksParamList = {
  LiveWalk: undefined;
  /** Edits the route with `routeId`, or starts a new route, from the track of `walkId` if given. */
  RouteBuilder: { routeId?: string; walkId?: string } | undefined;
  SavedRoutes: undefined;
  WalkHistory: undefined;
  WalkSummary: { walkId: string; isJustFinished?: boolean };
};

export const walksRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="LiveWalk" component={LiveWalkScreen} options={{ animation: 'slide_from_bottom' }} />
    {/* The back swipe would compete with panning the map. */}
    <Stack.Screen name="RouteBuilder" component={RouteBuilderScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} />
    <Stack.Screen name="WalkHistory" component={WalkHistoryScreen} />
    <Stack.Screen name="WalkSummary" component={WalkSummaryScreen} />
  </Stack.Group>
);
