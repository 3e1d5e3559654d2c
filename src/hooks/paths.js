import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext';
import { useAuth } from '../context/AuthContext';

/** Returns a query of one user's path on the day `dateKey` (`yyyy-MM-dd`). */
export function usePath(userId, dateKey) {
  const api = useApi();
  const { user } = useAuth();
  return useQuery({
    queryKey: ['paths', userId, dateKey],
    queryFn: ({ signal }) =>
      api.get(`/users/${userId}/path`, { params: { date: dateKey }, signal }),
    enabled: Boolean(userId && dateKey),
    // An admin's device does not keep other people's paths.
    meta: { persist: userId === user.id },
  });
}
