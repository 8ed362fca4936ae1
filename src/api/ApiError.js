/** A failed request. `status` is the HTTP status, or null when no response arrived. */
export class ApiError extends Error {
  constructor({code, message = code, status = null}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Return whether the same request may succeed later: no response, or a server fault. */
export function isTransientError(error) {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
