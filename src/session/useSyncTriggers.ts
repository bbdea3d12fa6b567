import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { connectivityChanged } from '@/store/outboxSlice';

import { useMember, useSessionManager } from './hooks';

/** Flushes the outbox and refreshes queries at launch, on reconnection and on return to the foreground. */
export function useSyncTriggers(): void {
  const member = useMember();
  const sessions = useSessionManager();

  useEffect(() => {
    const synchronize = (): void =>
      void member.outbox
        .flush()
        .then(() => sessions.renewToken())
        .catch(member.services.crashReporter.reportError);
    return setupListeners(member.store.dispatch, (dispatch, { onFocus, onOnline }) => {
      const networkSubscription = member.services.network.isOnline$.subscribe((isOnline) => {
        const wasOnline = member.store.getState().outbox.isOnline;
        dispatch(connectivityChanged(isOnline));
        if (isOnline && !wasOnline) dispatch(onOnline());
        if (isOnline) synchronize();
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') return;
        dispatch(onFocus());
        synchronize();
      });
      return () => {
        networkSubscription.unsubscribe();
        appStateSubscription.remove();
      };
    });
  }, [member, sessions]);
}
