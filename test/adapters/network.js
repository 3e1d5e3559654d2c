import { AxiosError } from 'axios';

import { createStore } from '../../src/utils/store.js';

/**
 * An in-memory `network` adapter, and the link that requests travel over. `setOnline(false)` fails
 * every request. `intercept` adds a fault: a function `(config, send) => response`.
 */
export function createMemoryNetwork() {
  const store = createStore(true);
  const interceptors = new Set();

  return {
    setOnline: store.setState,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(() => listener(store.getState()));
    },

    /** Returns a function that removes `interceptor`. */
    intercept(interceptor) {
      interceptors.add(interceptor);
      return () => interceptors.delete(interceptor);
    },

    /** Wraps `transport`, which resolves to `{status, data}`, as an axios adapter. */
    createHttpAdapter: (transport) => async (config) => {
      if (!store.getState()) {
        throwNetworkError();
      }
      const send = [...interceptors].reduce(
        (next, interceptor) => () => interceptor(config, next),
        () => transport(config),
      );
      return { headers: {}, ...(await send()), config };
    },
  };
}

export function throwNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Returns a transport that hands axios request configs to a memory server. */
export function createMemoryTransport(server) {
  return async ({ method, url, params, data, headers, responseType }) => {
    const isJson = typeof data === 'string';
    const formFields = data instanceof FormData ? Object.fromEntries(data) : undefined;
    const response = await server.handleRequest({
      method: method.toUpperCase(),
      path: url,
      query: JSON.parse(JSON.stringify(params ?? {})),
      body: isJson ? JSON.parse(data) : formFields,
      isJson,
      token: headers.Authorization?.replace('Bearer ', ''),
    });
    // As over HTTP, a download receives even a JSON error as a Blob.
    const shouldWrap = responseType === 'blob' && !(response.data instanceof Blob);
    return shouldWrap ? { ...response, data: new Blob([JSON.stringify(response.data)]) } : response;
  };
}
