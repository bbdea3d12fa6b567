import type { Member } from '@/session/Member';
import { weightRecords } from '@/sync/areas/trackers';
import { toLocalDate } from '@/utils/dates';
import { createId } from '@/utils/ids';

/** The only way in which her weight changes after Onboarding: the server copies the latest to her profile. */
export function logWeight({ records }: Member, weightKg: number, at: Date): Promise<void> {
  return records.save(weightRecords, {
    id: createId(),
    at: at.toISOString(),
    date: toLocalDate(at),
    weightKg,
  });
}
