import type { ProfilePatch } from '@/api/generated';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import { queueProfileChange } from '@/sync/areas/profile';

/** Returns a function that queues the fields of `patch` that differ, and resolves to whether they were saved. */
export function useChangeProfile(): (patch: ProfilePatch) => Promise<boolean> {
  const member = useMember();
  const profile = useProfile();
  const save = useSave();
  return (patch) => {
    const changes = Object.entries(patch).filter(
      ([field, value]) => profile[field as keyof ProfilePatch] !== value,
    );
    return save(queueProfileChange(member, Object.fromEntries(changes)));
  };
}
