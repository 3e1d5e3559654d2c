import { useQuery, useQueryClient } from '@tanstack/react-query';
import { addDays, startOfDay } from 'date-fns';

import { useApi } from '../../context/ApiContext.js';
import { getSpanningInterval, listPlanWarnings } from '../../domain/planning.js';
import { fetchAllPages } from '../../services/api/fetchAllPages.js';
import { useOrganization } from '../organization.js';

/** The open visits that could overlap `visits`. It is disabled unless they share one assignee. */
function createAssigneeVisitsQuery(api, visits) {
  const assigneeIds = new Set(visits.map((visit) => visit.assigneeId));
  const [assigneeId] = assigneeIds;
  const isEnabled = assigneeIds.size === 1 && Boolean(assigneeId);
  const { start, end } = getSpanningInterval(visits);
  const params = isEnabled && {
    assigneeId,
    status: 'open',
    from: startOfDay(addDays(start, -1)).toISOString(),
    to: startOfDay(addDays(end, 1)).toISOString(),
  };
  return {
    queryKey: ['visits', 'assignee', params],
    queryFn: ({ signal }) => fetchAllPages(api, '/visits', { params, signal }),
    enabled: isEnabled,
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  };
}

/** Returns the warnings (see `listPlanWarnings`) about `visits` while they are being planned. */
export function usePlanWarnings(visits) {
  const workingPeriods = useOrganization().data?.workingPeriods;
  const assigneeVisits = useQuery(createAssigneeVisitsQuery(useApi(), visits)).data;
  return listPlanWarnings(visits, { assigneeVisits, workingPeriods });
}

/** Returns a function that resolves to the same warnings, for a change that has no form. */
export function useFetchPlanWarnings() {
  const api = useApi();
  const queryClient = useQueryClient();
  const workingPeriods = useOrganization().data?.workingPeriods;

  return async function fetchPlanWarnings(visits) {
    const query = createAssigneeVisitsQuery(api, visits);
    // Warnings are advisory, so a failed request must not fail the change.
    const assigneeVisits = query.enabled ? await queryClient.fetchQuery(query).catch(() => []) : [];
    return listPlanWarnings(visits, { assigneeVisits, workingPeriods });
  };
}
