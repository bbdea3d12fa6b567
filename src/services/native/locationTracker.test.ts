import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { FixBatch } from '../LocationTracker';
import { createLocationTracker } from './locationTracker';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

function runTask(altitudeAccuracy: number) {
  const batches: FixBatch[] = [];
  createLocationTracker().fixBatches$.subscribe((batch) => batches.push(batch));
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  const coords = { latitude: 51, longitude: -1, altitude: 0, altitudeAccuracy, accuracy: 8 };
  const completion = executeTask({
    data: { locations: [{ coords, timestamp: 1000 }] },
    error: null,
  } as never);
  return { batch: batches[0]!, completion };
}

it.each([
  { altitudeAccuracy: 4, ele: 0 },
  { altitudeAccuracy: 0, ele: null },
  { altitudeAccuracy: -1, ele: null },
])('reports ele=$ele when altitudeAccuracy is $altitudeAccuracy', ({ altitudeAccuracy, ele }) => {
  expect(runTask(altitudeAccuracy).batch.fixes).toEqual([{ lat: 51, lng: -1, ele, t: 1000, accuracyM: 8 }]);
});

it('completes the task only when its batch is acknowledged', async () => {
  const { batch, completion } = runTask(4);
  const nextTask = new Promise((resolve) => setTimeout(resolve, 0, 'pending'));

  await expect(Promise.race([completion, nextTask])).resolves.toBe('pending');
  batch.acknowledge();
  await expect(completion).resolves.toBeUndefined();
});

it.each([
  { expected: 'granted', isEnabled: true, permission: { granted: true, ios: { accuracy: 'full' } } },
  { expected: 'approximate', isEnabled: true, permission: { granted: true, ios: { accuracy: 'reduced' } } },
  {
    expected: 'approximate',
    isEnabled: true,
    permission: { granted: true, android: { accuracy: 'coarse' } },
  },
  { expected: 'denied', isEnabled: true, permission: { granted: false, status: 'denied' } },
  { expected: 'undetermined', isEnabled: true, permission: { granted: false, status: 'undetermined' } },
  { expected: 'undetermined', isEnabled: true, permission: { status: 'denied', canAskAgain: true } },
  { expected: 'servicesOff', isEnabled: false, permission: { granted: true } },
])('reports $expected access for $permission', async ({ expected, isEnabled, permission }) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as never);

  expect(await createLocationTracker().getAccess()).toBe(expected);
});
