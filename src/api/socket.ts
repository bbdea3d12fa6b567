import { AppState } from 'react-native';
import {
  combineLatest,
  defer,
  distinctUntilChanged,
  EMPTY,
  map,
  Observable,
  repeat,
  switchMap,
  tap,
  timer,
} from 'rxjs';

import type { Member } from '@/session/Member';
import { calculateRetryDelayMs } from '@/utils/backoff';

import { api, type SocketEvent } from './generated';

const SESSION_INVALID_CLOSE_CODE = 4401;

const isInForeground$ = new Observable<boolean>((subscriber) => {
  subscriber.next(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) =>
    subscriber.next(state !== 'background'),
  );
  return () => subscription.remove();
});

/** Emits the events of one connection, and completes when it closes for any reason. */
function openConnection({ services, store, token }: Member): Observable<SocketEvent> {
  return new Observable((subscriber) => {
    const socket = new WebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/ws`, ['bearer', token]);
    socket.onmessage = ({ data }) => subscriber.next(JSON.parse(data));
    socket.onclose = ({ code }) => {
      // The HTTP client decides what a refused session means: it tells expiry from a deleted account.
      if (code === SESSION_INVALID_CLOSE_CODE) {
        void store.dispatch(
          api.endpoints.getAccount.initiate(undefined, { forceRefetch: true, subscribe: false }),
        );
      }
      subscriber.complete();
    };
    return () => socket.close();
  });
}

function keepConnected(member: Member): Observable<SocketEvent> {
  let failureCount = 0;
  return defer(() => openConnection(member)).pipe(
    tap(() => (failureCount = 0)),
    repeat({ delay: () => timer(calculateRetryDelayMs(++failureCount)) }),
  );
}

/**
 * Emits the server's events while the app is online and in the foreground, reconnecting with backoff.
 * Each connection starts with `ready`; events from before it were missed.
 */
export function createSocketStream(member: Member): Observable<SocketEvent> {
  return combineLatest([member.services.network.isOnline$, isInForeground$]).pipe(
    map(([isOnline, isInForeground]) => isOnline && isInForeground),
    distinctUntilChanged(),
    switchMap((isReachable) => (isReachable ? keepConnected(member) : EMPTY)),
  );
}
