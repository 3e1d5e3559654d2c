import { buildDashboard } from '../../../test/factories/dashboard.js';
import { createPage } from '../collection.js';

function listDeletionRequests(db) {
  return db.users
    .list((user) => user.deletionRequestedAt)
    .map(({ id, name, deletionRequestedAt }) => ({ id, name, deletionRequestedAt }));
}

function listReviewItems(db) {
  return db.visits
    .list((visit) => visit.reviewKinds?.length > 0)
    .map(({ site, submission, conflict, lastVisit, reviewKinds, ...row }) => ({
      ...row,
      kinds: reviewKinds,
      occurredAt: row.scheduledStart,
    }));
}

// Nothing is derived here: a test stores the dashboard, and gives visits their `reviewKinds`.
export const routes = {
  'GET /dashboard': ({ db }) => db.dashboard.list()[0] ?? buildDashboard(),

  'GET /dashboard/active-staff': ({ db }) =>
    createPage(
      db.users.list((user) => user.role === 'employee').map(({ id, name }) => ({ id, name })),
    ),

  'GET /review-items': ({ db, query: { kind } }) => ({
    ...createPage(listReviewItems(db).filter((item) => !kind || item.kinds.includes(kind))),
    deletionRequests: listDeletionRequests(db),
  }),

  'GET /review-items/counts': ({ db }) => {
    const items = listReviewItems(db);
    const kindCounts = {};
    for (const kind of items.flatMap((item) => item.kinds)) {
      kindCounts[kind] = (kindCounts[kind] ?? 0) + 1;
    }
    return { totalCount: items.length + listDeletionRequests(db).length, kindCounts };
  },

  'POST /visits/{id}/review': ({ db, params }) => {
    db.visits.update(params.id, { reviewKinds: [] });
  },

  'POST /visits/{id}/review/undo': ({ db, params, body }) => {
    db.visits.update(params.id, { reviewKinds: body.kinds });
  },
};
