import { createSessionStorage } from './sessionStorage.js';
import { createSerialRunner, ignoreError, shareConcurrentCalls } from '../../utils/async.js';
import { createStore } from '../../utils/store.js';
import { createSignedOutError } from '../api/ApiError.js';
import { createHttpClient } from '../api/httpClient.js';
import { clearPersistedQueries } from '../cache/queryPersister.js';
import { createOperationStorage } from '../sync/operationStorage.js';

/**
 * @typedef {object} SessionState
 * @property {'restoring' | 'signedOut' | 'signedIn'} status
 * @property {import('../api/schema').components['schemas']['User'] | null} user
 * @property {SessionEnd | null} sessionEnd Set when the server, not the user, ended the session.
 *
 * @typedef {object} SessionEnd
 * @property {'expired' | 'deactivated' | 'deleted'} reason
 * @property {{id: string, email: string}} user
 * @property {number} unsentCount
 */

const SIGNED_OUT = { status: 'signedOut', user: null, sessionEnd: null };
const SESSION_CHANGED = { type: 'sessionChanged' };
const END_REASONS_BY_CODE = {
  account_deactivated: 'deactivated',
  account_not_authorized: 'deactivated',
  account_deleted: 'deleted',
};

/** Returns the sign-in state of this device. The access token is held only in memory. */
export function createSession(adapters) {
  const sendRequest = createHttpClient(adapters);
  const sessionStorage = createSessionStorage(adapters);
  const store = createStore({ ...SIGNED_OUT, status: 'restoring' });
  // Sign-in, refresh and revocation all use the one stored credential, so they never interleave.
  const runSerially = createSerialRunner();
  let accessToken = null;
  let isSigningOut = false;

  const getUser = () => store.getState().user;
  const post = (url, data) => sendRequest({ method: 'post', url, data });

  async function setUser(user) {
    if (!isSigningOut && JSON.stringify(user) !== JSON.stringify(getUser())) {
      store.setState({ status: 'signedIn', user, sessionEnd: null });
      // Without the stored copy, the only loss is that the next start asks for a sign-in.
      await sessionStorage.saveUser(user).catch(ignoreError);
    }
  }

  async function revokePendingSession() {
    if (!(await sessionStorage.isRevocationPending())) {
      return;
    }
    try {
      await post('/auth/logout', await sessionStorage.readCredential());
    } catch (error) {
      // A 401 means that the session is already gone.
      if (error.isRetryable && error.status !== 401) {
        throw error;
      }
    }
    await sessionStorage.clear();
  }

  async function endSession(user, reason) {
    const unsentKeys = await createOperationStorage(adapters.storage, user.id).listKeys();
    accessToken = null;
    store.setState({ ...SIGNED_OUT, sessionEnd: { reason, user, unsentCount: unsentKeys.length } });
    await sessionStorage.clear();
    if (reason !== 'expired') {
      await clearPersistedQueries(adapters.storage, user.id);
    }
  }

  async function refreshAccessToken() {
    const user = getUser();
    if (!user) {
      return;
    }
    if (await sessionStorage.isRevocationPending()) {
      // Another browser tab signed out.
      accessToken = null;
      store.setState(SIGNED_OUT);
      return revokePendingSession();
    }
    try {
      const response = await post('/auth/refresh', await sessionStorage.readCredential());
      if (getUser()?.id === user.id) {
        accessToken = response.accessToken;
        // The user differs when another browser tab signed in to another account.
        await setUser(response.user);
      }
    } catch (error) {
      if ((error.status === 401 || error.status === 403) && getUser()?.id === user.id) {
        await endSession(user, END_REASONS_BY_CODE[error.code] ?? 'expired');
      }
      throw error;
    }
  }

  const refreshOnce = shareConcurrentCalls(() => runSerially(refreshAccessToken));

  function checkSignedIn(userId) {
    if (getUser()?.id !== userId) {
      throw createSignedOutError();
    }
  }

  async function signIn(credentials, path = '/auth/login') {
    await revokePendingSession();
    const { model, ...device } = await adapters.device.getDetails();
    const response = await post(path, { ...credentials, device: { ...device, name: model } });
    await sessionStorage.saveRefreshToken(response.refreshToken);
    // Otherwise a reload just after the first screen appears would ask for a sign-in again.
    await sessionStorage.saveUser(response.user).catch(ignoreError);
    accessToken = response.accessToken;
    await setUser(response.user);
    adapters.locks.broadcast(SESSION_CHANGED);
  }

  async function restore() {
    const user = await sessionStorage.readUser().catch(() => null);
    if (store.getState().status === 'restoring' || user?.id !== getUser()?.id) {
      accessToken = null;
      store.setState(user ? { status: 'signedIn', user, sessionEnd: null } : SIGNED_OUT);
    }
  }

  const retryRevocation = () => runSerially(revokePendingSession).catch(ignoreError);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    sendRequest,
    retryRevocation,

    /**
     * Resumes the stored session without a request, so that the app opens offline, and follows
     * sign-ins and sign-outs in other browser tabs. Returns a function that stops following.
     */
    start() {
      restore();
      return adapters.locks.subscribe(({ type }) => type === SESSION_CHANGED.type && restore());
    },

    /** `path` may name another route that responds like `/auth/login`. */
    signIn: (credentials, path) => runSerially(() => signIn(credentials, path)),

    /** Signs out at once, offline too. Unsent work and drafts remain stored for the user. */
    async signOut() {
      const user = getUser();
      // A refresh that is in flight must not store the user again.
      isSigningOut = true;
      try {
        await sessionStorage.markSignedOut();
      } finally {
        isSigningOut = false;
      }
      accessToken = null;
      store.setState(SIGNED_OUT);
      adapters.locks.broadcast(SESSION_CHANGED);
      retryRevocation();
      if (user) {
        await clearPersistedQueries(adapters.storage, user.id);
      }
    },

    /** Applies a newer copy of the signed-in user, for example after a change of role. */
    async updateUser(user) {
      if (getUser()?.id === user.id) {
        await setUser(user);
      }
    },

    /** Resolves to a token of `userId`, refreshing when there is none or it is `rejectedToken`. */
    async getAccessToken(userId, rejectedToken) {
      checkSignedIn(userId);
      if (accessToken === null || accessToken === rejectedToken) {
        await refreshOnce();
        checkSignedIn(userId);
      }
      return accessToken;
    },
  };
}
