import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components/ui/index.js';
import { ROUTES } from '../../../config/routes.js';
import { useIsOnline } from '../../../context/SyncContext.js';

const CONFLICT_TITLES = {
  cancelled: 'Your supervisor cancelled this visit.',
  reassigned: 'Your supervisor gave this visit to someone else.',
  rescheduled: 'Your supervisor rescheduled this visit.',
  not_completed: 'Your supervisor closed this visit as not completed.',
};

/** Tells the employee that an admin changed the visit during their work on it. */
export function ConflictNotice({ visit }) {
  if (!visit.conflict) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={CONFLICT_TITLES[visit.conflict.kind]}
      message="Your work is kept, and they can see it."
    />
  );
}

/** Says that work on the visit has not reached the server. */
export function UnsentWorkNotice({ visit }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (visit.syncStatus === 'failed') {
    return (
      <Banner
        tone="danger"
        title="This wasn’t sent."
        message="It’s still saved on this device."
        actionLabel="Review"
        onAction={() => navigation.navigate(ROUTES.Sync)}
      />
    );
  }
  return (
    <Banner
      icon="upload-cloud"
      title="Saved on this device."
      message={isOnline ? 'Sending it now.' : 'It will send by itself when you’re back online.'}
    />
  );
}
