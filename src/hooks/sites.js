import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext';

/** @typedef {import('../services/api/schema').components['schemas']['Site']} Site */

/** The first active sites by name that match `search`, as `{items, nextCursor}`. */
export function useSites({ search = '', limit = 50 } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['sites', 'search', { search, limit }],
    queryFn: ({ signal }) => api.get('/sites', { params: { search, limit }, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: search === '' },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Site>} Idle without a `siteId`. */
export function useSite(siteId) {
  const api = useApi();
  return useQuery({
    queryKey: ['sites', 'detail', siteId],
    queryFn: ({ signal }) => api.get(`/sites/${siteId}`, { signal }),
    enabled: Boolean(siteId),
  });
}
