import { Platform } from 'react-native';
import { getModel, getSystemVersion, getVersion } from 'react-native-device-info';
import { uses24HourClock } from 'react-native-localize';

/** @type {import('../contract.js').Device} */
export const device = {
  getDetails: async () => ({
    platform: Platform.OS,
    model: getModel(),
    osVersion: getSystemVersion(),
    appVersion: getVersion(),
  }),
  // Intl knows only the locale's default, not the phone's own 12- or 24-hour switch.
  uses24HourClock,
};
