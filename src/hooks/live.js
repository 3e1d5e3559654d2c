import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { usePushEvent, usePushTopic } from './push.js';
import { useNow } from './useNow.js';
import { useApi } from '../context/ApiContext.js';
import { addLiveEvent, applyLiveChanges } from '../domain/liveLocations.js';

const POLL_INTERVAL_MS = 30_000;

/**
 * Returns the team's live positions, polled and pushed while the calling screen is focused.
 *
 * - `query` has the loading and error state; `live` is its data with the pushed changes.
 * - `serverNow` is the current time by the server's clock, by which ages are measured.
 * - `updatedAt` is when the last response or event arrived.
 */
export function useLiveLocations() {
  const api = useApi();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['live'],
    queryFn: ({ signal }) => api.get('/live', { signal }),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    enabled: isFocused,
  });
  // Pushed changes stay out of the query cache, which is written to storage after each change.
  const [pushed, setPushed] = useState({ changes: new Map(), receivedAt: 0 });
  usePushTopic('live', isFocused);
  usePushEvent('live', (event) => {
    const receivedAt = Date.now();
    setPushed(({ changes }) => ({ changes: addLiveEvent(changes, event), receivedAt }));
  });

  const { data: snapshot, dataUpdatedAt } = query;
  const live = useMemo(
    () => snapshot && applyLiveChanges(snapshot, pushed.changes),
    [snapshot, pushed.changes],
  );
  const clockOffsetMs = snapshot ? Date.parse(snapshot.serverTime) - dataUpdatedAt : 0;
  const serverNow = useNow() + clockOffsetMs;
  return { query, live, serverNow, updatedAt: Math.max(dataUpdatedAt, pushed.receivedAt) };
}
