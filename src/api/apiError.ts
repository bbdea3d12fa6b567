import { isAxiosError } from 'axios';

import { i18next } from '@/locales';

import type { FieldError } from './generated';

/** A failed request, as plain data that the store can hold. */
export interface ApiError {
  /** Null when no response arrived. */
  status: number | null;
  /** The server's stable code, or `offline`, `timeout`, `payload_too_large` or `unknown`. */
  code: string;
  message: string;
  fields?: FieldError[] | null;
  recordIndex?: number | null;
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error &&
    !isAxiosError(error)
  );
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (!isAxiosError<Partial<ApiError>>(error))
    return { status: null, code: 'unknown', message: String(error) };
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return { status: null, code: isTimeout ? 'timeout' : 'offline', message: error.message };
  }
  const { status, data } = error.response;
  // A proxy's error page and the body-size refusal are not JSON.
  const defaultCode = status === 413 ? 'payload_too_large' : 'unknown';
  return {
    status,
    code: data?.code ?? defaultCode,
    message: data?.message ?? error.message,
    fields: data?.fields,
    recordIndex: data?.recordIndex,
  };
}

/** Returns whether the server refused the request's content, so that sending it again cannot help. */
export function isPermanentError({ status }: ApiError): boolean {
  return status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** Returns the member's wording for `error`: the entry of `messagesByCode`, or a general one. */
export function describeError(error: unknown, messagesByCode: Partial<Record<string, string>> = {}): string {
  const { code, status } = toApiError(error);
  const message = messagesByCode[code];
  if (message) return message;
  if (code === 'offline') return i18next.t('sync.errors.offline');
  if (code === 'timeout') return i18next.t('sync.errors.timeout');
  if (status === 404) return i18next.t('sync.errors.notFound');
  if (status === 413) return i18next.t('sync.errors.tooLarge');
  if (status === 422) return i18next.t('sync.errors.invalid');
  if (status === 429) return i18next.t('sync.errors.tooMany');
  return i18next.t('sync.errors.general');
}
