import { useAppSelector } from '@/store/hooks';
import { selectUnsyncedCount } from '@/sync/recordSelectors';

/** Counts the changes that exist only on this phone, whether queued or refused. */
export function useUnsyncedCount(): number {
  return useAppSelector(
    (state) => selectUnsyncedCount(state, 'pending') + selectUnsyncedCount(state, 'rejected'),
  );
}
