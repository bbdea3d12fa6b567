import { api, type SyncState } from '@/api/generated';
import type { Member } from '@/session/Member';
import type { SyncRecord } from '@/store/recordsSlice';
import type { StoredValue } from '@/store/StoredValues';

import type { AnyRecordType } from './RecordType';

interface SyncPosition {
  /** Changes when the server's database is restored from a backup. */
  epoch: string | null;
  cursors: Partial<Record<string, string>>;
}

interface RecordPage {
  items: SyncRecord[];
  nextCursor: string;
  hasMore: boolean;
}

const syncPosition: StoredValue<SyncPosition> = {
  name: 'syncPosition',
  defaultValue: { epoch: null, cursors: {} },
};

/** With `cursor` undefined, the next pull of `type` starts from its first record. */
export function saveCursor(member: Member, type: AnyRecordType, cursor: string | undefined): Promise<void> {
  return member.values.update(syncPosition, ({ epoch, cursors }) => ({
    epoch,
    cursors: { ...cursors, [type.name]: cursor },
  }));
}

async function pullType(member: Member, type: AnyRecordType): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = member.values.get(syncPosition).cursors[type.name];
    const { data: page } = await member.http.get<RecordPage>(`/sync/${type.name}`, { params: { cursor } });
    await member.records.mergeRemote(type, page.items);
    await saveCursor(member, type, page.nextCursor);
    if (page.items.length > 0) member.store.dispatch(api.util.invalidateTags(type.invalidatedTags ?? []));
    hasMore = page.hasMore;
  }
}

/** Pulls the types that changed on the server. After a server restore, it first queues every record again. */
export async function pullRecords(member: Member, types: AnyRecordType[]): Promise<void> {
  const { data: serverPosition } = await member.http.get<SyncState>('/sync');
  const { epoch } = member.values.get(syncPosition);
  if (epoch !== serverPosition.epoch) {
    if (epoch !== null) for (const type of types) await member.records.markAllPending(type);
    await member.values.set(syncPosition, { epoch: serverPosition.epoch, cursors: {} });
  }
  for (const type of types) {
    const serverCursor = serverPosition.cursors[type.name];
    const hasChanges =
      serverCursor !== undefined && serverCursor !== member.values.get(syncPosition).cursors[type.name];
    if (hasChanges) await pullType(member, type);
  }
}
