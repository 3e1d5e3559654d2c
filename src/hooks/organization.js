import { useQuery } from '@tanstack/react-query';

import { useApi } from '../context/ApiContext.js';

export function useOrganization() {
  const api = useApi();
  return useQuery({
    queryKey: ['organization'],
    queryFn: ({ signal }) => api.get('/organization', { signal }),
  });
}
