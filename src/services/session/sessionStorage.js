import { ignoreError } from '../../utils/async.js';

const SESSION_KEY = 'session';

/** Stores the signed-in user, or the flag that a session still has to be revoked. */
export function createSessionStorage({ storage, credentials }) {
  async function readSession() {
    return JSON.parse(await storage.getItem(SESSION_KEY)) ?? {};
  }

  return {
    readUser: async () => (await readSession()).user ?? null,
    saveUser: (user) => storage.setItem(SESSION_KEY, JSON.stringify({ user })),
    isRevocationPending: async () => (await readSession()).isRevocationPending === true,

    async markSignedOut() {
      // The user is removed first so that a full device can still sign out.
      await storage.removeMany([SESSION_KEY]);
      await storage
        .setItem(SESSION_KEY, JSON.stringify({ isRevocationPending: true }))
        .catch(ignoreError);
    },

    /** Resolves to the body of a refresh or logout request: empty on the web, which has a cookie. */
    async readCredential() {
      const refreshToken = await credentials.getRefreshToken();
      return refreshToken ? { refreshToken } : {};
    },

    async saveRefreshToken(refreshToken) {
      if (refreshToken) {
        await credentials.setRefreshToken(refreshToken);
      }
    },

    async clear() {
      await credentials.clearRefreshToken();
      await storage.removeMany([SESSION_KEY]);
    },
  };
}
