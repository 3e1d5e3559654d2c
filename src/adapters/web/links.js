import { createDialerUrl } from '../shared/dialer.js';

/** Browsers cannot tell whether `geo:` has a handler; these HTTPS links open the app or a page. */
function createDirectionsUrl({ lat, lng }) {
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** @type {import('../contract.js').Links} */
export const links = {
  async openDirections(destination) {
    window.open(createDirectionsUrl(destination), '_blank', 'noopener,noreferrer');
  },

  async openDialer(phoneNumber) {
    window.location.assign(createDialerUrl(phoneNumber));
  },
};
