import { createPage, isInRange } from '../collection.js';
import { selectSchemaFields } from '../openApi.js';

export const routes = {
  'GET /visits': ({ db, query: { assigneeId, dateField = 'scheduledStart', from, to } }) => {
    const visits = db.visits.list(
      (visit) =>
        (!assigneeId || visit.assigneeId === assigneeId) &&
        visit[dateField] !== null &&
        isInRange(visit[dateField], { from, to }),
    );
    return createPage(visits.map((visit) => selectSchemaFields('VisitRow', visit)));
  },
};
