import type { ReactNode } from 'react';

import { RestDayScreen } from '@/screens/Plan/RestDayScreen';
import { PlayerScreen } from '@/screens/Workout/PlayerScreen';
import { WorkoutScreen } from '@/screens/Workout/WorkoutScreen';
import { WorkoutSummaryScreen } from '@/screens/Workout/WorkoutSummaryScreen';

import { Stack } from '../Stack';

export type WorkoutParams = { videoId: string; planDayId?: string };

export type WorkoutParamList = {
  Workout: WorkoutParams;
  Player: WorkoutParams;
  WorkoutSummary: { sessionId: string };
  RestDay: { planDayId: string };
};

export const workoutRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Workout" component={WorkoutScreen} />
    <Stack.Screen
      name="Player"
      component={PlayerScreen}
      options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    />
    <Stack.Screen
      name="WorkoutSummary"
      component={WorkoutSummaryScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="RestDay" component={RestDayScreen} />
  </Stack.Group>
);
