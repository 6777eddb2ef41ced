import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import type { AppServices, Credentials } from '../types';
import { isApiError, type ApiError } from './errors';

const DEFAULT_TIMEOUT_MS = 12_000;
const LONG_TIMEOUT_MS = 90_000;
const LONG_RUNNING_ENDPOINTS = ['uploadMedia', 'exportAccount', 'getCatalog'];

interface StateWithSession {
  session: { credentials: Credentials | null };
}

function convertToApiError({ status, data }: FetchBaseQueryError): ApiError {
  if (status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR') {
    return { code: 'offline', fields: [] };
  }
  if (typeof status === 'number' && status < 500 && isApiError(data)) {
    return { code: data.code, fields: data.fields };
  }
  return { code: 'server_error', fields: [] };
}

const sendRequest: BaseQueryFn<FetchArgs, unknown, ApiError> = async (
  request,
  api,
  options,
) => {
  const { network } = api.extra as AppServices;
  const getToken = () =>
    (api.getState() as StateWithSession).session.credentials?.token;
  const token = getToken();
  const query = fetchBaseQuery({
    baseUrl: network.apiUrl,
    fetchFn: network.fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: LONG_RUNNING_ENDPOINTS.includes(api.endpoint)
      ? LONG_TIMEOUT_MS
      : DEFAULT_TIMEOUT_MS,
  });

  const result = await query(request, api, options);

  // A response to an earlier session must not reach the next user's store.
  if (getToken() !== token) {
    return { error: { code: 'session_changed', fields: [] } };
  }
  return result.error
    ? { error: convertToApiError(result.error) }
    : { data: result.data };
};

/** `generated.ts` injects the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
});
