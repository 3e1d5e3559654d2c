import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../../context/ApiContext.js';
import { addAgendaEntries } from '../../domain/agenda.js';
import { useTeamOfficeLogs } from '../officeLogs.js';
import { useRecordWithOperations } from '../operations.js';
import { keepDataOfRange, usePagedList } from '../records.js';

// Push events deliver changes sooner. Polling covers a lost event.
const POLL_INTERVAL_MS = 60_000;
const INACTIVE_LIFETIME_MS = 60_000;
const NO_ITEMS = [];

/** Returns an infinite query of a list route, and the items of its loaded pages. */
function usePolledList(name, url, params, options) {
  const query = usePagedList(url, params, {
    queryKey: ['visits', name, params],
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: INACTIVE_LIFETIME_MS,
    ...options,
  });
  return { query, items: query.data?.items ?? NO_ITEMS };
}

/** Returns everyone's visits that match the `filters` of `GET /visits`, a page at a time. */
export function useVisitList(filters) {
  const { query, items } = usePolledList('table', '/visits', filters, {
    placeholderData: keepPreviousData,
  });
  return { query, visits: items };
}

/**
 * Returns people with their visits between `from` and `to`, a page at a time; see
 * `addAgendaEntries`. While a filter change loads, the previous result of the same range stays.
 */
export function useAgenda({ from, to, search, status, hasOfficeLogs }) {
  const { query, items } = usePolledList(
    'agenda',
    '/agenda',
    { from, to, search, status },
    {
      placeholderData: keepDataOfRange({ from, to }),
    },
  );
  const officeLogsQuery = useTeamOfficeLogs({ from, to, isEnabled: hasOfficeLogs });
  const officeLogs = hasOfficeLogs ? officeLogsQuery.data : undefined;
  const people = useMemo(() => addAgendaEntries(items, officeLogs), [items, officeLogs]);
  return { query, people, personCount: query.data?.personCount };
}

/** Returns one visit with its history and everyone's work, and with the admin's unsent report. */
export function useVisitDetail(visitId) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['visits', 'panel', visitId],
    queryFn: ({ signal }) => api.get(`/visits/${visitId}`, { signal }),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: false },
  });
  const visit = useRecordWithOperations('visits', visitId, query.data);
  return { query, visit };
}

/** Returns a query of one visit that is never served from a cache, as the basis of an edit. */
export function useVisitForEditing(visitId) {
  const api = useApi();
  return useQuery({
    queryKey: ['visits', 'edit', visitId],
    queryFn: ({ signal }) => api.get(`/visits/${visitId}`, { signal }),
    enabled: Boolean(visitId),
    gcTime: 0,
    meta: { persist: false },
  });
}
