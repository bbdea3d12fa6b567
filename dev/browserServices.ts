import axios from 'axios';

import { navigationRef } from '@/navigation/navigationRef';
import type { Services } from '@/services/Services';

import type { DevContext } from './DevContext';
import { addAirplaneMode } from './standIns/airplaneMode';
import { browserFileStorage } from './standIns/browserFileStorage';
import { createStandIns } from './standIns/createStandIns';

/** What e2e tests reach as `window.bluebellDev`. */
export type DevHandle = Pick<DevContext, 'calls' | 'settings'> & { navigationRef: typeof navigationRef };

declare global {
  var bluebellDev: DevHandle;
}

export function createServices(apiUrl: string, context: DevContext): Services {
  globalThis.bluebellDev = { calls: context.calls, settings: context.settings, navigationRef };
  return {
    ...createStandIns(context),
    apiUrl,
    files: browserFileStorage,
    httpAdapter: addAirplaneMode(axios.getAdapter('xhr'), context.settings),
  };
}
