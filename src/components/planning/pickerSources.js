import { useSites } from '../../hooks/sites.js';
import { useUsers } from '../../hooks/users.js';
import { matchesSearch } from '../../utils/search.js';

// Each hook is a `useItems` for SearchPicker and PickerSheet.

function useMatchingUsers(filters, search) {
  const query = useUsers(filters);
  const items = (query.data ?? [])
    .filter((user) => matchesSearch(search, user.name, user.email))
    .map(({ id, name, email }) => ({ id, name, description: email }));
  return { query, items };
}

/** The people who can be given a visit. */
export function useAssigneeItems(search) {
  return useMatchingUsers({ role: 'employee', active: true }, search);
}

/** Everyone who may have visits, deactivated people included. */
export function usePersonItems(search) {
  return useMatchingUsers({}, search);
}

export function useSiteItems(search) {
  const query = useSites({ search });
  const sites = query.data?.items ?? [];
  return {
    query,
    items: sites.map(({ id, name, address }) => ({ id, name, description: address })),
  };
}
