import { distinctUntilChanged, map } from 'rxjs';

import type { Services } from '@/services/Services';

import type { DevContext } from '../DevContext';
import { createBackgroundSchedulerStandIn } from './backgroundScheduler';
import { createBillingStandIn } from './billing';
import { DateTimeInputStandIn } from './dateTimeInput';
import { createHealthStoreStandIn } from './healthStore';
import { createLocationTrackerStandIn } from './locationTracker';
import { createMapViewStandIn } from './mapView';
import { createPedometerStandIn } from './pedometer';
import { createPushStandIn } from './push';
import { createSocialSignInStandIn } from './socialSignIn';
import { networkSetting } from '../settings/general';

/** Returns the stand-ins that the browser preview and the Jest tests share. */
export function createStandIns(context: DevContext): Omit<Services, 'apiUrl' | 'files' | 'httpAdapter'> {
  const { calls, clock, settings, storage } = context;
  const recordCall = (name: string, argument?: unknown): void => void calls.push({ name, argument });
  return {
    backgroundScheduler: createBackgroundSchedulerStandIn(context),
    billing: createBillingStandIn(context),
    clock,
    crashReporter: { reportError: (error) => console.error(error) },
    DateTimeInput: DateTimeInputStandIn,
    haptics: { play: (pattern) => recordCall('haptics.play', pattern) },
    healthStore: createHealthStoreStandIn(context),
    keepAwake: {
      activate() {
        recordCall('keepAwake.activate');
        return () => recordCall('keepAwake.deactivate');
      },
    },
    locationTracker: createLocationTrackerStandIn(context),
    MapView: createMapViewStandIn(context),
    network: {
      isOnline$: settings.values$.pipe(
        map(() => settings.get(networkSetting)),
        distinctUntilChanged(),
      ),
    },
    pedometer: createPedometerStandIn(context),
    push: createPushStandIn(context),
    secureStorage: {
      read: async (key) => (await storage.read<string>([`standIn/secure/${key}`]))[0] ?? null,
      write: (key, value) => storage.write([[`standIn/secure/${key}`, value]]),
      remove: (key) => storage.remove([`standIn/secure/${key}`]),
    },
    sharing: { shareFile: async (uri, contentType) => recordCall('sharing.shareFile', { uri, contentType }) },
    socialSignIn: createSocialSignInStandIn(context),
    speech: { speak: (text) => recordCall('speech.speak', text), stop: () => recordCall('speech.stop') },
    storage,
  };
}
