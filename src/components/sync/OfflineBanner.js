import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../config/routes.js';
import { useIsOnline } from '../../context/SyncContext.js';
import { useDeferredOperationCounts } from '../../hooks/operations.js';
import { formatCount } from '../../utils/format.js';
import { Banner, useDebouncedValue } from '../ui/index.js';

// A change normally sends well within this time, and a banner for it would only flash.
const SLOW_SEND_DELAY_MS = 8000;

/**
 * Reports rejected changes, a lost connection or a stalled queue; otherwise renders nothing.
 * `requiresConnection` marks a form whose changes are not queued.
 */
export function OfflineBanner({ requiresConnection = false, style }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useDeferredOperationCounts();
  const isSendingSlowly = useDebouncedValue(isOnline && pendingCount > 0, SLOW_SEND_DELAY_MS);
  const openSync = () => navigation.navigate(ROUTES.Sync);
  const pendingChanges = formatCount(pendingCount, 'change');

  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        title={`${formatCount(failedCount, 'change')} couldn’t be sent.`}
        actionLabel="Review"
        onAction={openSync}
        style={style}
      />
    );
  }
  if (!isOnline) {
    const idleMessage = requiresConnection
      ? 'Changes here need a connection.'
      : 'Showing what’s saved on this device.';
    const message =
      pendingCount > 0 ? `${pendingChanges} will send when you reconnect.` : idleMessage;
    return (
      <Banner tone="warning" icon="wifi-off" title="Offline." message={message} style={style} />
    );
  }
  if (isSendingSlowly && pendingCount > 0) {
    return (
      <Banner
        icon="upload-cloud"
        message={`Still sending ${pendingChanges}.`}
        actionLabel="Details"
        onAction={openSync}
        style={style}
      />
    );
  }
  return null;
}
