import type { AxiosAdapter } from 'axios';

import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { CrashReporter } from './CrashReporter';
import type { DateTimeInput } from './DateTimeInput';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { HealthStore } from './HealthStore';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationTracker } from './LocationTracker';
import type { MapView } from './MapView';
import type { Network } from './Network';
import type { Pedometer } from './Pedometer';
import type { Push } from './Push';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';
import type { SocialSignIn } from './SocialSignIn';
import type { Speech } from './Speech';

/** Everything that the app needs from the phone. The entry point creates it. */
export interface Services {
  apiUrl: string;
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  DateTimeInput: DateTimeInput;
  files: FileStorage;
  haptics: Haptics;
  healthStore: HealthStore;
  httpAdapter: AxiosAdapter;
  keepAwake: KeepAwake;
  locationTracker: LocationTracker;
  MapView: MapView;
  network: Network;
  pedometer: Pedometer;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
  socialSignIn: SocialSignIn;
  speech: Speech;
  storage: KeyValueStorage;
}
