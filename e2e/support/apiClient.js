/**
 * Returns `get`, `post`, `put`, `patch` and `delete` functions for paths under `baseUrl`. Each
 * resolves to the JSON response and rejects on an error status.
 */
function createApiClient(baseUrl, accessToken) {
  async function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (path, query) => send('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
  };
}

module.exports = { createApiClient };
