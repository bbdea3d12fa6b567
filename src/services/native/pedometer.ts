import { Pedometer as Sensor } from 'expo-sensors';
import { Linking, Platform } from 'react-native';
import { EMPTY, filter, map, Observable, pairwise } from 'rxjs';

import type { Pedometer, PedometerAccess } from '../Pedometer';

async function getAccess(): Promise<PedometerAccess> {
  if (!(await Sensor.isAvailableAsync())) return 'unavailable';
  const { granted, canAskAgain } = await Sensor.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

// The watcher reports a running total. Its first value is a baseline, and it drops when the watcher restarts.
const stepDeltas$ = new Observable<number>((subscriber) => {
  const watcher = Sensor.watchStepCount(({ steps }) => subscriber.next(steps));
  return () => watcher.remove();
}).pipe(
  pairwise(),
  map(([previousTotal, total]) => total - previousTotal),
  filter((delta) => delta > 0),
);

export function createPedometer(): Pedometer {
  const hasHistory = Platform.OS === 'ios';
  return {
    getAccess,
    requestAccess: async () => void (await Sensor.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    readSteps: async (from, to) => (hasHistory ? (await Sensor.getStepCountAsync(from, to)).steps : null),
    stepDeltas$: hasHistory ? EMPTY : stepDeltas$,
  };
}
