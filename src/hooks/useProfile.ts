import type { MemberProfile } from '@/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/sync/areas/profile';

/** For screens behind Onboarding, where the navigator has already loaded the profile. */
export function useProfile(): MemberProfile {
  const profile = useAppSelector(selectProfile);
  if (!profile) throw new Error('useProfile requires a loaded profile');
  return profile;
}
