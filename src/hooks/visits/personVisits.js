import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext.js';
import { useAuth } from '../../context/AuthContext.js';
import { fetchAllPages } from '../../services/api/fetchAllPages.js';
import { getDayRange } from '../../utils/dates.js';

/**
 * Returns a query of one person's visits whose `dateField` is on the local day of `date`.
 *
 * @param {'scheduledStart' | 'completedAt'} dateField
 */
export function usePersonVisits(userId, date, dateField) {
  const api = useApi();
  const { user } = useAuth();
  const params = { assigneeId: userId, dateField, ...getDayRange(date) };
  return useQuery({
    queryKey: ['visits', 'person', params],
    queryFn: ({ signal }) => fetchAllPages(api, '/visits', { params, signal }),
    enabled: Boolean(userId),
    meta: { persist: userId === user.id },
  });
}
