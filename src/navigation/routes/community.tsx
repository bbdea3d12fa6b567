import type { ReactNode } from 'react';

import type { AttachmentReference, LiveSessionInput } from '@/api/generated';
import { AdminLiveSessionEditorScreen } from '@/screens/AdminCommunity/AdminLiveSessionEditorScreen';
import { AdminLiveSessionScreen } from '@/screens/AdminCommunity/AdminLiveSessionScreen';
import { AdminLiveSessionsScreen } from '@/screens/AdminCommunity/AdminLiveSessionsScreen';
import { AdminModerationScreen } from '@/screens/AdminCommunity/AdminModerationScreen';
import { BlockedMembersScreen } from '@/screens/Community/BlockedMembersScreen';
import { ComposeScreen } from '@/screens/Community/ComposeScreen';
import { GuidelinesScreen } from '@/screens/Community/GuidelinesScreen';
import { LiveSessionScreen } from '@/screens/Community/LiveSessionScreen';
import { MemberProfileScreen } from '@/screens/Community/MemberProfileScreen';
import { PostScreen } from '@/screens/Community/PostScreen';

import { Stack } from '../Stack';

export type CommunityParamList = {
  Compose: { attachment?: AttachmentReference } | undefined;
  Post: { postId: string };
  MemberProfile: { memberId: string };
  Guidelines: undefined;
  BlockedMembers: undefined;
  LiveSession: undefined;
  AdminLiveSessions: { period: 'upcoming' | 'past' } | undefined;
  AdminLiveSession: { sessionId: string };
  /** With `sessionId` it edits that session. `values` fills the form. */
  AdminLiveSessionEditor:
    { sessionId?: string; values?: Required<LiveSessionInput>; isLive?: boolean } | undefined;
  AdminModeration: undefined;
};

const editorOptions = { animation: 'slide_from_bottom' } as const;

export const communityRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="Compose" component={ComposeScreen} options={editorOptions} />
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
    <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="LiveSession" component={LiveSessionScreen} />
  </Stack.Group>
);

export const communityAdminRoutes: ReactNode = (
  <Stack.Group>
    <Stack.Screen name="AdminLiveSessions" component={AdminLiveSessionsScreen} />
    <Stack.Screen name="AdminLiveSession" component={AdminLiveSessionScreen} />
    <Stack.Screen
      name="AdminLiveSessionEditor"
      component={AdminLiveSessionEditorScreen}
      options={editorOptions}
    />
    <Stack.Screen name="AdminModeration" component={AdminModerationScreen} />
  </Stack.Group>
);
