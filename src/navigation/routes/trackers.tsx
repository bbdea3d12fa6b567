import type { ReactNode } from 'react';

export type TrackersParamList = {
  Water: undefined;
  Fasting: undefined;
  Steps: undefined;
  Progress: undefined;
};

export const trackersRoutes: ReactNode = null;
