import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { healthConnect } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(async () => true),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(HealthConnect);
const AT = new Date('2027-01-11T08:00:00.000Z');
const LATER = new Date('2027-01-11T08:10:00.000Z');
const WRITTEN_TYPES = ['Hydration', 'Weight', 'ExerciseSession', 'ActiveCaloriesBurned'] as const;
const WORKOUT = { kind: 'workout', id: 'a', startAt: AT, endAt: LATER, title: 'Core', kcal: 50 } as const;

const toWritePermission = (recordType: HealthConnect.RecordType) => ({
  accessType: 'write' as const,
  recordType,
});
const listInsertedRecords = () => library.insertRecords.mock.calls.map(([records]) => records);

beforeEach(() => {
  jest.clearAllMocks();
  library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE);
  library.getGrantedPermissions.mockResolvedValue(WRITTEN_TYPES.map(toWritePermission));
});

it('asks to read steps and to write the four record types', async () => {
  expect(await healthConnect.requestAccess()).toBe(true);
  expect(library.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Steps' },
    ...WRITTEN_TYPES.map(toWritePermission),
  ]);
});

it('never initialises a missing Health Connect, and links to its store page', async () => {
  library.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE);

  expect(await healthConnect.requestAccess()).toBe(false);
  expect(await healthConnect.readSteps(AT, LATER)).toBeNull();
  await healthConnect.openSettings();

  expect(library.initialize).not.toHaveBeenCalled();
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('com.google.android.apps.healthdata'));
});

it('reads the aggregate across the phone and the watch', async () => {
  library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 4200, dataOrigins: ['phone', 'watch'] } as never);

  expect(await healthConnect.readSteps(AT, LATER)).toBe(4200);
  expect(library.aggregateRecord).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: { operator: 'between', startTime: AT.toISOString(), endTime: LATER.toISOString() },
  });
});

it('returns null when the read is denied', async () => {
  library.aggregateRecord.mockRejectedValue(new Error('SecurityException'));

  expect(await healthConnect.readSteps(AT, LATER)).toBeNull();
});

it('writes water in millilitres, over a span that ends at the tap', async () => {
  await healthConnect.writeSample({ kind: 'water', id: 'a', at: AT, ml: 250 });

  expect(listInsertedRecords()).toMatchObject([
    [
      {
        recordType: 'Hydration',
        startTime: '2027-01-11T07:59:59.000Z',
        endTime: AT.toISOString(),
        volume: { value: 250, unit: 'milliliters' },
        metadata: { clientRecordId: 'a' },
      },
    ],
  ]);
});

it('writes weight in kilograms', async () => {
  await healthConnect.writeSample({ kind: 'weight', id: 'a', at: AT, weightKg: 68.4 });

  expect(listInsertedRecords()).toMatchObject([
    [
      {
        recordType: 'Weight',
        time: AT.toISOString(),
        weight: { value: 68.4, unit: 'kilograms' },
        metadata: { clientRecordId: 'a' },
      },
    ],
  ]);
});

it('writes a workout and its kilocalories in one call each', async () => {
  await healthConnect.writeSample(WORKOUT);

  const session = {
    startTime: AT.toISOString(),
    endTime: LATER.toISOString(),
    metadata: { clientRecordId: 'a' },
  };
  expect(listInsertedRecords()).toMatchObject([
    [{ recordType: 'ExerciseSession', exerciseType: 0, title: 'Core', ...session }],
    [{ recordType: 'ActiveCaloriesBurned', energy: { value: 50, unit: 'kilocalories' }, ...session }],
  ]);
});

it('writes a workout without its calories when she refused those', async () => {
  library.getGrantedPermissions.mockResolvedValue([toWritePermission('ExerciseSession')]);

  await healthConnect.writeSample(WORKOUT);

  expect(listInsertedRecords()).toMatchObject([[{ recordType: 'ExerciseSession' }]]);
});

it('deletes by client record id', async () => {
  await healthConnect.removeSample('water', 'a');

  expect(library.deleteRecordsByUuids.mock.calls).toEqual([['Hydration', [], ['a']]]);
});
