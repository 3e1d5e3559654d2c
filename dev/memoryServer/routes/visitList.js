import specification from '../../../server/openapi.json';
import { createPage, isInRange } from '../collection.js';

const ROW_FIELDS = Object.keys(specification.components.schemas.VisitRow.properties);

const convertToRow = (visit) => Object.fromEntries(ROW_FIELDS.map((name) => [name, visit[name]]));

export const routes = {
  'GET /visits': ({ db, query: { assigneeId, dateField = 'scheduledStart', from, to } }) => {
    const visits = db.visits.list(
      (visit) =>
        (!assigneeId || visit.assigneeId === assigneeId) &&
        visit[dateField] !== null &&
        isInRange(visit[dateField], { from, to }),
    );
    return createPage(visits.map(convertToRow));
  },
};
