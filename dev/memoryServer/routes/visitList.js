import { createPage, isInRange } from '../collection.js';

export const routes = {
  'GET /visits': ({ db, query: { assigneeId, dateField = 'scheduledStart', from, to } }) =>
    createPage(
      db.visits.list(
        (visit) =>
          (!assigneeId || visit.assigneeId === assigneeId) &&
          visit[dateField] !== null &&
          isInRange(visit[dateField], { from, to }),
      ),
    ),
};
