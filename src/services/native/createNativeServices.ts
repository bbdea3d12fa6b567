import axios from 'axios';

import type { Services } from '../Services';
import { createBackgroundScheduler } from './backgroundScheduler';
import { createBilling } from './billing';
import { systemClock } from './clock';
import { crashReporter } from './crashReporter';
import { NativeDateTimeInput } from './dateTimeInput';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { createHealthStore } from './healthStore';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { createLocationTracker } from './locationTracker';
import { createMapView } from './mapView';
import { network } from './network';
import { createPedometer } from './pedometer';
import { createPush } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSocialSignIn } from './socialSignIn';
import { speech } from './speech';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    backgroundScheduler: createBackgroundScheduler(),
    billing: createBilling(),
    clock: systemClock,
    crashReporter,
    DateTimeInput: NativeDateTimeInput,
    files: fileStorage,
    haptics,
    healthStore: createHealthStore(),
    // The global fetch rejects `{ uri }` form parts, so uploads need XHR.
    httpAdapter: axios.getAdapter('xhr'),
    keepAwake,
    locationTracker: createLocationTracker(),
    MapView: createMapView(),
    network,
    pedometer: createPedometer(),
    push: createPush(),
    secureStorage,
    sharing,
    socialSignIn: createSocialSignIn(),
    speech,
    storage: keyValueStorage,
  };
}
