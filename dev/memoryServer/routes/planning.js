import { buildVisit } from '../../../test/factories/visits.js';
import { createPage, isInRange } from '../collection.js';
import { selectSchemaFields } from '../openApi.js';

function changeVisit(db, id, changes) {
  return db.visits.update(id, { ...changes, updatedAt: new Date().toJSON() });
}

function findSeries(db, seriesId) {
  return db.visits.list((visit) => visit.seriesId === seriesId)[0].series;
}

export const routes = {
  'GET /agenda': ({ db, query }) => {
    const people = db.users
      .list((user) => user.role === 'employee' && user.name.includes(query.search ?? ''))
      .map(({ id, name, active }) => {
        const visits = db.visits.list(
          (visit) =>
            visit.assigneeId === id &&
            visit.status !== 'cancelled' &&
            isInRange(visit.scheduledStart, query),
        );
        return {
          id,
          name,
          active,
          visits: visits.map((visit) => selectSchemaFields('AgendaVisit', visit)),
        };
      });
    return { ...createPage(people), personCount: people.length };
  },

  'POST /visits/batch': ({ db, body: { id, siteIds, ...plan } }) => {
    const visits = siteIds.map((siteId) =>
      db.visits.put(buildVisit({ ...plan, site: db.sites.get(siteId) })),
    );
    return createPage(visits.map((visit) => selectSchemaFields('VisitRow', visit)));
  },

  'PATCH /visits/{id}': ({ db, params, body }) =>
    selectSchemaFields('Visit', changeVisit(db, params.id, body)),

  'POST /visits/bulk-change': ({ db, body }) => {
    const undo = body.visits.map(({ id, ...changes }) => {
      const { assigneeId, scheduledStart } = db.visits.get(id);
      return { id, assigneeId, scheduledStart, updatedAt: changeVisit(db, id, changes).updatedAt };
    });
    return { changedIds: undo.map(({ id }) => id), failures: [], undo };
  },

  'POST /visits/bulk-cancellation': ({ db, body }) => ({
    changedIds: body.visits.map(({ id }) => changeVisit(db, id, { status: 'cancelled' }).id),
    failures: [],
  }),

  // Series are never expanded into visits here; tests inspect the requests.
  'POST /visit-series': () => createPage([]),
  'GET /visit-series/{id}': ({ db, params }) => findSeries(db, params.id),
  'PATCH /visit-series/{id}': ({ db, params }) => findSeries(db, params.id),
  'POST /visit-series/{id}/end': ({ db, params }) => findSeries(db, params.id),
};
