import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../context/ApiContext';

const DIRECTORY_KEY = ['sites', 'directory'];
const PAGE_SIZE = 500;
const PREFETCH_INTERVAL_MS = 6 * 60 * 60_000;

// Each page is cached under its own key, because one stored value cannot hold thousands of sites.
const getPageKey = (pageIndex) => ['siteDirectoryPages', pageIndex];

function createDirectoryQuery(api) {
  return {
    queryKey: DIRECTORY_KEY,
    queryFn: async ({ client, signal }) => {
      const pages = [];
      let cursor;
      do {
        const page = await api.get('/sites', { params: { limit: PAGE_SIZE, cursor }, signal });
        pages.push(page.items);
        cursor = page.nextCursor;
      } while (cursor);
      pages.forEach((sites, pageIndex) => client.setQueryData(getPageKey(pageIndex), sites));
      return { pageCount: pages.length, fetchedAt: Date.now() };
    },
  };
}

/** Downloads every site for offline use, unless the device has a recent copy. */
export async function prefetchSiteDirectory(queryClient, api) {
  const fetchedAt = queryClient.getQueryData(DIRECTORY_KEY)?.fetchedAt ?? 0;
  if (Date.now() - fetchedAt > PREFETCH_INTERVAL_MS) {
    await queryClient.prefetchQuery(createDirectoryQuery(api));
  }
}

/** Returns every active site, offline too. */
export function useSiteDirectory() {
  const queryClient = useQueryClient();
  const query = useQuery(createDirectoryQuery(useApi()));
  const sites = useMemo(
    () =>
      Array.from({ length: query.data?.pageCount ?? 0 }).flatMap(
        (_, pageIndex) => queryClient.getQueryData(getPageKey(pageIndex)) ?? [],
      ),
    [query.data, queryClient],
  );
  return { sites, query };
}
