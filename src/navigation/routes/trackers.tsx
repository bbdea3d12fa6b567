import type { ReactNode } from 'react';

import { FastHistoryScreen } from '@/screens/Trackers/FastHistoryScreen';
import { FastingScreen } from '@/screens/Trackers/FastingScreen';
import { ProgressScreen } from '@/screens/Trackers/ProgressScreen';
import { StepsScreen } from '@/screens/Trackers/StepsScreen';
import { WaterScreen } from '@/screens/Trackers/WaterScreen';
import { WeightHistoryScreen } from '@/screens/Trackers/WeightHistoryScreen';

import { Stack } from '../Stack';

export type TrackersParamList = {
  Water: undefined;
  Fasting: undefined;
  FastHistory: undefined;
  Steps: undefined;
  Progress: undefined;
  WeightHistory: undefined;
};

export const trackersRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Water" component={WaterScreen} />
    <Stack.Screen name="Fasting" component={FastingScreen} />
    <Stack.Screen name="FastHistory" component={FastHistoryScreen} />
    <Stack.Screen name="Steps" component={StepsScreen} />
    <Stack.Screen name="Progress" component={ProgressScreen} />
    <Stack.Screen name="WeightHistory" component={WeightHistoryScreen} />
  </Stack.Group>
);
