import { useToast } from '@/components/ToastProvider';
import { useMember } from '@/session/hooks';
import type { SyncRecord } from '@/store/recordsSlice';
import type { RecordType } from '@/sync/RecordType';

import { useSave } from './useSave';

/** Returns a function that removes a record, and shows `message` with Undo. */
export function useUndoableRemove<Content extends SyncRecord>(
  type: RecordType<Content>,
): (record: Content, message: string) => Promise<void> {
  const { records } = useMember();
  const { showToast } = useToast();
  const save = useSave();

  return async (record, message) => {
    if (!(await save(records.remove(type, record.id)))) return;
    showToast({ message, onUndo: () => void save(records.save<Content>(type, record)) });
  };
}
