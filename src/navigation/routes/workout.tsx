import type { ReactNode } from 'react';

export type WorkoutParamList = { Workout: { videoId: string; planDayId?: string } };

export const workoutRoutes: ReactNode = null;
