import axios from 'axios';

import { ApiError, createNetworkError, createUnexpectedResponseError } from './ApiError.js';

const DEFAULT_TIMEOUT_MS = 20_000;
const NO_CONTENT = 204;

/** For uploads and downloads, which take longer than the default on a weak connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** A failed download delivers the API's JSON error in the requested binary type. */
async function readErrorBody({ data, config }) {
  if (config.responseType !== 'blob' && config.responseType !== 'arraybuffer') {
    return data;
  }
  return new Response(data).json().catch(() => null);
}

async function readResponse(response) {
  const { status, data, config, headers } = response;
  if (status >= 400) {
    const body = await readErrorBody(response);
    const isApiError = typeof body?.code === 'string' && typeof body.message === 'string';
    throw isApiError ? new ApiError({ ...body, status }) : createUnexpectedResponseError();
  }
  if (status === NO_CONTENT) {
    return null;
  }
  const isExpected = config.responseType
    ? !String(headers['content-type']).startsWith('text/html')
    : isObject(data);
  if (!isExpected) {
    throw createUnexpectedResponseError();
  }
  return data;
}

/**
 * Returns a function that sends an axios request config and resolves to the response body.
 *
 * @param {{apiBaseUrl: string, httpAdapter?: import('axios').AxiosAdapter}} adapters
 */
export function createHttpClient({ apiBaseUrl, httpAdapter }) {
  const client = axios.create({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    // Arrays become repeated keys (status=a&status=b), the form that the server parses.
    paramsSerializer: { indexes: null },
  });

  return async function sendRequest(config) {
    let response;
    try {
      response = await client.request(config);
    } catch (error) {
      throw axios.isAxiosError(error) ? createNetworkError() : error;
    }
    return readResponse(response);
  };
}
