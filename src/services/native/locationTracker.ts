import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { Observable } from 'rxjs';

import { colors } from '@/constants/colors';
import { i18next } from '@/locales';
import type { LocationFix } from '@/utils/geo/types';

import type { FixBatch, LocationAccess, LocationTracker } from '../LocationTracker';

const TASK_NAME = 'walk-location';
const MAX_CACHED_POSITION_AGE_MS = 10 * 60_000;

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // Both platforms report a number when there is no altitude. Its accuracy is then negative (iOS) or 0.
  const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    ele: hasAltitude ? coords.altitude : null,
    t: timestamp,
    accuracyM: coords.accuracy,
  };
}

async function resolveAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

async function getAccess(): Promise<LocationAccess> {
  const permission = await Location.getForegroundPermissionsAsync();
  const access = await resolveAccess(permission);
  // Android reports an expired "Only this time" grant as denied.
  return access === 'denied' && permission.canAskAgain ? 'undetermined' : access;
}

async function openSettings(): Promise<void> {
  // Android's location switch is not on the app's own settings page.
  const needsSwitch = Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
  await (needsSwitch
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings());
}

async function getPosition(): Promise<LocationFix | null> {
  try {
    const cached = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
    return toLocationFix(cached ?? (await Location.getCurrentPositionAsync()));
  } catch {
    // Both calls reject without permission, and the second also when no provider has a position.
    return null;
  }
}

function startTracking(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    // Fixes must keep arriving while she stands still, so that their absence means a lost signal.
    distanceInterval: 0,
    timeInterval: 1000,
    // Batches background fixes, so that JavaScript runs less often while the screen is off.
    deferredUpdatesInterval: 5000,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18next.t('walks.notification.title'),
      notificationBody: i18next.t('walks.notification.body'),
      notificationColor: colors.primary,
      killServiceOnDestroy: false,
    },
  });
}

async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

const fixBatches$ = new Observable<FixBatch>((subscriber) => {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // A provider error carries no fixes; the live screen reports their absence.
    if (error) return;
    const fixes = data.locations.map(toLocationFix);
    await new Promise<void>((acknowledge) => subscriber.next({ fixes, acknowledge }));
  });
});

const heading$ = new Observable<number>((subscriber) => {
  const watcher = Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
    subscriber.next(trueHeading >= 0 ? trueHeading : magHeading),
  ).catch(() => subscriber.complete());
  return () => void watcher.then((subscription) => subscription?.remove());
});

export function createLocationTracker(): LocationTracker {
  return {
    getAccess,
    requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
    openSettings,
    getPosition,
    startTracking,
    stopTracking,
    fixBatches$,
    heading$,
  };
}
