const RETRYABLE_STATUSES = [401, 408, 429];

/** The only error type that API calls reject with. `message` is safe to show to the user. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {number | null} [details.status] HTTP status; null when the API did not respond.
   * @param {string} details.code
   * @param {string} details.message
   * @param {Record<string, string>} [details.fields] Messages by dotted field path.
   */
  constructor({ status = null, code, message, fields }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
  }

  /** Whether the same request may succeed later. */
  get isRetryable() {
    return this.status === null || this.status >= 500 || RETRYABLE_STATUSES.includes(this.status);
  }
}

/** For a response that did not come from the API, such as a captive portal's or a proxy's page. */
export function createUnexpectedResponseError() {
  return new ApiError({
    code: 'unexpected_response',
    message: 'Daymark isn’t answering. If this Wi-Fi needs a sign-in, do that first.',
  });
}

export function createNetworkError() {
  return new ApiError({
    code: 'network_error',
    message: 'Can’t reach Daymark. Check your connection and try again.',
  });
}

export function createSignedOutError() {
  return new ApiError({ status: 401, code: 'signed_out', message: 'Sign in again to continue.' });
}
