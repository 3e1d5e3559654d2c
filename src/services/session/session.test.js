import { createEnvironment } from '../../../test/environment.js';
import { buildLogPayload } from '../../../test/factories/operations.js';
import { buildUser } from '../../../test/factories/users.js';
import { injectFaults, respondWithHtml, respondWithStatus } from '../../../test/faults.js';
import { MEMORY_SERVER_PASSWORD } from '../../../test/memoryServer.js';
import { startServices, startSession } from '../../../test/startServices.js';
import { createApi } from '../api/api.js';

const user = buildUser();
const colleague = buildUser({ name: 'Jonas Berg' });
let adapters;
let server;
let session;
let api;

const signInAs = ({ email }) => session.signIn({ email, password: MEMORY_SERVER_PASSWORD });
const listStoredKeys = () => [...adapters.storage.values.keys()].join();

/** Leaves one unsent log and one cached query on the device. */
async function workOffline() {
  adapters.network.setOnline(false);
  const services = await startServices(adapters, session);
  services.queryClient.setQueryData(['tasks', 'mine'], []);
  await services.queue.enqueue('createOfficeLog', buildLogPayload());
  await jest.advanceTimersByTimeAsync(1000);
  services.stop();
  adapters.network.setOnline(true);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ adapters, server } = await createEnvironment({ user, records: { users: [colleague] } }));
  session = await startSession(adapters);
  api = createApi(session, user.id);
});

test('a stored session resumes without a request', () => {
  expect(session.getState()).toMatchObject({ status: 'signedIn', user });
  expect(server.requests).toEqual([]);
});

test('a sign-in is stored before it is published', async () => {
  await session.signOut();
  let storedTextAtPublication;
  session.subscribe(() => {
    storedTextAtPublication = adapters.storage.values.get('session');
  });

  await signInAs(colleague);

  expect(storedTextAtPublication).toContain(colleague.id);
});

test('concurrent requests with an expired token share one refresh', async () => {
  await api.get('/users/me');
  server.expireAccessTokens();

  await Promise.all([api.get('/users/me'), api.get('/organization'), api.get('/users/me')]);

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(2);
});

test.each([
  ['a 500', respondWithStatus(500)],
  ['an HTML page', respondWithHtml],
  ['the 401 of a proxy', () => ({ status: 401, data: 'Unauthorized' })],
])('a refresh that gets %s keeps the user signed in', async (_, fault) => {
  injectFaults(adapters, '/auth/refresh', [fault]);

  await expect(api.get('/users/me')).rejects.toMatchObject({ isRetryable: true });
  expect(session.getState().status).toBe('signedIn');
});

test('an expired session keeps unsent work and the read cache', async () => {
  await workOffline();
  server.revokeSessions();

  await expect(api.get('/users/me')).rejects.toMatchObject({ status: 401 });

  expect(session.getState().sessionEnd).toMatchObject({ reason: 'expired', unsentCount: 1 });
  expect(listStoredKeys()).toMatch(/queries/);
});

test('deactivation keeps unsent work and clears the read cache', async () => {
  await workOffline();
  server.db.users.update(user.id, { active: false });

  await expect(api.get('/users/me')).rejects.toMatchObject({ status: 401 });

  expect(session.getState().sessionEnd).toMatchObject({ reason: 'deactivated', unsentCount: 1 });
  expect(listStoredKeys()).not.toMatch(/queries/);
});

test('deletion of the account clears the read cache', async () => {
  await workOffline();
  server.db.users.update(user.id, { active: false, state: 'deleted' });

  await expect(api.get('/users/me')).rejects.toMatchObject({ status: 401 });

  expect(listStoredKeys()).not.toMatch(/queries/);
});

test('signing out clears the read cache and the token, and revokes the session', async () => {
  await workOffline();

  await session.signOut();
  await session.retryRevocation();

  expect(listStoredKeys()).not.toMatch(/queries/);
  expect(await adapters.credentials.getRefreshToken()).toBeNull();
  expect(server.db.sessions.list()).toEqual([]);
});

test('a cache write that is pending at sign-out is not stored', async () => {
  const services = await startServices(adapters, session);
  services.queryClient.setQueryData(['tasks', 'mine'], []);

  await session.signOut();
  await jest.advanceTimersByTimeAsync(1000);

  expect(listStoredKeys()).not.toMatch(/queries/);
  services.stop();
});

test('an offline sign-out survives a restart and is revoked before the next sign-in', async () => {
  adapters.network.setOnline(false);
  await session.signOut();
  await session.retryRevocation();
  session = await startSession(adapters);
  expect(session.getState().status).toBe('signedOut');

  adapters.network.setOnline(true);
  await signInAs(colleague);

  expect(server.requests.map(({ path }) => path)).toEqual(['/auth/logout', '/auth/login']);
});

test('a full device can still sign out', async () => {
  adapters.storage.isFull = true;

  await session.signOut();

  expect((await startSession(adapters)).getState().status).toBe('signedOut');
});

test('the API client of a former user sends nothing', async () => {
  await session.signOut();
  await signInAs(colleague);

  await expect(api.get('/users/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(server.listRequests('GET /users/me')).toEqual([]);
});

test('queued work is hidden from the next user, and syncs when its author returns', async () => {
  await workOffline();
  await session.signOut();
  await signInAs(colleague);
  const colleagueServices = await startServices(adapters, session);
  await colleagueServices.queue.sendNow();
  expect(colleagueServices.queue.getState()).toEqual([]);
  expect(server.db.officeLogs.list()).toEqual([]);

  await session.signOut();
  await signInAs(user);
  await (await startServices(adapters, session)).queue.sendNow();

  expect(server.db.officeLogs.list()).toMatchObject([{ userId: user.id }]);
});
