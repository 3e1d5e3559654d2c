import { Linking, Platform } from 'react-native';

import { getPermission, requestPermission } from './locationPermission.js';

function openSettings(reason) {
  // iOS has no public link to the Location Services switch.
  return Platform.OS === 'android' && reason === 'servicesOff'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** @returns {import('../contract.js').Location} */
export function createLocation(locationWatch) {
  return { getPermission, requestPermission, openSettings, watch: locationWatch.watch };
}
