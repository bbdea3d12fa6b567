import type { ReactNode } from 'react';

export type WalksParamList = { LiveWalk: undefined };

export const walksRoutes: ReactNode = null;
