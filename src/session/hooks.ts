import { createContext, use } from 'react';

import { useBehaviorSubject } from '@/hooks/useBehaviorSubject';
import { useServices } from '@/services/ServicesContext';

import type { Member } from './Member';
import { getSessionManager, type SessionManager, type SessionState } from './SessionManager';

export const MemberContext = createContext<Member | null>(null);

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}

export function useSessionState(): SessionState {
  return useBehaviorSubject(useSessionManager().state$);
}

export function useMember(): Member {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember requires a signed-in member');
  return member;
}
