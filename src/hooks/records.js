import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext.js';

/** An infinite query of the list at `path`. Its `data` is the first page with every loaded item. */
export function usePagedList(path, params, options) {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    meta: { persist: false },
    ...options,
  });
}

/** Returns a `placeholderData` that keeps the previous result while `queryKey[2]` has this range. */
export function keepDataOfRange({ from, to }) {
  return (data, previousQuery) => {
    const previousRange = previousQuery?.queryKey[2];
    return previousRange?.from === from && previousRange?.to === to ? data : undefined;
  };
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * An admin's online save of a record of `resource`. With `updatedAt` it changes the record `id`;
 * without, it creates it.
 */
export function useSaveRecord(resource) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }) =>
      body.updatedAt
        ? api.patch(`/${resource}/${id}`, body)
        : api.post(`/${resource}`, { id, ...body }),
    onSuccess: (record) => queryClient.setQueryData([resource, 'detail', record.id], record),
    // A refusal can mean that the cached record is stale, so it also triggers a refetch.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: [resource] });
    },
  });
}
