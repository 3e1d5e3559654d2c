import { createDialerUrl } from '../common/dialer.js';
import { createAppleMapsUrl, createGoogleMapsUrl } from '../common/directionsUrls.js';

/** Browsers cannot tell whether `geo:` has a handler; these HTTPS links open the app or a page. */
function createDirectionsUrl(destination) {
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? createAppleMapsUrl(destination)
    : createGoogleMapsUrl(destination);
}

/** @type {import('../contract.js').Links} */
export const links = {
  async openDirections(destination) {
    window.open(createDirectionsUrl(destination), '_blank', 'noopener,noreferrer');
  },

  async openDialer(phoneNumber) {
    window.location.assign(createDialerUrl(phoneNumber));
  },

  openPhoneApp: /Android|iPhone|iPad/.test(navigator.userAgent)
    ? (path) => window.location.assign(`daymark://${path}`)
    : null,
};
