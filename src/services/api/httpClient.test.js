import axios from 'axios';

import { createHttpClient } from './httpClient.js';
import { throwNetworkError } from '../../../test/adapters/network.js';
import { respondWithHtml } from '../../../test/faults.js';

const API_ERROR = { code: 'invalid_input', message: 'Check the title.', fields: { title: 'Long' } };

function sendRequest(respond, requestConfig) {
  const httpAdapter = async (config) => ({ headers: {}, ...respond(config), config });
  return createHttpClient({ apiBaseUrl: '/api', httpAdapter })({ url: '/x', ...requestConfig });
}

test("a refusal carries the API's code, message and fields, and is final", async () => {
  await expect(sendRequest(() => ({ status: 422, data: API_ERROR }))).rejects.toMatchObject({
    ...API_ERROR,
    isRetryable: false,
  });
});

test("a refused download carries the API's error", async () => {
  const data = new Blob([JSON.stringify(API_ERROR)]);

  await expect(
    sendRequest(() => ({ status: 422, data }), { responseType: 'blob' }),
  ).rejects.toMatchObject(API_ERROR);
});

test.each([undefined, 'blob'])(
  'an HTML 200 is an error for responseType %s',
  async (responseType) => {
    await expect(sendRequest(respondWithHtml, { responseType })).rejects.toMatchObject({
      code: 'unexpected_response',
      isRetryable: true,
    });
  },
);

test('a request without a response is retryable', async () => {
  await expect(sendRequest(throwNetworkError)).rejects.toMatchObject({
    code: 'network_error',
    isRetryable: true,
  });
});

test('an array parameter repeats its key', async () => {
  const echoUrl = (config) => ({ status: 200, data: { url: axios.getUri(config) } });

  expect(await sendRequest(echoUrl, { params: { status: ['late', 'missed'] } })).toEqual({
    url: '/api/x?status=late&status=missed',
  });
});
