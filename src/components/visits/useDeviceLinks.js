import { useAdapters } from '../../context/AdaptersContext.js';
import { showToast } from '../ui/index.js';

/** Hands a site to the navigation app or the dialer, and says so when the device has none. */
export function useDeviceLinks() {
  const { links } = useAdapters();
  const reportFailure = (message) => () => showToast({ message, tone: 'danger' });

  return {
    openDirections: (site) =>
      links.openDirections(site).catch(reportFailure('No navigation app could be opened.')),
    openDialer: (phoneNumber) =>
      links.openDialer(phoneNumber).catch(reportFailure(`This device can’t call ${phoneNumber}.`)),
  };
}
