import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const network = createNetwork('https://daymark.example.com/api');
const [[configuration]] = NetInfo.configure.mock.calls;

test("reachability is checked against the API's health route", () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://daymark.example.com/api/health',
    useNativeReachability: false,
  });
});

test.each([
  ['the API', true, 'application/json', true],
  ['a Wi-Fi sign-in page', true, 'text/html', false],
  ['an API without its database', false, 'application/json', false],
])('a response from %s decides reachability', async (_name, ok, contentType, expected) => {
  const response = { ok, headers: new Map([['content-type', contentType]]) };
  expect(await configuration.reachabilityTest(response)).toBe(expected);
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s is online %s', (isConnected, isInternetReachable, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((report) =>
    report({ isConnected, isInternetReachable }),
  );
  network.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
