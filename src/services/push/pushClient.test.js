import { QueryObserver } from '@tanstack/react-query';

import { createEnvironment } from '../../../test/environment.js';
import { startServices } from '../../../test/startServices.js';

let adapters;
let server;
let services;
let fetchVisits;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ adapters, server } = await createEnvironment());
  services = await startServices(adapters);
  await jest.advanceTimersByTimeAsync(0);
  fetchVisits = jest.fn(async () => []);
  const options = { queryKey: ['visits', 'mine'], queryFn: fetchVisits, initialData: [] };
  new QueryObserver(services.queryClient, options).subscribe(() => {});
});

test('a burst of changes causes one refetch', async () => {
  for (let index = 0; index < 50; index += 1) {
    server.pushEvent('changed', { resource: 'visits' });
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetchVisits).toHaveBeenCalledTimes(1);
});

test('a change to another resource causes none', async () => {
  server.pushEvent('changed', { resource: 'tasks' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetchVisits).not.toHaveBeenCalled();
});

test('after the server disconnects it, the client reconnects with a new token and refetches', async () => {
  server.expireAccessTokens();
  server.disconnectSockets();
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.countSockets()).toBe(1);
  expect(fetchVisits).toHaveBeenCalledTimes(1);
});

test('a disconnection because the session was revoked signs the user out', async () => {
  server.revokeSessions();
  server.disconnectSockets();
  await jest.advanceTimersByTimeAsync(1000);

  expect(services.session.getState().status).toBe('signedOut');
});

test('the socket is closed while the device is offline', async () => {
  adapters.network.setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.countSockets()).toBe(0);
});

test('a subscriber receives its event until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = services.push.subscribe('positions', listener);

  server.pushEvent('positions', 'first');
  unsubscribe();
  server.pushEvent('positions', 'second');

  expect(listener.mock.calls).toEqual([['first']]);
});

describe('a change that is made before the first connection', () => {
  let openConnection;
  let serverVisits;
  let observer;

  /** Starts the services again, with a socket that waits for `openConnection`, and fetches. */
  async function fetchBeforeConnection(responseDelayMs) {
    services.stop();
    const connectionPromise = new Promise((resolve) => (openConnection = resolve));
    const openSocket = (...args) => connectionPromise.then(() => adapters.openSocket(...args));
    const { queryClient } = await startServices({ ...adapters, openSocket });
    serverVisits = ['original'];
    observer = new QueryObserver(queryClient, {
      queryKey: ['visits', 'table'],
      queryFn: () => new Promise((resolve) => setTimeout(resolve, responseDelayMs, serverVisits)),
    });
    observer.subscribe(() => {});
    await jest.advanceTimersByTimeAsync(100);
  }

  test.each([
    ['has completed', 0],
    ['is in flight', 1000],
  ])('is fetched when the first request %s', async (_state, responseDelayMs) => {
    await fetchBeforeConnection(responseDelayMs);

    serverVisits = ['changed'];
    server.pushEvent('changed', { resource: 'visits' });
    openConnection();
    await jest.advanceTimersByTimeAsync(5000);

    expect(observer.getCurrentResult().data).toEqual(['changed']);
  });
});
