import type { AxiosInstance } from 'axios';

import type { Clock } from '@/services/Clock';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { DevSettings } from './DevSettings';

export interface RecordedCall {
  /** The service and its method, such as `speech.speak`. */
  name: string;
  argument?: unknown;
}

/** What every stand-in is built from. */
export interface DevContext {
  settings: DevSettings;
  clock: Clock;
  /** For stand-in state that survives a restart. Start keys with `standIn/`. */
  storage: KeyValueStorage;
  /** Calls the dev server, with the signed-in member's token when there is one. */
  http: AxiosInstance;
  /** Stand-ins append here, and tests read it. */
  calls: RecordedCall[];
}
