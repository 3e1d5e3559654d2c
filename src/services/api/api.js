/** @typedef {ReturnType<typeof createApi>} Api */

/**
 * Returns the API client of one user. It rejects once another user is signed in, so that a late
 * request is never sent under the wrong account. With a null `userId`, requests carry no token.
 */
export function createApi(session, userId) {
  function sendWithToken(config, accessToken) {
    const headers = { ...config.headers, Authorization: `Bearer ${accessToken}` };
    return session.sendRequest({ ...config, headers });
  }

  async function sendRequest(config) {
    if (userId === null) {
      return session.sendRequest(config);
    }
    const accessToken = await session.getAccessToken(userId);
    try {
      return await sendWithToken(config, accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      return sendWithToken(config, await session.getAccessToken(userId, accessToken));
    }
  }

  return {
    get: (url, config) => sendRequest({ ...config, method: 'get', url }),
    post: (url, data, config) => sendRequest({ ...config, method: 'post', url, data }),
    put: (url, data, config) => sendRequest({ ...config, method: 'put', url, data }),
    patch: (url, data, config) => sendRequest({ ...config, method: 'patch', url, data }),
    delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
    /** Resolves to a token for other transports; pass one that was rejected to replace it. */
    getAccessToken: (rejectedToken) => session.getAccessToken(userId, rejectedToken),
  };
}
