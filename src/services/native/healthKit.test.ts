import { readFileSync } from 'node:fs';
import { NativeModules } from 'react-native';

import { healthKit } from './healthKit';

const AT = new Date('2027-01-11T08:00:00.000Z');
const LATER = new Date('2027-01-11T08:10:00.000Z');

/** Gives the native module one method. `respond` returns its result, or throws its error. */
function mockMethod(name: string, respond: (options: never) => unknown = () => true): unknown[] {
  const calls: unknown[] = [];
  NativeModules.AppleHealthKit[name] = (
    options: never,
    callback: (error: unknown, result?: unknown) => void,
  ) => {
    calls.push(options);
    try {
      callback(null, respond(options));
    } catch (error) {
      callback(error);
    }
  };
  return calls;
}

function mockWriteStatuses(statusByType: Record<string, number>) {
  mockMethod('getAuthStatus', ({ permissions }: { permissions: { write: [string] } }) => ({
    permissions: { read: [], write: [statusByType[permissions.write[0]] ?? 1] },
  }));
}

beforeEach(() => {
  NativeModules.AppleHealthKit = {};
});

it('asks to read steps and to write water, weight and workouts', async () => {
  const calls = mockMethod('initHealthKit');
  mockWriteStatuses({ Weight: 2 });

  expect(await healthKit.requestAccess()).toBe(true);
  expect(calls).toEqual([{ permissions: { read: ['StepCount'], write: ['Water', 'Weight', 'Workout'] } }]);
  expect(await healthKit.listWritableKinds()).toEqual(['weight']);
});

it('reports a refusal although the request itself succeeds', async () => {
  mockMethod('initHealthKit');
  mockWriteStatuses({});

  expect(await healthKit.requestAccess()).toBe(false);
});

it("reads the aggregate of one bucket, not the sum of the phone's and the watch's counts", async () => {
  const calls = mockMethod('getDailyStepCountSamples', () => [
    { startDate: '2027-01-11T09:10:00.000+0100', value: 35 },
    {
      startDate: '2027-01-11T09:00:00.000+0100',
      value: 4200.2,
      metadata: [{ quantity: 4000 }, { quantity: 4200 }],
    },
  ]);

  expect(await healthKit.readSteps(AT, LATER)).toBe(4200);
  expect(calls).toEqual([{ startDate: AT.toISOString(), endDate: LATER.toISOString(), period: 10 }]);
});

it('returns null for a denied read, which has no buckets', async () => {
  mockMethod('getDailyStepCountSamples', () => []);

  expect(await healthKit.readSteps(AT, LATER)).toBeNull();
});

it('writes water in litres', async () => {
  const calls = mockMethod('saveWater');

  await healthKit.writeSample({ kind: 'water', id: 'a', at: AT, ml: 250 });

  expect(calls).toEqual([{ syncIdentifier: 'a', date: AT.toISOString(), value: 0.25 }]);
});

it('writes weight in kilograms', async () => {
  const calls = mockMethod('saveWeight');

  await healthKit.writeSample({ kind: 'weight', id: 'a', at: AT, weightKg: 68.4 });

  expect(calls).toEqual([{ syncIdentifier: 'a', startDate: AT.toISOString(), value: 68.4, unit: 'kg' }]);
});

it("writes a workout's energy in small calories", async () => {
  const calls = mockMethod('saveWorkout');

  await healthKit.writeSample({
    kind: 'workout',
    id: 'a',
    startAt: AT,
    endAt: LATER,
    title: 'Core',
    kcal: 50,
  });

  expect(calls).toEqual([
    {
      syncIdentifier: 'a',
      type: 'FunctionalStrengthTraining',
      startDate: AT.toISOString(),
      endDate: LATER.toISOString(),
      energyBurned: 50_000,
      energyBurnedUnit: 'calorie',
    },
  ]);
});

it('deletes a sample by its record id', async () => {
  const calls = mockMethod('deleteSample');

  await healthKit.removeSample('water', 'a');

  expect(calls).toEqual([{ type: 'Water', syncIdentifier: 'a' }]);
});

it('keeps the sample out of the error of a failed write', async () => {
  mockMethod('saveWeight', () => {
    throw new Error('Could not save 68.4 kg');
  });

  await expect(healthKit.writeSample({ kind: 'weight', id: 'a', at: AT, weightKg: 68.4 })).rejects.toThrow(
    /^AppleHealthKit.saveWeight failed$/,
  );
});

// The package replaces an unknown unit or activity with a default, without an error.
it.each([
  ['+Utils.m', 'isEqualToString:@"kg"'],
  ['+Utils.m', 'isEqualToString:@"calorie"'],
  ['+TypesAndPermissions.m', '@"FunctionalStrengthTraining"'],
  ['+Methods_Dietary.m', '[HKUnit literUnit] doubleValue:waterValue'],
])('relies on RCTAppleHealthKit%s containing %s', (suffix, expectedText) => {
  const path = require.resolve(`react-native-health/RCTAppleHealthKit/RCTAppleHealthKit${suffix}`);

  expect(readFileSync(path, 'utf8')).toContain(expectedText);
});
