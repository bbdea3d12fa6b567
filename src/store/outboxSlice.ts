import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/api/apiError';

export interface Job<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  /** Set when the server refused the job. It is then kept, and not sent until she retries it. */
  rejection?: ApiError;
}

interface OutboxState {
  jobs: Job[];
  isOnline: boolean;
  hasLastSyncFailed: boolean;
}

const initialState: OutboxState = { jobs: [], isOnline: true, hasLastSyncFailed: false };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    jobsChanged(state, action: PayloadAction<Job[]>) {
      state.jobs = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    syncFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasLastSyncFailed = action.payload.hasFailed;
    },
  },
});

export const { jobsChanged, connectivityChanged, syncFinished } = outboxSlice.actions;
