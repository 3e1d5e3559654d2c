import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../contract.js').Network} */
export function createNetwork(apiBaseUrl) {
  NetInfo.configure({
    // The defaults ask Google, which says nothing about a server on a private network.
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    // A Wi-Fi sign-in page also answers 200, but not with JSON.
    reachabilityTest: async (response) =>
      response.ok && (response.headers.get('content-type') ?? '').startsWith('application/json'),
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
