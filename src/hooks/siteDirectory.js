import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext.js';
import { fetchAllPages } from '../services/api/fetchAllPages.js';

const DIRECTORY_KEY = ['sites', 'directory'];
const PREFETCH_INTERVAL_MS = 6 * 60 * 60_000;
const NO_SITES = [];

function createDirectoryQuery(api) {
  return {
    queryKey: DIRECTORY_KEY,
    queryFn: ({ signal }) => fetchAllPages(api, '/sites', { signal }),
  };
}

/** Downloads every site for offline use, unless the device has a recent copy. */
export async function prefetchSiteDirectory(queryClient, api) {
  const fetchedAt = queryClient.getQueryState(DIRECTORY_KEY)?.dataUpdatedAt ?? 0;
  if (Date.now() - fetchedAt > PREFETCH_INTERVAL_MS) {
    await queryClient.prefetchQuery(createDirectoryQuery(api));
  }
}

/** Returns every active site, offline too. */
export function useSiteDirectory() {
  const query = useQuery(createDirectoryQuery(useApi()));
  return { sites: query.data ?? NO_SITES, query };
}
