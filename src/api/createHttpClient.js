import axios from 'axios';
import {ApiError} from './ApiError';

// Above the server's 20 s limit for reading a posting.
const REQUEST_TIMEOUT_MS = 30000;

function toApiError({response, code, message}) {
  if (!response) {
    return new ApiError({code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error', message});
  }
  return new ApiError({
    code: response.data?.code ?? 'unknown',
    message: response.data?.message ?? message,
    status: response.status,
  });
}

/** Return an axios instance whose calls resolve to the response body or reject with ApiError. */
export function createHttpClient({baseUrl, adapter, getToken, onUnauthorized}) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  const getAuthorization = () => (getToken() ? `Bearer ${getToken()}` : undefined);

  http.interceptors.request.use(config => {
    config.headers.set('Authorization', getAuthorization());
    return config;
  });

  http.interceptors.response.use(
    response => response.data,
    error => {
      const sentAuthorization = error.config?.headers.get('Authorization');
      // A late 401 for an earlier token must not end the current session.
      const isCurrentToken = sentAuthorization && sentAuthorization === getAuthorization();
      if (error.response?.status === 401 && isCurrentToken) {
        onUnauthorized();
      }
      throw toApiError(error);
    },
  );

  return http;
}
