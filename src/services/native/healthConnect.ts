import { Linking } from 'react-native';
import {
  aggregateRecord,
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  type HealthConnectRecord,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthSample, HealthSampleKind, HealthStore } from '../HealthStore';

const RECORD_TYPES = { water: 'Hydration', weight: 'Weight', workout: 'ExerciseSession' } as const;
const KINDS = Object.keys(RECORD_TYPES) as HealthSampleKind[];
const ENERGY_TYPE = 'ActiveCaloriesBurned' as const;
const INSTALL_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
// A hydration record must end after it starts.
const DRINK_DURATION_MS = 1000;

/** Returns false when Health Connect is missing or needs an update. */
async function connectClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function listWritableTypes(): Promise<string[]> {
  const permissions = (await connectClient()) ? await getGrantedPermissions() : [];
  return permissions.filter(({ accessType }) => accessType === 'write').map(({ recordType }) => recordType);
}

async function listWritableKinds(): Promise<HealthSampleKind[]> {
  const writableTypes = await listWritableTypes();
  return KINDS.filter((kind) => writableTypes.includes(RECORD_TYPES[kind]));
}

async function requestAccess(): Promise<boolean> {
  if (!(await connectClient())) return false;
  await requestPermission([
    { accessType: 'read', recordType: 'Steps' },
    ...[...Object.values(RECORD_TYPES), ENERGY_TYPE].map((recordType) => ({
      accessType: 'write' as const,
      recordType,
    })),
  ]);
  return (await listWritableKinds()).length > 0;
}

async function openSettings(): Promise<void> {
  if (await connectClient()) openHealthConnectSettings();
  else await Linking.openURL(INSTALL_URL);
}

async function readSteps(from: Date, to: Date): Promise<number | null> {
  try {
    if (!(await connectClient())) return null;
    const { COUNT_TOTAL, dataOrigins } = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: { operator: 'between', startTime: from.toISOString(), endTime: to.toISOString() },
    });
    return dataOrigins.length > 0 ? COUNT_TOTAL : null;
  } catch {
    // The read rejects without permission, and while the app is in the background.
    return null;
  }
}

function toRecords(sample: HealthSample): HealthConnectRecord[] {
  const metadata = {
    clientRecordId: sample.id,
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
  switch (sample.kind) {
    case 'water': {
      const startTime = new Date(sample.at.getTime() - DRINK_DURATION_MS).toISOString();
      const volume = { value: sample.ml, unit: 'milliliters' } as const;
      return [{ recordType: 'Hydration', startTime, endTime: sample.at.toISOString(), volume, metadata }];
    }
    case 'weight': {
      const weight = { value: sample.weightKg, unit: 'kilograms' } as const;
      return [{ recordType: 'Weight', time: sample.at.toISOString(), weight, metadata }];
    }
    case 'workout': {
      const session = {
        startTime: sample.startAt.toISOString(),
        endTime: sample.endAt.toISOString(),
        metadata: { ...metadata, recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED },
      };
      return [
        {
          recordType: 'ExerciseSession',
          exerciseType: ExerciseType.OTHER_WORKOUT,
          title: sample.title,
          ...session,
        },
        { recordType: ENERGY_TYPE, energy: { value: sample.kcal, unit: 'kilocalories' }, ...session },
      ];
    }
  }
}

async function writeSample(sample: HealthSample): Promise<void> {
  // She can allow a workout and refuse its calories. One call takes one record type.
  const writableTypes = await listWritableTypes();
  for (const record of toRecords(sample)) {
    if (writableTypes.includes(record.recordType)) await insertRecords([record]);
  }
}

async function removeSample(kind: HealthSampleKind, id: string): Promise<void> {
  const writableTypes = await listWritableTypes();
  const recordTypes =
    kind === 'workout' ? ([RECORD_TYPES.workout, ENERGY_TYPE] as const) : [RECORD_TYPES[kind]];
  for (const recordType of recordTypes) {
    if (writableTypes.includes(recordType)) await deleteRecordsByUuids(recordType, [], [id]);
  }
}

export const healthConnect: HealthStore = {
  name: 'healthConnect',
  requestAccess,
  listWritableKinds,
  openSettings,
  readSteps,
  writeSample,
  removeSample,
};
