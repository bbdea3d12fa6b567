import type { ReactNode } from 'react';

import { AdminVideosScreen } from '@/screens/AdminVideos/AdminVideosScreen';
import { VideoEditorScreen } from '@/screens/AdminVideos/VideoEditorScreen';
import { SavedVideosScreen } from '@/screens/Library/SavedVideosScreen';
import { WorkoutHistoryScreen } from '@/screens/Library/WorkoutHistoryScreen';

import { Stack } from '../Stack';

export type LibraryParamList = {
  SavedVideos: undefined;
  WorkoutHistory: undefined;
  AdminVideos: undefined;
  AdminVideoEditor: { videoId: string };
};

export const libraryRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="SavedVideos" component={SavedVideosScreen} />
    <Stack.Screen name="WorkoutHistory" component={WorkoutHistoryScreen} />
  </Stack.Group>
);

export const libraryAdminRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="AdminVideos" component={AdminVideosScreen} />
    <Stack.Screen name="AdminVideoEditor" component={VideoEditorScreen} />
  </Stack.Group>
);
