import type { ReactNode } from 'react';

export type LibraryParamList = { SavedVideos: undefined; WorkoutHistory: undefined; AdminVideos: undefined };

export const libraryRoutes: ReactNode = null;

export const libraryAdminRoutes: ReactNode = null;
