import axios, { type AxiosInstance } from 'axios';

import type { Services } from '@/services/Services';

import { type ApiError, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

export interface Credentials {
  getToken(): string;
  /** Aborted when the session closes, which cancels its requests. */
  signal: AbortSignal;
  onUnauthorized(error: ApiError): void;
}

export function createHttpClient(services: Services, credentials?: Credentials): AxiosInstance {
  const http = axios.create({
    adapter: services.httpAdapter,
    baseURL: services.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as repeated `key=value` pairs.
    paramsSerializer: { indexes: null },
  });
  if (!credentials) return http;

  http.interceptors.request.use((config) => {
    config.headers.Authorization = `Bearer ${credentials.getToken()}`;
    config.signal ??= credentials.signal;
    return config;
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = toApiError(error);
    if (apiError.status === 401) credentials.onUnauthorized(apiError);
    throw error;
  });
  return http;
}
