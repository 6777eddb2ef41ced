import type { ErrorCode } from './generated';

/**
 * `offline`: no response arrived. `server_error`: the response was a 5xx or not the API's JSON.
 * `session_changed`: the user signed out while the request was in flight.
 */
export type ApiErrorCode =
  ErrorCode | 'offline' | 'server_error' | 'session_changed';

export interface ApiError {
  code: ApiErrorCode;
  /** Names of the request fields that failed validation. */
  fields: string[];
}

const RETRYABLE_CODES: ApiErrorCode[] = [
  'offline',
  'server_error',
  'session_changed',
  'rate_limited',
  'unauthorized',
];

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'fields' in error
  );
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return isApiError(error) ? error.code : 'server_error';
}

/** Returns true when the same request may succeed later, so its data must be kept. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}
