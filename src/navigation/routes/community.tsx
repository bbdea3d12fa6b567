import type { ReactNode } from 'react';

export type CommunityParamList = {
  Compose: { attachment?: { type: 'workout' | 'walk' | 'weight'; refId: string } } | undefined;
  BlockedMembers: undefined;
  AdminLiveSessions: undefined;
  AdminModeration: undefined;
};

export const communityRoutes: ReactNode = null;

export const communityAdminRoutes: ReactNode = null;
