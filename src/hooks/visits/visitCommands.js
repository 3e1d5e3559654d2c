import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../../context/ApiContext.js';

/**
 * Returns an admin's online-only writes. Each resolves to the API's response once the visible
 * visit queries have been refetched, or rejects with an ApiError.
 */
export function useVisitCommands() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMemo(() => {
    async function sendCommand(method, url, body) {
      const result = await api[method](url, body);
      await queryClient.invalidateQueries({ queryKey: ['visits'] });
      return result;
    }

    /** Stops at the first failure. The reviews before it stay saved and leave the list. */
    async function sendReviews(path, reviews) {
      try {
        for (const { id, kinds } of reviews) {
          await api.post(`/visits/${id}/${path}`, { kinds });
        }
      } catch (error) {
        queryClient.invalidateQueries({ queryKey: ['visits'] });
        throw error;
      }
      await queryClient.invalidateQueries({ queryKey: ['visits'] });
    }

    return {
      createVisits: (values) => sendCommand('post', '/visits/batch', values),
      createSeries: (values) => sendCommand('post', '/visit-series', values),
      updateVisit: ({ id, updatedAt }, changes) =>
        sendCommand('patch', `/visits/${id}`, { ...changes, updatedAt }),
      updateSeriesFrom: ({ id, series }, changes) =>
        sendCommand('patch', `/visit-series/${series.id}`, {
          ...changes,
          fromVisitId: id,
          updatedAt: series.updatedAt,
        }),
      async endSeriesFrom({ id, seriesId }) {
        const { updatedAt } = await api.get(`/visit-series/${seriesId}`);
        return sendCommand('post', `/visit-series/${seriesId}/end`, { fromVisitId: id, updatedAt });
      },
      reviewVisits: (reviews) => sendReviews('review', reviews),
      undoReviews: (reviews) => sendReviews('review/undo', reviews),
      changeVisits: (visits) =>
        sendCommand('post', '/visits/bulk-change', {
          visits: visits.map(({ id, updatedAt, scheduledStart, assigneeId }) => ({
            id,
            updatedAt,
            scheduledStart,
            assigneeId,
          })),
        }),
      cancelVisits: (visits) =>
        sendCommand('post', '/visits/bulk-cancellation', {
          visits: visits.map(({ id, updatedAt }) => ({ id, updatedAt })),
        }),
    };
  }, [api, queryClient]);
}
