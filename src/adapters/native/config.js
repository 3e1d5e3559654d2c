import Config from 'react-native-config';

/** Returns the API address that the native build embedded from mobile.env. */
export function getConfiguredApiBaseUrl() {
  const serverUrl = Config.DAYMARK_URL ?? '';
  if (!/^https:\/\/[^/\s]+\/?$/.test(serverUrl)) {
    throw new Error(`DAYMARK_URL in mobile.env must be an HTTPS origin, but is "${serverUrl}"`);
  }
  return `${serverUrl.replace(/\/$/, '')}/api`;
}
