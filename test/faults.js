import { throwNetworkError } from './adapters/network.js';

// Each fault is an interceptor for the network adapter: `(config, send) => response`.

export const dropRequest = () => throwNetworkError();

export async function dropResponse(config, send) {
  await send();
  throwNetworkError();
}

export const respondWithHtml = () => ({
  status: 200,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Sign in to the Wi-Fi</body></html>',
});

export const respondWithStatus = (status) => () => ({
  status,
  data: { code: `status_${status}`, message: `Refused with ${status}.`, fields: {} },
});

/**
 * Applies `faults` in turn to the requests whose URL ends with `path`; a null lets one through,
 * as does the end of the list. Returns the list of the faults that have not happened yet.
 */
export function injectFaults(adapters, path, faults) {
  const remainingFaults = [...faults];
  adapters.network.intercept((config, send) => {
    const fault = config.method !== 'get' && config.url.endsWith(path) && remainingFaults.shift();
    return fault ? fault(config, send) : send();
  });
  return remainingFaults;
}
