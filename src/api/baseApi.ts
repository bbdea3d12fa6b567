import { createAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, type CombinedState, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { type ApiError, toApiError } from './apiError';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

export interface ThunkExtra {
  http: AxiosInstance;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async ({ body, ...request }, { extra }) => {
  try {
    const response = await (extra as ThunkExtra).http.request({ ...request, data: body });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

type ApiState = CombinedState<Record<never, never>, never, 'api'>;
export type CachedQueries = ApiState['queries'];

export const queriesRestored = createAction<CachedQueries>('queryCache/restored');

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  // Cached responses stay for offline use, and are refreshed behind the screen that shows them.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action): ApiState | undefined =>
    queriesRestored.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as ApiState)
      : undefined,
});
