import { isPermanentError, toApiError } from '@/api/apiError';
import { api } from '@/api/generated';
import type { Member } from '@/session/Member';
import type { SyncRecord } from '@/store/recordsSlice';

import { selectUnsyncedRecords } from './recordSelectors';
import type { AnyRecordType } from './RecordType';

const MAX_BATCH_COUNT = 500;
// A UTF-16 code unit takes at most 3 bytes, so this stays under the server's 5 MB body limit.
const MAX_BATCH_LENGTH = 1_000_000;
const PUSH_TIMEOUT_MS = 60_000;

async function readBatch({ records, store }: Member, type: AnyRecordType): Promise<SyncRecord[]> {
  const pendingRecords = selectUnsyncedRecords(store.getState(), type.name).filter(
    ({ status }) => status === 'pending',
  );
  const batch: SyncRecord[] = [];
  let batchLength = 0;
  for (const stored of pendingRecords.slice(0, MAX_BATCH_COUNT)) {
    const record = await records.readForPush(type, stored.record.id);
    if (!record) continue;
    batchLength += JSON.stringify(record).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.length > 0) break;
    batch.push(record);
  }
  return batch;
}

async function pushBatch(member: Member, type: AnyRecordType, batch: SyncRecord[]): Promise<void> {
  try {
    const response = await member.http.put<{ records: SyncRecord[] }>(
      `/sync/${type.name}`,
      { records: batch },
      { timeout: PUSH_TIMEOUT_MS },
    );
    await member.records.acknowledge(type, batch, response.data.records);
    member.store.dispatch(api.util.invalidateTags(type.invalidatedTags ?? []));
  } catch (error) {
    const apiError = toApiError(error);
    const isRecordAtFault = apiError.recordIndex != null || (apiError.status === 413 && batch.length === 1);
    const invalidRecord = batch[apiError.recordIndex ?? 0];
    if (!isPermanentError(apiError) || !isRecordAtFault || !invalidRecord) throw error;
    await member.records.reject(type, invalidRecord, apiError);
  }
}

/** Sends the pending records of `type` in bounded batches, setting aside each one that the server refuses. */
export async function pushRecords(member: Member, type: AnyRecordType): Promise<void> {
  let batch = await readBatch(member, type);
  while (batch.length > 0) {
    await pushBatch(member, type, batch);
    batch = await readBatch(member, type);
  }
}
