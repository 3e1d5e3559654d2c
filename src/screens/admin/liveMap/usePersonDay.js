import { useEffect, useMemo } from 'react';

import { createPathContent } from '../../../components/paths/pathContent.js';
import { usePath } from '../../../hooks/paths.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePersonVisits } from '../../../hooks/visits/personVisits.js';

/** Returns today's path and visits of the selected `person`, and what they draw on the map. */
export function usePersonDay(person, dateKey) {
  const pathQuery = usePath(person?.userId, dateKey);
  const visitsQuery = usePersonVisits(person?.userId, useNow(), 'scheduledStart');
  const { data: path, refetch: refetchPath } = pathQuery;
  const visits = visitsQuery.data;

  // The line follows the marker.
  const recordedAt = person?.recordedAt;
  useEffect(() => {
    if (recordedAt) {
      refetchPath({ cancelRefetch: false });
    }
  }, [recordedAt, refetchPath]);

  const { lines, markers } = useMemo(
    () =>
      createPathContent(
        path,
        visits?.filter(({ status }) => status === 'completed'),
      ),
    [path, visits],
  );
  const pathPositions = [...markers, ...lines.flatMap(({ points }) => points)];
  return {
    path,
    visits,
    lines,
    markers,
    positions: recordedAt ? [person, ...pathPositions] : pathPositions,
    isLoaded: Boolean(path && visits),
    hasFailed: pathQuery.isError || visitsQuery.isError,
    refetch: () => Promise.all([refetchPath(), visitsQuery.refetch()]),
  };
}
