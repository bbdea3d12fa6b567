import type { ReactNode } from 'react';

export type FoodParamList = { Camera: undefined };

export const foodRoutes: ReactNode = null;
