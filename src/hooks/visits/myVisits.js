import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../../context/ApiContext.js';
import { useAuth } from '../../context/AuthContext.js';
import { getScheduleRange, sortVisitsByStart } from '../../domain/schedule.js';
import { useDeferredRecordsWithOperations, useRecordWithOperations } from '../operations.js';

// The key holds no date, so the cached schedule still opens offline on a later day.
const SCHEDULE_KEY = ['visits', 'mine'];
// Push events deliver changes sooner. Polling covers a lost event and the change of day.
const POLL_INTERVAL_MS = 5 * 60_000;

/** Returns the server's copy of the employee's schedule, without queued operations. */
export function useScheduleQuery(queryOptions) {
  const api = useApi();
  return useQuery({
    queryKey: SCHEDULE_KEY,
    queryFn: ({ signal }) => {
      const { from, to } = getScheduleRange(new Date());
      const params = { from: from.toISOString(), to: to.toISOString() };
      return api.get('/visits/mine', { params, signal });
    },
    refetchInterval: POLL_INTERVAL_MS,
    ...queryOptions,
  });
}

function markReassignment(visit, userId) {
  return visit.assigneeId === userId ? visit : { ...visit, isReassigned: true };
}

function useEmployeeVisit(visitId, serverVisit) {
  const userId = useAuth().user?.id;
  const visit = useRecordWithOperations('visits', visitId, serverVisit);
  return useMemo(() => visit && markReassignment(visit, userId), [visit, userId]);
}

/**
 * Returns the employee's visits in time order, with queued work applied: today, the next 14 days
 * and unfinished earlier ones. `query` gives the loading and error state.
 */
export function useMyVisits(queryOptions) {
  const query = useScheduleQuery(queryOptions);
  const userId = useAuth().user?.id;
  const unsortedVisits = useDeferredRecordsWithOperations('visits', query.data?.items);
  const visits = useMemo(
    () => sortVisitsByStart(unsortedVisits.map((visit) => markReassignment(visit, userId))),
    [unsortedVisits, userId],
  );
  return { visits, query };
}

/** Returns one visit from the schedule, or from the server when it is outside the schedule. */
export function useMyVisit(visitId, queryOptions) {
  const api = useApi();
  const scheduleQuery = useScheduleQuery(queryOptions);
  const scheduledVisit = useEmployeeVisit(
    visitId,
    scheduleQuery.data?.items.find((visit) => visit.id === visitId),
  );
  const query = useQuery({
    queryKey: ['visits', 'detail', visitId],
    queryFn: ({ signal }) => api.get(`/visits/${visitId}`, { signal }),
    enabled: !scheduledVisit && !scheduleQuery.isPending,
  });
  // A cached copy must not outlive a reassignment, which the server reports as 403 or 404.
  const isRefused = query.error?.isRetryable === false;
  const fetchedVisit = useEmployeeVisit(visitId, isRefused ? undefined : query.data);
  return { visit: scheduledVisit ?? fetchedVisit, isRefused, query };
}
