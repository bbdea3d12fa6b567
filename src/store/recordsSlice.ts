import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/api/apiError';

/** The fields that every synced record has. A tombstone has no others. */
export interface SyncRecord {
  id: string;
  updatedAt: string;
  isDeleted?: boolean;
}

export interface StoredRecord {
  record: SyncRecord;
  status: 'synced' | 'pending' | 'rejected';
  rejection?: ApiError;
}

/** The records that share one storage key, by id. */
export type Partition = Record<string, StoredRecord>;

interface RecordsState {
  /** Loaded partitions, by type name and partition name. */
  partitions: Record<string, Record<string, Partition>>;
  isTypeLoaded: Record<string, boolean>;
  /** The pending and rejected records of each partition that has any, by type name and partition name. */
  unsynced: Record<string, Record<string, StoredRecord[]>>;
}

const initialState: RecordsState = { partitions: {}, isTypeLoaded: {}, unsynced: {} };

export function listUnsynced(partition: Partition): StoredRecord[] {
  return Object.values(partition).filter(({ status }) => status !== 'synced');
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    partitionsChanged(state, action: PayloadAction<{ typeName: string; partitions: [string, Partition][] }>) {
      const { typeName, partitions } = action.payload;
      const loadedPartitions = (state.partitions[typeName] ??= {});
      const unsyncedPartitions = (state.unsynced[typeName] ??= {});
      for (const [name, partition] of partitions) {
        loadedPartitions[name] = partition;
        const unsyncedRecords = listUnsynced(partition);
        if (unsyncedRecords.length > 0) unsyncedPartitions[name] = unsyncedRecords;
        else delete unsyncedPartitions[name];
      }
    },
    typeLoaded(state, action: PayloadAction<string>) {
      state.isTypeLoaded[action.payload] = true;
    },
  },
});

export const { partitionsChanged, typeLoaded } = recordsSlice.actions;
