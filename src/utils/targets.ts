import type { DatedTargets, MemberProfile } from '@/api/generated';

import type { LocalDate } from './dates';

export type Targets = Omit<DatedTargets, 'effectiveDate'>;

/** Returns the targets that were in effect on `date`. A date before the first change uses the first. */
export function getTargetsOn(profile: MemberProfile, date: LocalDate): Targets {
  const { targetHistory } = profile;
  return (
    targetHistory.filter(({ effectiveDate }) => effectiveDate <= date).at(-1) ?? targetHistory[0] ?? profile
  );
}
