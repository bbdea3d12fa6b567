import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import type { HealthSample, HealthStore } from '@/services/HealthStore';

import type { DevContext } from '../DevContext';
import { createPermission, createStoredList } from './standInState';
import { healthStepsSetting } from '../settings/trackers';

export const HEALTH_SAMPLES_KEY = 'standIn/health/samples';

const WALKING_STEPS_PER_MINUTE = 108;
/** The steps of the six days before today, most recent first. */
const EARLIER_DAY_STEPS = [5120, 7384, 9045, 3870, 8216, 5592];

export function createHealthStoreStandIn(context: DevContext): HealthStore {
  const { calls, clock, settings } = context;
  const permission = createPermission(context, 'health');
  const samples = createStoredList<HealthSample>(context, HEALTH_SAMPLES_KEY);

  async function readSteps(from: Date, to: Date): Promise<number | null> {
    const todaySteps = settings.get(healthStepsSetting);
    if (!permission.isGranted() || todaySteps === 0) return null;
    const isWalk = from > startOfDay(from);
    if (isWalk) return differenceInMinutes(to, from) * WALKING_STEPS_PER_MINUTE;
    return [todaySteps, ...EARLIER_DAY_STEPS][differenceInCalendarDays(clock.now(), from)] ?? null;
  }

  return {
    name: 'appleHealth',
    requestAccess: permission.request,
    listWritableKinds: async () => (permission.isGranted() ? ['water', 'weight', 'workout'] : []),
    openSettings: async () => void calls.push({ name: 'healthStore.openSettings' }),
    readSteps,
    writeSample(sample) {
      calls.push({ name: 'healthStore.writeSample', argument: sample });
      return samples.put(sample);
    },
    removeSample(_kind, id) {
      calls.push({ name: 'healthStore.removeSample', argument: id });
      return samples.remove([id]);
    },
  };
}
