import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

// Android ignores a request for fine location that does not also ask for coarse location.
const ANDROID_PERMISSIONS = [
  PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
  PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
];

function convertAndroidStatuses(statuses, fallback) {
  const [fine, coarse] = ANDROID_PERMISSIONS.map((permission) => statuses[permission]);
  if (fine === RESULTS.GRANTED) {
    return 'granted';
  }
  return coarse === RESULTS.GRANTED ? 'approximate' : fallback;
}

async function convertIosStatus(status, getAccuracy) {
  if (status === RESULTS.GRANTED) {
    return (await getAccuracy()) === 'full' ? 'granted' : 'approximate';
  }
  // The library's DENIED means that the user has not been asked; a refusal is BLOCKED.
  return status === RESULTS.DENIED ? 'undetermined' : 'denied';
}

/** Android reveals a permanent refusal only to a request, so here it is `undetermined`. */
export async function getPermission() {
  if (Platform.OS === 'android') {
    return convertAndroidStatuses(await checkMultiple(ANDROID_PERMISSIONS), 'undetermined');
  }
  return convertIosStatus(await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE), checkLocationAccuracy);
}

/** Also offers to upgrade an approximate permission to a precise one. */
export async function requestPermission() {
  if (Platform.OS === 'android') {
    return convertAndroidStatuses(await requestMultiple(ANDROID_PERMISSIONS), 'denied');
  }
  return convertIosStatus(await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE), () =>
    // Core Location rejects when it declines to show the prompt; the accuracy then stays reduced.
    requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY }).catch(() => 'reduced'),
  );
}

export async function hasPermission() {
  return ['granted', 'approximate'].includes(await getPermission());
}
