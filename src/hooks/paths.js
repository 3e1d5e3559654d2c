import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext.js';
import { useAuth } from '../context/AuthContext.js';

/** Returns a query of one user's path on the day `dateKey` (`yyyy-MM-dd`). */
export function usePath(userId, dateKey) {
  const api = useApi();
  const { user } = useAuth();
  // A tab stays mounted, so the path is fetched again when the user returns to it.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['paths', userId, dateKey],
    queryFn: ({ signal }) =>
      api.get(`/users/${userId}/path`, { params: { date: dateKey }, signal }),
    enabled: isFocused && Boolean(userId && dateKey),
    staleTime: 0,
    // An admin's device does not keep other people's paths.
    meta: { persist: userId === user.id },
  });
}
