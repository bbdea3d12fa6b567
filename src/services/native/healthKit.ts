import { parseISO } from 'date-fns/parseISO';
import { Linking, NativeModules } from 'react-native';

import type { HealthSample, HealthSampleKind, HealthStore } from '../HealthStore';

const TYPE_NAMES = { water: 'Water', weight: 'Weight', workout: 'Workout' } as const;
const KINDS = Object.keys(TYPE_NAMES) as HealthSampleKind[];
/** `HKAuthorizationStatusSharingAuthorized`. */
const SHARING_AUTHORIZED = 2;
const ML_PER_LITRE = 1000;
const CALORIES_PER_KCAL = 1000;

/** Calls the native module itself: the package's JavaScript export has no methods under the New Architecture. */
function callModule<Result>(method: string, options: object): Promise<Result> {
  return new Promise((resolve, reject) => {
    NativeModules.AppleHealthKit[method](options, (error: unknown, result: Result) => {
      // The native message can quote the sample, so it stays out of crash reports.
      if (error) reject(new Error(`AppleHealthKit.${method} failed`));
      else resolve(result);
    });
  });
}

async function canWrite(kind: HealthSampleKind): Promise<boolean> {
  // One type per call, because the statuses come back in the order of a set.
  const status = await callModule<{ permissions: { write: number[] } }>('getAuthStatus', {
    permissions: { read: [], write: [TYPE_NAMES[kind]] },
  }).catch(() => null);
  return status?.permissions.write[0] === SHARING_AUTHORIZED;
}

async function listWritableKinds(): Promise<HealthSampleKind[]> {
  const statuses = await Promise.all(KINDS.map(canWrite));
  return KINDS.filter((_, index) => statuses[index]);
}

async function requestAccess(): Promise<boolean> {
  // The call succeeds whatever she answers, and fails on a device without HealthKit.
  await callModule('initHealthKit', {
    permissions: { read: ['StepCount'], write: Object.values(TYPE_NAMES) },
  }).catch(() => undefined);
  return (await listWritableKinds()).length > 0;
}

async function readSteps(from: Date, to: Date): Promise<number | null> {
  // A statistics query, which counts the overlap of a phone and a watch once. `period` is its bucket in minutes.
  const buckets = await callModule<{ startDate: string; value: number }[]>('getDailyStepCountSamples', {
    startDate: from.toISOString(),
    endDate: to.toISOString(),
    period: Math.max(1, Math.ceil((to.getTime() - from.getTime()) / 60_000)),
  }).catch(() => []);
  // The query also returns the bucket that starts at `to`. A denied read returns none.
  const values = buckets.filter(({ startDate }) => parseISO(startDate) < to).map(({ value }) => value);
  return values.length > 0 ? Math.round(values.reduce((total, value) => total + value)) : null;
}

// `syncIdentifier` and `deleteSample` come from this project's patch of react-native-health.
function writeSample(sample: HealthSample): Promise<void> {
  const syncIdentifier = sample.id;
  switch (sample.kind) {
    case 'water':
      return callModule('saveWater', {
        syncIdentifier,
        date: sample.at.toISOString(),
        value: sample.ml / ML_PER_LITRE,
      });
    case 'weight':
      return callModule('saveWeight', {
        syncIdentifier,
        startDate: sample.at.toISOString(),
        value: sample.weightKg,
        unit: 'kg',
      });
    case 'workout':
      return callModule('saveWorkout', {
        syncIdentifier,
        type: 'FunctionalStrengthTraining',
        startDate: sample.startAt.toISOString(),
        endDate: sample.endAt.toISOString(),
        // The package has no kilocalorie unit, and drops the energy when the unit is unknown.
        energyBurned: sample.kcal * CALORIES_PER_KCAL,
        energyBurnedUnit: 'calorie',
      });
  }
}

export const healthKit: HealthStore = {
  name: 'appleHealth',
  requestAccess,
  listWritableKinds,
  // Health permissions are in the Health app, not on Bluebell's settings page.
  openSettings: () => Linking.openURL('x-apple-health://'),
  readSteps,
  writeSample,
  removeSample: (kind, id) => callModule('deleteSample', { type: TYPE_NAMES[kind], syncIdentifier: id }),
};
