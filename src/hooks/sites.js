import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePagedList, useSaveRecord } from './records.js';
import { useApi } from '../context/ApiContext.js';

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

/** The admin's table of sites that match `filter` (`search`, `isArchived`), with `totalCount`. */
export function useSiteSummaries(filter) {
  return usePagedList('/site-summaries', filter, {
    queryKey: ['sites', 'summaries', filter],
    placeholderData: keepPreviousData,
    // Visits change the last and next dates without a `sites` event.
    staleTime: 0,
  });
}

/** The position of every site that matches `filter`, as an array. Admins only. */
export function useSitePins(filter = {}, { isEnabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['sites', 'pins', filter],
    queryFn: async ({ signal }) => (await api.get('/site-pins', { params: filter, signal })).items,
    enabled: isEnabled,
    meta: { persist: false },
  });
}

export function useSaveSite() {
  return useSaveRecord('sites');
}
