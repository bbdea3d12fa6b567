import { billingArea } from './areas/billing';
import { communityArea } from './areas/community';
import { foodArea } from './areas/food';
import { profileArea } from './areas/profile';
import { trackersArea } from './areas/trackers';
import { walksArea } from './areas/walks';
import { workoutsArea } from './areas/workouts';

const AREAS = [profileArea, billingArea, workoutsArea, foodArea, trackersArea, walksArea, communityArea];

export const recordTypes = AREAS.flatMap((area) => area.recordTypes ?? []);
export const jobTypes = AREAS.flatMap((area) => area.jobTypes ?? []);
