import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../context/ApiContext.js';
import { useAuth } from '../context/AuthContext.js';
import { fetchAllPages } from '../services/api/fetchAllPages.js';

/** Returns a query of all users that match `filters` (`role`, `active`), by name. Admins only. */
export function useUsers(filters = {}) {
  const api = useApi();
  return useQuery({
    queryKey: ['users', 'list', filters],
    queryFn: ({ signal }) => fetchAllPages(api, '/users', { params: filters, signal }),
    meta: { persist: false },
  });
}

/** Returns a query of one user. Admins only. */
export function useUser(userId) {
  const api = useApi();
  return useQuery({
    queryKey: ['users', 'detail', userId],
    queryFn: ({ signal }) => api.get(`/users/${userId}`, { signal }),
    enabled: Boolean(userId),
    meta: { persist: false },
  });
}

/** Keeps the session's copy of the signed-in user current, so that a new role applies at once. */
export function useOwnUserUpdates() {
  const api = useApi();
  const { user, updateUser } = useAuth();
  const { data } = useQuery({
    queryKey: ['users', 'me'],
    queryFn: ({ signal }) => api.get('/users/me', { signal }),
    enabled: user !== null,
    meta: { persist: false },
  });
  useEffect(() => {
    if (data) {
      updateUser(data);
    }
  }, [data, updateUser]);
}
