import { version } from '../../../package.json';

// The first match wins: Edge's user agent also names Chrome, and Android's also names Linux.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

function matchUserAgent(patternsByName) {
  const names = Object.keys(patternsByName);
  return names.find((name) => patternsByName[name].test(navigator.userAgent)) ?? 'Unknown';
}

/** @returns {import('../contract.js').Device} */
export function createDevice() {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    getDetails: async () => ({
      platform: 'web',
      model: matchUserAgent(BROWSERS),
      osVersion: matchUserAgent(SYSTEMS),
      appVersion: version,
    }),
    uses24HourClock: () => !hour12,
  };
}
