import { useQuery } from '@tanstack/react-query';
import { isToday, subDays } from 'date-fns';
import { useMemo } from 'react';

import { useDraft } from './drafts.js';
import { useRecordsWithOperations } from './operations.js';
import { useApi } from '../context/ApiContext.js';
import { useServices } from '../context/ServicesContext.js';
import { toLocalTimestamp } from '../domain/officeLogs.js';
import { fetchAllPages } from '../services/api/fetchAllPages.js';
import { getDayRange, toDateKey } from '../utils/dates.js';
import { createId } from '../utils/ids.js';

/** Returns the signed-in user's `logs` of today or yesterday in time order, and their `query`. */
export function useMyOfficeLogs(day) {
  const api = useApi();
  const dateKey = toDateKey(day);
  // The key has no date, so that the query still holds data when a new day starts offline.
  const query = useQuery({
    queryKey: ['officeLogs', 'mine'],
    queryFn: ({ signal }) => {
      const params = getDayRange(subDays(Date.now(), 1), 2);
      return fetchAllPages(api, '/office-logs', { params, signal });
    },
  });
  const allLogs = useRecordsWithOperations('officeLogs', query.data);
  const logs = useMemo(
    () =>
      allLogs
        .filter((log) => toDateKey(log.start) === dateKey)
        .sort((first, second) => Date.parse(first.start) - Date.parse(second.start)),
    [allLogs, dateKey],
  );
  return { logs, query };
}

/** Returns a query of everyone's logs that start in a half-open range. Admins only. */
export function useTeamOfficeLogs({ from, to, userId, isEnabled = true }) {
  const api = useApi();
  return useQuery({
    queryKey: ['officeLogs', 'team', from, to, userId],
    queryFn: ({ signal }) =>
      fetchAllPages(api, '/office-logs', { params: { from, to, userId }, signal }),
    enabled: isEnabled,
    meta: { persist: false },
  });
}

/** The log being written: `{title, description, start}`. `start` is set while work is running. */
export function useOfficeLogDraft() {
  return useDraft('officeLog');
}

/** Each action resolves once the change is stored on the device, or rejects with the reason. */
export function useOfficeLogActions() {
  const { queue } = useServices();

  async function enqueueEdit(type, payload) {
    // A form can stay open past midnight, after which the server would refuse the edit.
    if (!isToday(payload.record.start)) {
      throw new Error('A log can only be changed on its own day.');
    }
    return queue.enqueue(type, { ...payload, editedAt: toLocalTimestamp(Date.now()) });
  }
  return {
    createLog: (fields) => queue.enqueue('createOfficeLog', { id: createId(), ...fields }),
    updateLog: (record, changes) => enqueueEdit('updateOfficeLog', { record, changes }),
    deleteLog: (record) => enqueueEdit('deleteOfficeLog', { record }),
  };
}
