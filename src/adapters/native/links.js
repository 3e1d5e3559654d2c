import { Linking, Platform } from 'react-native';

import { createDialerUrl } from '../common/dialer.js';
import { createAppleMapsUrl, createGoogleMapsUrl } from '../common/directionsUrls.js';

// The label of a `geo:` URL ends at the first parenthesis, which encodeURIComponent leaves as is.
function encodeLabel(name) {
  return encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns the maps URL scheme's link, and the web page for a phone without a maps app. */
function createDirectionsUrls(destination) {
  const { lat, lng, name } = destination;
  return Platform.OS === 'ios'
    ? [`maps://?daddr=${lat},${lng}&dirflg=d`, createAppleMapsUrl(destination)]
    : [`geo:0,0?q=${lat},${lng}(${encodeLabel(name)})`, createGoogleMapsUrl(destination)];
}

/** @type {import('../contract.js').Links} */
export const links = {
  async openDirections(destination) {
    const [appUrl, webUrl] = createDirectionsUrls(destination);
    await Linking.openURL(appUrl).catch(() => Linking.openURL(webUrl));
  },

  async openDialer(phoneNumber) {
    await Linking.openURL(createDialerUrl(phoneNumber));
  },

  openPhoneApp: null,
};
