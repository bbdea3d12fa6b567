import axios from 'axios';

import { api } from '@/api/generated';
import { navigationRef } from '@/navigation/navigationRef';
import type { Services } from '@/services/Services';
import { getSessionManager } from '@/session/SessionManager';

import { installFontScaling, setFontScale } from './browserFontScale';
import type { DevContext } from './DevContext';
import { addAirplaneMode } from './standIns/airplaneMode';
import { browserFileStorage } from './standIns/browserFileStorage';
import { createStandIns } from './standIns/createStandIns';

/** What e2e tests reach as `window.bluebellDev`. */
export interface DevHandle extends Pick<DevContext, 'calls' | 'settings'> {
  navigationRef: typeof navigationRef;
  /** Emulates the phone's text size setting; 2 is 200%. */
  setFontScale: (scale: number) => void;
  /** Resolves when the outbox has run and every running query has been answered and cached. */
  waitUntilIdle: () => Promise<void>;
}

declare global {
  var bluebellDev: DevHandle;
}

async function waitUntilIdle(services: Services): Promise<void> {
  const member = await getSessionManager(services).restore();
  if (!member) return;
  await member.outbox.flush();
  await Promise.all(member.store.dispatch(api.util.getRunningQueriesThunk()));
  await member.queryCache.save();
}

export function createServices(apiUrl: string, context: DevContext): Services {
  const services = {
    ...createStandIns(context),
    apiUrl,
    files: browserFileStorage,
    httpAdapter: addAirplaneMode(axios.getAdapter('xhr'), context.settings),
  };
  installFontScaling();
  globalThis.bluebellDev = {
    calls: context.calls,
    settings: context.settings,
    navigationRef,
    setFontScale,
    waitUntilIdle: () => waitUntilIdle(services),
  };
  return services;
}
