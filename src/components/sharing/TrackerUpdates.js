import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext.js';
import { useOfficeLogDraft } from '../../hooks/officeLogs.js';
import { useOrganization } from '../../hooks/organization.js';

/** Tells the tracker the working hours and whether office work is running. Renders nothing. */
export function TrackerUpdates() {
  const { tracker } = useServices();
  const workingPeriods = useOrganization().data?.workingPeriods;
  const isOfficeWork = Boolean(useOfficeLogDraft().draft?.start);

  useEffect(() => {
    if (workingPeriods) {
      tracker.setWorkingPeriods(workingPeriods);
    }
  }, [tracker, workingPeriods]);

  useEffect(() => {
    tracker.setOfficeWork(isOfficeWork);
  }, [tracker, isOfficeWork]);

  return null;
}
