import { useQuery } from '@tanstack/react-query';

import { useCurrentPosition } from './useCurrentPosition.js';
import { useApi } from '../context/ApiContext.js';
import { useIsOnline } from '../context/SyncContext.js';

const REROUTE_DISTANCE_M = 100;

/**
 * Returns the route from the device's position through `visits`, and follows the device as it
 * moves. `route` is undefined while it loads and while offline.
 */
export function useTravelRoute(visits) {
  const api = useApi();
  const isOnline = useIsOnline();
  const position = useCurrentPosition({ minDistanceM: REROUTE_DISTANCE_M });
  const origin = position && { lat: position.lat, lng: position.lng };
  const siteIds = visits.map((visit) => visit.siteId);
  // A site's version changes when its pin moves.
  const stopsKey = visits.map(({ site }) => `${site.id}:${site.version}`).join();

  const query = useQuery({
    queryKey: ['route', stopsKey, origin],
    queryFn: ({ signal }) => api.post('/route', { origin, siteIds }, { signal }),
    enabled: isOnline && visits.length > 0,
    // The previous route stays on screen during a move, but never for different stops.
    placeholderData: (route, previousQuery) =>
      previousQuery?.queryKey[1] === stopsKey ? route : undefined,
    // The key holds the device's position, which is not stored unless the user shares it.
    meta: { persist: false },
    gcTime: 0,
  });
  return { route: isOnline ? query.data : undefined, position, query };
}
