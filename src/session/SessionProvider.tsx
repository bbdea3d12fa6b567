import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import { createHttpClient } from '@/api/createHttpClient';
import { useServices } from '@/services/ServicesContext';
import { createStore } from '@/store/createStore';

import { MemberContext, useSessionManager, useSessionState } from './hooks';

interface SessionProviderProps {
  children: ReactNode;
}

/** Provides the signed-in member and her store, or a store for the signed-out screens. */
export function SessionProvider({ children }: SessionProviderProps): ReactNode {
  const services = useServices();
  const sessions = useSessionManager();
  const session = useSessionState();
  const [restoreError, setRestoreError] = useState<unknown>();
  const member = session.status === 'signedIn' ? session.member : null;
  const store = useMemo(
    () => member?.store ?? createStore({ http: createHttpClient(services) }),
    [member, services],
  );

  useEffect(() => {
    sessions.restore().catch(setRestoreError);
  }, [sessions]);

  if (restoreError) throw restoreError;
  if (session.status === 'loading') return null;
  return (
    <Provider key={member?.userId} store={store}>
      <MemberContext value={member}>{children}</MemberContext>
    </Provider>
  );
}
