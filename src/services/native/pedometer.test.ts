import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createPedometer } from './pedometer';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(async () => ({ steps: 4200 })),
    isAvailableAsync: jest.fn(),
    watchStepCount: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const sensor = jest.mocked(Pedometer);
const FROM = new Date(2027, 0, 11);
const TO = new Date(2027, 0, 11, 9);

beforeEach(() => jest.clearAllMocks());

it("reads the phone's history on iOS, and starts no watcher", async () => {
  Platform.OS = 'ios';
  const pedometer = createPedometer();
  pedometer.stepDeltas$.subscribe();

  expect(await pedometer.readSteps(FROM, TO)).toBe(4200);
  expect(sensor.getStepCountAsync).toHaveBeenCalledWith(FROM, TO);
  expect(sensor.watchStepCount).not.toHaveBeenCalled();
});

it('does not ask Android for a history, which would throw', async () => {
  Platform.OS = 'android';

  expect(await createPedometer().readSteps(FROM, TO)).toBeNull();
  expect(sensor.getStepCountAsync).not.toHaveBeenCalled();
});

it("turns Android's running total into deltas, across a restart of the watcher", () => {
  Platform.OS = 'android';
  const deltas: number[] = [];
  createPedometer().stepDeltas$.subscribe((delta) => deltas.push(delta));
  const [reportTotal] = sensor.watchStepCount.mock.lastCall!;

  for (const steps of [1, 11, 41, 1, 6]) reportTotal({ steps });

  expect(deltas).toEqual([10, 30, 5]);
});

it.each([
  { isAvailable: false, granted: true, canAskAgain: true, expected: 'unavailable' },
  { isAvailable: true, granted: true, canAskAgain: true, expected: 'granted' },
  { isAvailable: true, granted: false, canAskAgain: true, expected: 'undetermined' },
  { isAvailable: true, granted: false, canAskAgain: false, expected: 'denied' },
])('reports access as $expected', async ({ isAvailable, expected, ...permission }) => {
  sensor.isAvailableAsync.mockResolvedValue(isAvailable);
  sensor.getPermissionsAsync.mockResolvedValue(permission as never);

  expect(await createPedometer().getAccess()).toBe(expected);
});
