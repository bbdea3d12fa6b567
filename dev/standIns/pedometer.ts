import { filter, map, pairwise } from 'rxjs';

import type { Pedometer } from '@/services/Pedometer';

import type { DevContext } from '../DevContext';
import { createPermission, observeSetting } from './standInState';
import { pedometerStepsSetting } from '../settings/trackers';

/** Behaves as on Android: there is no history, and raising the dev panel's total counts as walking. */
export function createPedometerStandIn(context: DevContext): Pedometer {
  const permission = createPermission(context, 'pedometer');
  return {
    async getAccess() {
      if (permission.isDenied()) return 'denied';
      return permission.isGranted() ? 'granted' : 'undetermined';
    },
    requestAccess: async () => void (await permission.request()),
    openSettings: async () => void context.calls.push({ name: 'pedometer.openSettings' }),
    readSteps: async () => null,
    stepDeltas$: observeSetting(context, pedometerStepsSetting).pipe(
      pairwise(),
      map(([previousTotal, total]) => total - previousTotal),
      filter((delta) => delta > 0),
    ),
  };
}
