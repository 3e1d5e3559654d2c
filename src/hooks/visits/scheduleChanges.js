import { useState } from 'react';

import { useScheduleQuery } from './myVisits.js';
import { useAuth } from '../../context/AuthContext.js';
import {
  countScheduleChanges,
  formatScheduleChanges,
  getScheduleRange,
} from '../../domain/schedule.js';

/** Returns a summary of what others changed in the schedule since it was last dismissed. */
export function useScheduleChanges() {
  const userId = useAuth().user?.id;
  const { data, dataUpdatedAt } = useScheduleQuery();
  const [baseline, setBaseline] = useState(null);
  const resetBaseline = () => setBaseline({ visits: data.items, fetchedAt: dataUpdatedAt });

  if (!baseline) {
    if (data) {
      resetBaseline();
    }
    return { summary: null, dismiss: resetBaseline };
  }
  // Only the days that both snapshots cover can be compared.
  const range = {
    from: getScheduleRange(dataUpdatedAt).from,
    to: getScheduleRange(baseline.fetchedAt).to,
  };
  const counts = countScheduleChanges(baseline.visits, data?.items ?? [], { userId, range });
  return { summary: formatScheduleChanges(counts), dismiss: resetBaseline };
}
