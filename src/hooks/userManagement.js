import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedList } from './records.js';
import { useApi } from '../context/ApiContext.js';

const OPEN_VISIT_PAGE_SIZE = 20;
// Last seen and devices change without a `users` event, and an event can be lost.
const POLLING_OPTIONS = { staleTime: 0, refetchInterval: 60_000 };

/** The admin's table of people who match `filter` (`search`, `role`, `state`), with `stateCounts`. */
export function useUserSummaries(filter) {
  return usePagedList('/user-summaries', filter, {
    queryKey: ['users', 'summaries', filter],
    placeholderData: keepPreviousData,
    ...POLLING_OPTIONS,
  });
}

/** A user with their `invitation`, `sessions`, `openVisitCount` and `seriesCount`. */
export function useAccount(userId) {
  const api = useApi();
  return useQuery({
    queryKey: ['users', 'account', userId],
    queryFn: ({ signal }) => api.get(`/users/${userId}/account`, { signal }),
    ...POLLING_OPTIONS,
    meta: { persist: false },
  });
}

/** A paged query of a person's open visits, earliest first. */
export function useOpenVisits(assigneeId) {
  return usePagedList(
    '/visits',
    { assigneeId, status: 'open', sort: 'scheduledStart', limit: OPEN_VISIT_PAGE_SIZE },
    { queryKey: ['visits', 'open', assigneeId], gcTime: 0 },
  );
}

function useUserMutation(sendRequest, otherResources = []) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    // A refusal can mean that the cached record is stale, so it also triggers a refetch.
    onSettled: () => {
      for (const resource of ['users', ...otherResources]) {
        queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });
}

/** Takes `{invitees, role}` and resolves to `{items: [{email, outcome}]}`. */
export function useInvitePeople() {
  return useUserMutation((api, body) => api.post('/auth/invite', body));
}

export function useResendInvitation(userId) {
  return useUserMutation((api) => api.post(`/users/${userId}/invitation`));
}

export function useSignOutDevice(userId) {
  return useUserMutation((api, sessionId) => api.delete(`/users/${userId}/sessions/${sessionId}`));
}

/** @param {'deactivation' | 'reactivation' | 'deletion'} change */
export function useAccountChange({ id, updatedAt }, change) {
  return useUserMutation(
    (api, options) => api.post(`/users/${id}/${change}`, { updatedAt, ...options }),
    ['visits'],
  );
}
