/** The usual ratio of a woman's step length to her height. */
const STEP_LENGTH_RATIO = 0.413;
/** 4.8 km/h. */
const TYPICAL_SPEED_M_PER_MINUTE = 80;

export function estimateSteps(distanceM: number, heightCm: number): number {
  return Math.round(distanceM / ((heightCm / 100) * STEP_LENGTH_RATIO));
}

export function estimateWalkingMinutes(distanceM: number): number {
  return Math.ceil(distanceM / TYPICAL_SPEED_M_PER_MINUTE);
}
