import { useAppSelector } from '@/store/hooks';
import { type Profile, selectProfile } from '@/sync/areas/profile';

/** For screens behind Onboarding, where the navigator has already loaded the profile. */
export function useProfile(): Profile {
  const profile = useAppSelector(selectProfile);
  if (!profile) throw new Error('useProfile requires a loaded profile');
  return profile;
}
