import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext.js';

export function useOrganization() {
  const api = useApi();
  return useQuery({
    queryKey: ['organization'],
    queryFn: ({ signal }) => api.get('/organization', { signal }),
  });
}

/** An admin's online change of the settings. It carries the organization's `updatedAt`. */
export function useSaveOrganization() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.patch('/organization', changes),
    onSuccess: (organization) => queryClient.setQueryData(['organization'], organization),
    // A refusal can mean that the cached settings are stale.
    onError: () => queryClient.invalidateQueries({ queryKey: ['organization'] }),
  });
}

/** The IANA names that the server accepts, as `{items}`. */
export function useTimeZones() {
  const api = useApi();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: ({ signal }) => api.get('/organization/time-zones', { signal }),
    staleTime: Infinity,
    meta: { persist: false },
  });
}
