import NetInfo from '@react-native-community/netinfo';
import { distinctUntilChanged, Observable } from 'rxjs';

import type { Network } from '../Network';

// Only the link state is used, so the library's probe of a third-party host stays off.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  isOnline$: new Observable<boolean>((subscriber) =>
    NetInfo.addEventListener((state) => subscriber.next(state.isConnected !== false)),
  ).pipe(distinctUntilChanged()),
};
