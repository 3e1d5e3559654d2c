import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { usePagedList } from './records.js';
import { useApi } from '../context/ApiContext.js';

// The keys begin with `visits`, so a visit's change refetches them. Polling covers what has no
// such event: pings, office logs, and visits that become late.
const POLL_INTERVAL_MS = 30_000;
const PREVIEW_SIZE = 5;
const PAGE_SIZE = 20;

/** A query of `url` that is refetched when the calling screen gains focus, and while it has it. */
function usePolledQuery(url, params) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['visits', url, params],
    queryFn: ({ signal }) => api.get(url, { params, signal }),
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return query;
}

/** The counts, progress, hours and set-up state of the day `range` (`{from, to}`). */
export function useDashboard(range) {
  return usePolledQuery('/dashboard', range);
}

/** The number of review items: `{totalCount, kindCounts}`. */
export function useReviewCounts() {
  return usePolledQuery('/review-items/counts', {});
}

/** The newest review items of any day. */
export function useReviewPreview() {
  return usePolledQuery('/review-items', { limit: PREVIEW_SIZE });
}

/** Every review item, or those of `kind`, a page at a time. */
export function useReviewItems(kind) {
  return usePagedList(
    '/review-items',
    { kind, limit: PAGE_SIZE },
    {
      queryKey: ['visits', 'reviewItems', { kind }],
      placeholderData: keepPreviousData,
      staleTime: 0,
      refetchInterval: POLL_INTERVAL_MS,
    },
  );
}

/** The employees who worked in the day `range` and match `search`, for a PickerSheet. */
export function useActiveStaff(range, search) {
  const params = { ...range, search };
  const query = usePagedList('/dashboard/active-staff', params, {
    queryKey: ['visits', 'activeStaff', params],
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  return { query, items: query.data?.items ?? [] };
}
