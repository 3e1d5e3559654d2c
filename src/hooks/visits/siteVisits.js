import { useState } from 'react';

import { usePagedList } from '../records.js';

const UPCOMING_PAGE_SIZE = 3;
const HISTORY_PAGE_SIZE = 10;

/** Paged queries of a site's open visits from now on, and of its earlier visits, newest first. */
export function useSiteVisits(siteId) {
  const [now] = useState(() => new Date().toISOString());
  const upcoming = usePagedList(
    '/visits',
    { siteId, from: now, status: 'open', sort: 'scheduledStart', limit: UPCOMING_PAGE_SIZE },
    { queryKey: ['visits', 'site', siteId, 'upcoming'], gcTime: 0 },
  );
  const history = usePagedList(
    '/visits',
    { siteId, to: now, sort: '-scheduledStart', limit: HISTORY_PAGE_SIZE },
    { queryKey: ['visits', 'site', siteId, 'history'], gcTime: 0 },
  );
  return { upcoming, history };
}
